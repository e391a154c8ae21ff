import type { Conflict } from "@rockhead/api-client";
import type {
  LocalStore,
  PendingSummary,
  RejectedChange,
  StoredLocation,
  StoredProject,
  SyncLog,
} from "@rockhead/client-core/storage";
import { listPackChanges, type PackChange } from "@rockhead/domain/packs";

import { readAttentionItems } from "../../queries/attention-items";
import { readRowSubject, type RowSubject } from "../../queries/row-subject";

/** Of each kind. One import can raise hundreds, which would bury the rest of the screen. */
const MAX_LISTED_ENTRY_COUNT = 20;

export interface PositionConflict {
  readonly conflict: Conflict;
  readonly project: StoredProject;
  readonly location: StoredLocation;
}

export interface Rejection {
  readonly change: RejectedChange;
  readonly subject: RowSubject;
}

export interface PackUpdate {
  readonly project: StoredProject;
  readonly changes: readonly PackChange[];
}

export interface SyncOverview {
  readonly pending: PendingSummary;
  /** The pending rows that no sync will send: rejected ones, and those of hidden projects. */
  readonly blockedCount: number;
  readonly projects: readonly StoredProject[];
  /** Only those with unsent work. */
  readonly hiddenProjects: readonly StoredProject[];
  readonly positionConflicts: readonly PositionConflict[];
  readonly rejections: readonly Rejection[];
  /** The position conflicts and rejections beyond `MAX_LISTED_ENTRY_COUNT`. */
  readonly omittedCount: number;
  readonly packUpdates: readonly PackUpdate[];
  readonly syncLogs: readonly SyncLog[];
  readonly hasOlderSyncLogs: boolean;
}

export async function readSyncOverview(
  store: LocalStore,
  syncLogLimit: number,
): Promise<SyncOverview> {
  const projects = await store.projects.listProjects();
  const {
    openConflicts: conflicts,
    rejectedChanges: changes,
    projectsWithPackUpdate,
    hiddenProjectsWithUnsentWork: hiddenProjects,
  } = await readAttentionItems(store);
  const listedConflicts = conflicts.slice(0, MAX_LISTED_ENTRY_COUNT);
  const listedChanges = changes.slice(0, MAX_LISTED_ENTRY_COUNT);

  return {
    pending: await store.outbox.getPendingSummary(),
    blockedCount: hiddenProjects.reduce(
      (sum, { pendingCount }) => sum + pendingCount,
      changes.length,
    ),
    projects: projects.filter(({ isDownloaded }) => isDownloaded),
    hiddenProjects,
    positionConflicts: await readEach(listedConflicts, ({ id }) => readPositionConflict(store, id)),
    rejections: await readEach(listedChanges, (change) => attachSubject(store, change)),
    omittedCount: conflicts.length - listedConflicts.length + changes.length - listedChanges.length,
    packUpdates: await readEach(projectsWithPackUpdate, ({ id }) => readPackUpdate(store, id)),
    ...(await readSyncLogs(store, syncLogLimit)),
  };
}

/** Null once a position has been chosen. */
export async function readPositionConflict(
  store: LocalStore,
  conflictId: string,
): Promise<PositionConflict | null> {
  const conflict = await store.conflicts.findConflict(conflictId);
  if (!conflict?.isOpen) return null;
  const subject = await readRowSubject(store, conflict.rowType, conflict.rowId);
  return subject?.location
    ? { conflict, project: subject.project, location: subject.location }
    : null;
}

/** Null once the change has been corrected, resent or discarded. */
export async function readRejection(store: LocalStore, rowId: string): Promise<Rejection | null> {
  const change = (await store.rejections.listRejections()).find(({ after }) => after.id === rowId);
  return change ? attachSubject(store, change) : null;
}

/** Null unless the device holds a newer version than the one that the project is pinned to. */
export async function readPackUpdate(
  store: LocalStore,
  projectId: string,
): Promise<PackUpdate | null> {
  const project = await store.projects.findProject(projectId);
  if (!project || project.isHidden || project.latestPackVersion <= project.packVersion) return null;
  const pinnedPack = await store.packs.findPack(project.packId, project.packVersion);
  const latestPack = await store.packs.findPack(project.packId, project.latestPackVersion);
  return pinnedPack && latestPack && { project, changes: listPackChanges(pinnedPack, latestPack) };
}

async function attachSubject(store: LocalStore, change: RejectedChange): Promise<Rejection | null> {
  const subject = await readRowSubject(store, change.rowType, change.after.id);
  return subject && { change, subject };
}

/** Every save adds an entry, so older entries with conflicts are listed after the latest `limit`. */
async function readSyncLogs(
  store: LocalStore,
  limit: number,
): Promise<Pick<SyncOverview, "syncLogs" | "hasOlderSyncLogs">> {
  const latestLogs = await store.syncLogs.listSyncLogs(limit + 1);
  const logs = [
    ...latestLogs.slice(0, limit),
    ...(await store.syncLogs.listSyncLogsWithConflicts(limit)),
  ];
  return {
    syncLogs: [...new Map(logs.map((log) => [log.id, log])).values()],
    hasOlderSyncLogs: latestLogs.length > limit,
  };
}

async function readEach<Input, Output>(
  inputs: readonly Input[],
  readOutput: (input: Input) => Promise<Output | null>,
): Promise<Output[]> {
  const outputs = await Promise.all(inputs.map(readOutput));
  return outputs.filter((output) => output !== null);
}
