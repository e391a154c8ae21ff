import type { Location, LogRecord } from "@rockhead/api-client";
import { createRecord, type RecordInput, updateRecord } from "@rockhead/domain/records";
import { findRecordTable, findTable } from "@rockhead/domain/tables";
import isEqual from "fast-deep-equal";

import type { ParsedAgsRow } from "../ags";
import type { Outcome } from "../import-plan";
import type { ImportContext } from "../import-plan/import-context";
import { createRecordFlag } from "../project-data";
import { type IncomingRow, readIncomingRow } from "./incoming-rows";
import { matchRecords, type StoredRow } from "./match-records";
import {
  applyChangedCells,
  describeChangedCells,
  listChangedHeadings,
  omitDerivableValues,
} from "./merge-values";
import { flagRecord } from "./record-flags";
import type { SourceGroup } from "./source-groups";

export interface LogScope extends ImportContext {
  readonly location: Location;
  /** The tables in which `location` had records before the import. */
  readonly loggedTableKeys: ReadonlySet<string>;
}

interface RecordScope extends LogScope {
  readonly source: SourceGroup;
}

/**
 * Plans one location's `rows` of one group, and applies the changes to its `recordsById`. In a table
 * that was already logged every change is a difference, even a new row: it may be the earlier form
 * of a record whose depths were corrected, or one that was deleted.
 */
export function planRecords(
  scope: RecordScope,
  rows: readonly ParsedAgsRow[],
  recordsById: Map<string, LogRecord>,
): void {
  const { builder, source, location } = scope;
  const incomingRows = rows.map((row) => readIncomingRow(source, row));
  const matches = matchRecords(scope, source, incomingRows, [...recordsById.values()]);

  const isLogged = source.mapping.tables.some(({ table }) => scope.loggedTableKeys.has(table.key));
  const isKept = isLogged && scope.differencePolicy !== "useFile";

  for (const incoming of incomingRows) {
    const stored = matches.get(incoming);
    const before = stored?.record ?? null;
    const after = stored ? planUpdate(scope, incoming, stored) : planCreation(scope, incoming);
    const outcome = getRowOutcome(before, after, isKept);
    countRow(source, incoming, stored, outcome);
    if (outcome === "unchanged") continue;
    if (isLogged) {
      const message = stored ? describeChangedCells(incoming, stored) : "Only in the file.";
      const { table } = stored?.tableMapping ?? source.target;
      builder.differences.push(createRecordFlag(location, before ?? after, table, message));
    }
    if (isKept) continue;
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

function getRowOutcome(before: LogRecord | null, after: LogRecord, isKept: boolean): Outcome {
  if (after === before) return "unchanged";
  if (isKept) return "skipped";
  return before ? "updated" : "added";
}

function countRow(
  { counter }: SourceGroup,
  incoming: IncomingRow,
  stored: StoredRow | undefined,
  rowOutcome: Outcome,
): void {
  const getValueOutcome = (heading: string): Outcome => {
    if (incoming.cells[heading] === undefined && heading !== "LOCA_ID") return "skipped";
    if (stored && incoming.cells[heading] === stored.cells[heading]) return "unchanged";
    // A different value changes nothing if logged inputs already calculate it.
    return rowOutcome === "unchanged" ? "skipped" : rowOutcome;
  };
  counter.countRows(rowOutcome);
  for (const heading of Object.keys(incoming.fileCells)) {
    counter.countValue(heading, getValueOutcome(heading));
  }
}
