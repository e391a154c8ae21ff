/** A row together with its parents. Each reader gives null if any of them is missing, deleted or hidden. */
import type { ConfigPack, TableDef } from "@rockhead/api-client";
import type {
  LocalStore,
  StoredLocation,
  StoredProject,
  StoredRecord,
} from "@rockhead/client-core/storage";
import { findTable } from "@rockhead/domain/tables";
import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "./use-local-query";

export interface ProjectScope {
  readonly project: StoredProject;
  /** The version that the project is pinned to, which new records use. */
  readonly pack: ConfigPack;
}

export interface LocationScope extends ProjectScope {
  readonly location: StoredLocation;
}

export interface RecordScope extends LocationScope {
  readonly record: StoredRecord;
  /** The version that the record was created with. */
  readonly recordPack: ConfigPack;
  /** The record's table in `recordPack`. */
  readonly table: TableDef;
}

export function useProjectScope(projectId: string): UseQueryResult<ProjectScope | null> {
  return useLocalQuery(["projectScope", projectId], (store) => readProjectScope(store, projectId));
}

export async function readProjectScope(
  store: LocalStore,
  projectId: string,
): Promise<ProjectScope | null> {
  const project = await store.projects.findProject(projectId);
  if (!project || project.isHidden) return null;
  const pack = await store.packs.findPack(project.packId, project.packVersion);
  return pack && { project, pack };
}

export async function readLocationScope(
  store: LocalStore,
  locationId: string,
): Promise<LocationScope | null> {
  const location = await store.locations.findLocation(locationId);
  if (!location || location.deleted) return null;
  const scope = await readProjectScope(store, location.projectId);
  return scope && { ...scope, location };
}

export async function readRecordScope(
  store: LocalStore,
  recordId: string,
): Promise<RecordScope | null> {
  const record = await store.records.findRecord(recordId);
  if (!record || record.deleted) return null;
  const scope = await readLocationScope(store, record.locationId);
  if (!scope) return null;
  const recordPack = await readRecordPack(store, record, scope);
  const table = findTable(recordPack, record.activityCode, record.tableKey);
  return table ? { ...scope, record, recordPack, table } : null;
}

/** The version that `record` was created with, or the pinned one if the device lacks it. */
export async function readRecordPack(
  store: LocalStore,
  record: StoredRecord,
  { pack }: ProjectScope,
): Promise<ConfigPack> {
  return (await store.packs.findPack(pack.id, record.packVersion)) ?? pack;
}
