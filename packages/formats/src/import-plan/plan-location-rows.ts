import type { Location } from "@rockhead/api-client";
import { normalizeLocId } from "@rockhead/domain/locations";
import { findDuplicateLocIds } from "@rockhead/domain/validation";

import { forEachWithProgress, type ProgressListener } from "../progress";
import { createLocationFlag, listLiveLocations } from "../project-data";
import type { ImportContext } from "./import-context";
import type { Outcome } from "./import-plan";
import type { LocationRow } from "./imported-location";
import { matchRows } from "./match-rows";
import type { GroupCounter } from "./plan-builder";
import { type LocationPlan, planLocation } from "./plan-location";

const MAX_LOCATION_TEXT_LENGTH = 200;

/** Plans one location per row. Resolves to all the project's locations as the import leaves them. */
export async function planLocationRows(
  context: ImportContext,
  rows: readonly LocationRow[],
  counter: GroupCounter,
  onProgress: ProgressListener,
): Promise<Location[]> {
  const storedLocations = listLiveLocations(context.data);
  const usableRows = selectUsableRows(rows, counter);
  const matches = matchLocations(usableRows, storedLocations);
  const matchedLocations = new Set(matches.values());
  const unmatchedLocations = storedLocations.filter((stored) => !matchedLocations.has(stored));
  const unmatchedLocIdsByKey = new Map(
    unmatchedLocations.map(({ locId }) => [getSimilarityKey(locId), locId]),
  );
  const plannedLocations: Location[] = [];
  const planRow = (row: LocationRow): void => {
    const before = matches.get(row) ?? null;
    const plan = planLocation(context, before, row.fields);
    countRow(counter, row, before, plan);
    for (const cell of row.unreadableCells ?? []) {
      const message = `“${cell}” does not fit its field, so it is left out.`;
      context.builder.flags.push(createLocationFlag(plan.location, message));
    }
    const similarLocId = !before && unmatchedLocIdsByKey.get(getSimilarityKey(row.fields.locId));
    if (similarLocId) {
      const message = `The project already has ${similarLocId}. If this is the same hole, change its ID in the file.`;
      context.builder.flags.push(createLocationFlag(plan.location, message));
    }
    plannedLocations.push(plan.location);
  };
  await forEachWithProgress(usableRows, planRow, onProgress);

  for (const location of findDuplicateLocIds(plannedLocations).flat()) {
    const message = "Another location has the same ID, apart from capital letters.";
    context.builder.flags.push(createLocationFlag(location, message));
  }
  return [...plannedLocations, ...unmatchedLocations];
}

/** Equal for IDs that differ only in case, separators and leading zeros: "TP 01" and "tp-1". */
function getSimilarityKey(locId: string): string {
  const parts = normalizeLocId(locId).match(/\p{L}+|\d+/gu) ?? [locId];
  return parts.map((part) => part.replace(/^0+(?=\d)/, "")).join(" ");
}

export function isValidLocId(locId: string): boolean {
  return locId !== "" && locId.length <= MAX_LOCATION_TEXT_LENGTH;
}

function selectUsableRows(rows: readonly LocationRow[], counter: GroupCounter): LocationRow[] {
  const rowsByLocId = new Map<string, LocationRow>();
  for (const row of rows) {
    const { lineNumber, fields } = row;
    const defect = describeDefect(row, rowsByLocId.get(fields.locId));
    if (defect === null) rowsByLocId.set(fields.locId, row);
    else counter.skipRow({ lineNumber, message: `Line ${lineNumber} ${defect}.` });
  }
  return [...rowsByLocId.values()];
}

function describeDefect(
  { fields }: LocationRow,
  earlierRow: LocationRow | undefined,
): string | null {
  if (fields.locId === "") return "has no location ID";
  if (!isValidLocId(fields.locId) || (fields.type ?? "").length > MAX_LOCATION_TEXT_LENGTH) {
    return `has an ID or type of over ${MAX_LOCATION_TEXT_LENGTH} characters`;
  }
  return earlierRow ? `repeats ${fields.locId} from line ${earlierRow.lineNumber}` : null;
}

/** An exact ID is matched first, so a file's BH1a and BH1A stay two locations. */
function matchLocations(
  rows: readonly LocationRow[],
  locations: readonly Location[],
): Map<LocationRow, Location> {
  return matchRows(rows, locations, [
    [(row) => row.fields.locId, (location) => location.locId],
    [(row) => normalizeLocId(row.fields.locId), (location) => normalizeLocId(location.locId)],
  ]);
}

function countRow(
  counter: GroupCounter,
  row: LocationRow,
  before: Location | null,
  { location: after, keptFields }: LocationPlan,
): void {
  const getOutcome = (isChanged: boolean, isKept: boolean): Outcome => {
    if (!before) return "added";
    if (isChanged) return "updated";
    return isKept ? "skipped" : "unchanged";
  };
  counter.countRows(getOutcome(before !== after, Object.keys(keptFields).length > 0));
  for (const { heading, property } of row.cells) {
    if (property === undefined || row.fields[property] === undefined) {
      counter.countValue(heading, "skipped");
    } else {
      const isChanged = property !== "epsgCode" && before?.[property] !== after[property];
      counter.countValue(heading, getOutcome(isChanged, property in keptFields));
    }
  }
}
