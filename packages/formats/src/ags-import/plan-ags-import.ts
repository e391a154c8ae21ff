import type { Location, LogRecord } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";
import { normalizeLocId } from "@rockhead/domain/locations";

import { readAgs } from "../ags";
import type { ImportOptions, ImportPlan } from "../import-plan";
import { createImportContext, type ImportContext } from "../import-plan/import-context";
import type { GroupCounter } from "../import-plan/plan-builder";
import { planLocation } from "../import-plan/plan-location";
import { planLocationRows } from "../import-plan/plan-location-rows";
import type { Result } from "../input";
import { forEachWithProgress, scaleProgress } from "../progress";
import {
  createLocationFlag,
  groupLiveRecordsByLocationId,
  type ProjectData,
} from "../project-data";
import { readLocationRows } from "./location-rows";
import { type LogScope, planRecords } from "./plan-records";
import { flagConflicts } from "./record-flags";
import { listSourceGroups, type SourceGroup } from "./source-groups";

/** Plans the import of an AGS4 file's locations and logs into `data`, the whole project. */
export async function planAgsImport(
  bytes: Uint8Array,
  data: ProjectData,
  options: ImportOptions,
): Promise<Result<ImportPlan>> {
  const context = createImportContext(data, options);
  if (!context.ok) return context;
  const file = await readAgs(bytes, scaleProgress(options.onProgress, 0, 0.3));
  if (!file.ok) return file;

  const locationCounter = getLocationCounter(context);
  const sources = await listSourceGroups(context, file);
  for (const row of file.damagedRows) context.builder.getCounter(row.group, null).skipRow(row);

  const loggedLocIds = new Set(sources.flatMap((source) => [...source.rowsByLocId.keys()]));
  const locationRows = file.groups
    .filter((group) => group.name === "LOCA")
    .flatMap((group) => readLocationRows(group, (locId) => loggedLocIds.has(locId)));
  const onLocationProgress = scaleProgress(options.onProgress, 0.3, 0.4);
  const locations = await planLocationRows(
    context,
    locationRows,
    locationCounter,
    onLocationProgress,
  );

  await planLogs(context, sources, [...loggedLocIds], locations);
  return { ok: true, ...context.builder.buildPlan() };
}

function planLogs(
  context: ImportContext,
  sources: readonly SourceGroup[],
  locIds: readonly string[],
  locations: readonly Location[],
): Promise<void> {
  const locationsByLocId = groupBy(locations, (location) => normalizeLocId(location.locId));
  const storedRecordsByLocationId = groupLiveRecordsByLocationId(context.data);
  const recordsByLocationId = new Map(storedRecordsByLocationId);
  const planLocationLog = (locId: string): void => {
    const candidates = locationsByLocId.get(normalizeLocId(locId)) ?? [];
    const location =
      candidates.find((candidate) => candidate.locId === locId) ??
      candidates[0] ??
      planUnlistedLocation(context, locId);
    if (candidates.length === 0) locationsByLocId.set(normalizeLocId(locId), [location]);

    const storedRecords = storedRecordsByLocationId.get(location.id) ?? [];
    const loggedTableKeys = new Set(storedRecords.map((record) => record.tableKey));
    const scope = { ...context, location, loggedTableKeys };
    const records = recordsByLocationId.get(location.id) ?? [];
    recordsByLocationId.set(location.id, planLog(scope, sources, locId, records));
  };
  return forEachWithProgress(locIds, planLocationLog, scaleProgress(context.onProgress, 0.4, 1));
}

/** Plans the rows that the file has under `locId`, and returns the location's resulting records. */
function planLog(
  scope: LogScope,
  sources: readonly SourceGroup[],
  locId: string,
  initialRecords: readonly LogRecord[],
): LogRecord[] {
  const recordsById = new Map(initialRecords.map((record) => [record.id, record]));
  for (const source of sources) {
    const rows = source.rowsByLocId.get(locId);
    if (rows) planRecords({ ...scope, source }, rows, recordsById);
  }

  const records = [...recordsById.values()];
  const unchangedRecords = new Set(initialRecords);
  const isChanged = (record: LogRecord): boolean => !unchangedRecords.has(record);
  for (const flag of flagConflicts(scope, scope.location, records, isChanged)) {
    scope.builder.flags.push(flag);
  }
  return records;
}

function planUnlistedLocation(context: ImportContext, locId: string): Location {
  const { location } = planLocation(context, null, {
    locId,
    status: "complete",
    positionSource: "survey",
  });
  const message = "The file has records for this location but no LOCA row, so it has no position.";
  context.builder.flags.push(createLocationFlag(location, message));
  getLocationCounter(context).countRows("added");
  return location;
}

function getLocationCounter({ builder }: ImportContext): GroupCounter {
  return builder.getCounter("LOCA", "Locations");
}
