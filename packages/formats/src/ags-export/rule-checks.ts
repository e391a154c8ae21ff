import type { Location } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";
import { getRecordNoun } from "@rockhead/domain/tables";

import { toAgsText } from "../ags";
import { buildCellsKey } from "../ags-mapping/cell-values";
import { findStandardColumns, listKeyHeadings } from "../ags-mapping/dictionary";
import { createLocationFlag, createRecordFlag, type DataFlag } from "../project-data";
import type { RecordGroup, RecordRow } from "./record-rows";

export function checkLocations(locations: readonly Location[]): DataFlag[] {
  const message = "Another location has the same ID. Rename one, or merge them.";
  return listDuplicates(locations, (location) => toAgsText(location.locId).trim()).map((location) =>
    createLocationFlag(location, message),
  );
}

/** The violations that only a change of data can fix: AGS4 rules 8 (unique IDs), 10a and 10c. */
export function checkRecordGroup(group: RecordGroup, parent: RecordGroup | undefined): DataFlag[] {
  return [...checkKeys(group), ...checkSampleIds(group), ...checkParents(group, parent)];
}

function checkKeys(group: RecordGroup): DataFlag[] {
  const keyHeadings = listKeyHeadings(group.columns);
  const keyLabels = group.tables
    .flatMap((table) => table.bindings)
    .filter(({ column }) => column.isKey && column.heading !== "SAMP_ID")
    .map(({ field }) => field.label.toLowerCase());
  const keyText = [...new Set(keyLabels)].join(", ").replace(/, (?!.*, )/, " and ") || "location";
  return listDuplicates(group.recordRows, (row) => buildCellsKey(row.cells, keyHeadings)).map(
    (row) => flagRow(row, `Another ${getRecordNoun(row.table)} has the same ${keyText}.`),
  );
}

function checkSampleIds({ recordRows }: RecordGroup): DataFlag[] {
  const identifiedRows = recordRows.filter((row) => row.cells.SAMP_ID !== undefined);
  return listDuplicates(identifiedRows, (row) => String(row.cells.SAMP_ID)).map((row) =>
    flagRow(row, `Another sample has the ID ${row.cells.SAMP_ID}.`),
  );
}

function checkParents(group: RecordGroup, parent: RecordGroup | undefined): DataFlag[] {
  const parentColumns = findStandardColumns(group.parentName);
  if (!parentColumns) return [];
  const keyHeadings = listKeyHeadings(parentColumns);
  const parentKeys = new Set(
    parent?.recordRows.map((row) => buildCellsKey(row.cells, keyHeadings)),
  );
  const parentTable = parent?.tables[0]?.table;
  const parentNoun = parentTable ? getRecordNoun(parentTable) : `${group.parentName} record`;
  return group.recordRows
    .filter((row) => !parentKeys.has(buildCellsKey(row.cells, keyHeadings)))
    .map((row) => flagRow(row, `There is no matching ${parentNoun}.`));
}

function listDuplicates<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].filter((group) => group.length > 1).flat();
}

function flagRow({ location, record, table }: RecordRow, message: string): DataFlag {
  return createRecordFlag(location, record, table, message);
}
