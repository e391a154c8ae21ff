import type { Location, LogRecord } from "@rockhead/api-client";
import { findRecordTable, getRecordPack } from "@rockhead/domain/tables";
import { formatDepthRange } from "@rockhead/domain/units";
import { findDuplicateBarcodes, findOverlaps, validateRecord } from "@rockhead/domain/validation";

import type { ImportContext } from "../import-plan/import-context";
import { createRecordFlag, type DataFlag } from "../project-data";

/** The checks that need no other record. */
export function flagRecord(
  context: ImportContext,
  location: Location,
  record: LogRecord,
  unreadableCells: readonly string[],
): DataFlag[] {
  const table = findRecordTable(context, record);
  if (!table) return [];
  const findings = validateRecord({
    table,
    rules: getRecordPack(context, record).rules,
    values: record.values,
    storedRecord: record,
    records: [],
    location,
    projectCode: context.data.project.code,
    depthUnit: "m",
  });
  return [
    ...unreadableCells.map((cell) => describeUnreadableCell(cell, record)),
    ...findings.map((finding) => finding.message),
  ].map((message) => createRecordFlag(location, record, table, message));
}

/** Overlaps and repeated barcodes among one location's `records` that involve a changed one. */
export function flagConflicts(
  context: ImportContext,
  location: Location,
  records: readonly LogRecord[],
  isChanged: (record: LogRecord) => boolean,
): DataFlag[] {
  const createFlags = (record: LogRecord, message: string): DataFlag[] => {
    const table = findRecordTable(context, record);
    return table ? [createRecordFlag(location, record, table, message)] : [];
  };
  const overlapFlags = findOverlaps(records, context.pack)
    .filter(({ upperRecord, lowerRecord }) => isChanged(upperRecord) || isChanged(lowerRecord))
    .flatMap(({ upperRecord: { top, base }, lowerRecord }) =>
      createFlags(lowerRecord, `Overlaps the one at ${formatDepthRange(top, base, "m")}.`),
    );
  const barcodeFlags = findDuplicateBarcodes(records)
    .flat()
    .filter(isChanged)
    .flatMap((record) => createFlags(record, `Another sample has the barcode ${record.barcode}.`));
  return [...overlapFlags, ...barcodeFlags];
}

function describeUnreadableCell(cell: string, record: LogRecord): string {
  const isInRemarks = Object.values(record.values).some(
    (value) => typeof value === "string" && value.includes(cell),
  );
  return `“${cell}” does not fit its field, so it is ${isInRemarks ? "kept in the remarks" : "left out"}.`;
}
