import type { Location, LogRecord } from "@rockhead/api-client";
import { createRecord, type RecordInput, updateRecord } from "@rockhead/domain/records";
import { findRecordTable, findTable } from "@rockhead/domain/tables";
import isEqual from "fast-deep-equal";

import type { ParsedAgsRow } from "../ags";
import type { Outcome } from "../import-plan";
import type { ImportContext } from "../import-plan/import-context";
import { type IncomingRow, readIncomingRow } from "./incoming-rows";
import { matchRecords, type StoredRow } from "./match-records";
import { applyChangedCells, listChangedHeadings, omitDerivableValues } from "./merge-values";
import { flagRecord } from "./record-flags";
import type { SourceGroup } from "./source-groups";

interface RecordScope extends ImportContext {
  readonly source: SourceGroup;
  readonly location: Location;
}

/** Plans one location's `rows` of one group, and applies the changes to its `recordsById`. */
export function planRecords(
  scope: RecordScope,
  rows: readonly ParsedAgsRow[],
  recordsById: Map<string, LogRecord>,
): void {
  const { builder, source, location } = scope;
  const incomingRows = rows.map((row) => readIncomingRow(source, row));
  const matches = matchRecords(scope, source, incomingRows, [...recordsById.values()]);

  for (const incoming of incomingRows) {
    const stored = matches.get(incoming);
    const before = stored?.record ?? null;
    const after = stored ? planUpdate(scope, incoming, stored) : planCreation(scope, incoming);
    countRow(source, incoming, stored, after !== before);
    if (after === before) continue;
    recordsById.set(after.id, after);
    builder.changes.push({ rowType: "record", before, after });
    builder.flags.push(...flagRecord(scope, location, after, incoming.unreadableCells));
  }
}

function planCreation(scope: RecordScope, { values }: IncomingRow): LogRecord {
  const { table: mergedTable } = scope.source.target;
  const table = findTable(scope.pack, scope.location.activityCode, mergedTable.key) ?? mergedTable;
  return createRecord(scope.generateId(), buildRecordInput(scope, { table, values }));
}

/** Returns the stored record itself if nothing changes. */
function planUpdate(scope: RecordScope, incoming: IncomingRow, stored: StoredRow): LogRecord {
  const { record } = stored;
  if (listChangedHeadings(incoming, stored).length === 0) return record;
  const table = findRecordTable(scope, record) ?? stored.tableMapping.table;
  const values = applyChangedCells(scope.source, incoming, stored);
  const input = buildRecordInput(scope, { table, values });
  return isEqual(input.values, record.values) ? record : updateRecord(record, input);
}

function buildRecordInput(
  { data, location, userId, now }: RecordScope,
  { table, values }: Pick<RecordInput, "table" | "values">,
): RecordInput {
  return {
    project: data.project,
    location,
    table,
    values: omitDerivableValues(table, values),
    isImported: true,
    userId,
    now,
  };
}

function countRow(
  { counter }: SourceGroup,
  incoming: IncomingRow,
  stored: StoredRow | undefined,
  isChanged: boolean,
): void {
  const getValueOutcome = (heading: string): Outcome => {
    if (incoming.cells[heading] === undefined && heading !== "LOCA_ID") return "skipped";
    if (!stored) return "added";
    if (incoming.cells[heading] === stored.cells[heading]) return "unchanged";
    // A different value changes nothing if logged inputs already calculate it.
    return isChanged ? "updated" : "skipped";
  };
  if (stored) counter.countRows(isChanged ? "updated" : "unchanged");
  else counter.countRows("added");
  for (const heading of Object.keys(incoming.fileCells)) {
    counter.countValue(heading, getValueOutcome(heading));
  }
}
