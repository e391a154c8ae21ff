import type { PendingSummary, StoredProject, SyncLog } from "@rockhead/client-core/storage";
import { formatCount, formatInteger, formatNumber } from "@rockhead/domain/numbers";
import { summarizePackChanges } from "@rockhead/domain/packs";
import type { DepthUnit } from "@rockhead/domain/units";
import type { BadgeProps } from "@rockhead/ui/badge";

import { formatDayAndTime } from "../../presentation/dates";
import { joinDetails } from "../../presentation/details";
import { getRowName } from "../../presentation/row-names";
import { describeSeparation } from "./position-presentation";
import type { PackUpdate, PositionConflict, Rejection, SyncOverview } from "./read-sync-overview";

const BYTES_PER_MEGABYTE = 1_000_000;

/** Also the first segment of the detail's route. */
type DetailKind = "conflicts" | "rejections" | "pack-updates" | "sync-logs";

export interface SyncEntry {
  readonly id: string;
  readonly title: string;
  readonly subtitle: string;
  readonly kind:
    | "position"
    | "rejection"
    | "omission"
    | "pack"
    | "hiddenProject"
    | "rows"
    | "photos"
    | "failedSync"
    | "finishedSync"
    | "mergedSync";
  readonly badge?: BadgeProps;
  /** The detail that the entry opens, with `id` as its parameter. */
  readonly detailKind?: DetailKind;
}

export type SyncEntries = Readonly<
  Record<"attention" | "pending" | "packs" | "history", readonly SyncEntry[]>
>;

export function buildSyncEntries(
  overview: SyncOverview,
  depthUnit: DepthUnit,
  now: Date,
): SyncEntries {
  return {
    attention: [
      ...overview.positionConflicts.map(buildPositionEntry),
      ...overview.rejections.map((rejection) => buildRejectionEntry(rejection, depthUnit)),
      ...(overview.omittedCount > 0 ? [buildOmissionEntry(overview.omittedCount)] : []),
      ...overview.packUpdates.map(buildPackUpdateEntry),
      ...overview.hiddenProjects.map(buildHiddenProjectEntry),
    ],
    pending: buildPendingEntries(overview.pending),
    packs: overview.projects.map(({ id, code, name, packName, packVersion }) => ({
      id,
      title: `${packName} v${packVersion}`,
      subtitle: joinDetails(code, name),
      kind: "pack",
    })),
    history: overview.syncLogs.map((log) => buildSyncLogEntry(log, now)),
  };
}

/** "31 received · 1 value replaced" */
function summarizeSyncLog({ pushed, pulled, conflicts, errors }: SyncLog): string {
  const countKind = (kind: string): number =>
    conflicts.filter((conflict) => conflict.kind === kind).length;
  const counts: [number, string, string][] = [
    [pushed, "sent", "sent"],
    [pulled, "received", "received"],
    [countKind("value"), "value replaced", "values replaced"],
    [countKind("position"), "position conflict", "position conflicts"],
    [countKind("delete"), "delete undone", "deletes undone"],
  ];
  return (
    joinDetails(
      ...counts.map(
        ([count, singular, plural]) => count > 0 && formatCount(count, singular, plural),
      ),
      errors.length > 0 && summarizeErrors(errors),
    ) || "No changes"
  );
}

function summarizeErrors(errors: SyncLog["errors"]): string {
  if (errors.includes("storage_full")) return "Storage full";
  return errors.includes("connection") ? "No connection" : "Didn’t finish";
}

function buildPositionEntry({ conflict, project, location }: PositionConflict): SyncEntry {
  return {
    id: conflict.id,
    title: `${location.locId} has two positions`,
    subtitle: joinDetails(project.code, describeSeparation(conflict)),
    kind: "position",
    badge: { label: "Choose", tone: "warning" },
    detailKind: "conflicts",
  };
}

function buildRejectionEntry({ subject }: Rejection, depthUnit: DepthUnit): SyncEntry {
  return {
    id: subject.row.id,
    title: "Change not accepted",
    subtitle: joinDetails(subject.project.code, getRowName(subject, depthUnit)),
    kind: "rejection",
    badge: { label: "Fix", tone: "critical" },
    detailKind: "rejections",
  };
}

function buildOmissionEntry(omittedCount: number): SyncEntry {
  return {
    id: "omitted",
    title: formatCount(omittedCount, "more", "more"),
    subtitle: "They appear as you deal with those above.",
    kind: "omission",
  };
}

function buildPackUpdateEntry({ project, changes }: PackUpdate): SyncEntry {
  return {
    id: project.id,
    title: `${project.packName} v${project.latestPackVersion} is available`,
    subtitle: joinDetails(project.code, summarizePackChanges(changes)),
    kind: "pack",
    badge: { label: "Review", tone: "info" },
    detailKind: "pack-updates",
  };
}

function buildHiddenProjectEntry({ id, code, name, pendingCount }: StoredProject): SyncEntry {
  return {
    id: `hidden/${id}`,
    title: `${code} has ${formatCount(pendingCount, "unsent change")}`,
    subtitle: `You’re no longer on ${name}. Your work is safe here, and is sent once an admin adds you back.`,
    kind: "hiddenProject",
  };
}

function buildPendingEntries({ rowCount, photoCount, photoByteSize }: PendingSummary): SyncEntry[] {
  const megabytes = Math.max(0.1, photoByteSize / BYTES_PER_MEGABYTE);
  const photoText =
    photoByteSize > 0 ? `${formatNumber(megabytes, 1)} MB to upload` : "Waiting to be sent";
  return [
    {
      id: "rows",
      title: "Locations and records",
      kind: "rows",
      ...describeQueue(rowCount, "Waiting to be sent"),
    },
    { id: "photos", title: "Photos", kind: "photos", ...describeQueue(photoCount, photoText) },
  ];
}

function describeQueue(count: number, waitingText: string): Pick<SyncEntry, "subtitle" | "badge"> {
  const label = formatInteger(count);
  return count > 0
    ? { subtitle: waitingText, badge: { label, tone: "info" } }
    : { subtitle: "Nothing waiting", badge: { label, tone: "success" } };
}

function buildSyncLogEntry(log: SyncLog, now: Date): SyncEntry {
  const outcomeKind = log.errors.length > 0 ? "failedSync" : "finishedSync";
  return {
    id: log.id,
    title: formatDayAndTime(log.startedAt, now),
    subtitle: summarizeSyncLog(log),
    kind: log.conflicts.length > 0 ? "mergedSync" : outcomeKind,
    detailKind: "sync-logs",
  };
}
