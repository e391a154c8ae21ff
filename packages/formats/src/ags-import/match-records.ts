import type { LogRecord } from "@rockhead/api-client";
import { isDepthField, type PackVersions } from "@rockhead/domain/tables";

import { buildCellsKey, type CellValues } from "../ags-mapping/cell-values";
import { listKeyHeadings } from "../ags-mapping/dictionary";
import type { TableMapping } from "../ags-mapping/group-mappings";
import { buildRecordCells } from "../ags-mapping/record-cells";
import { matchRows } from "../import-plan/match-rows";
import { resolveRecordValues } from "../project-data";
import type { IncomingRow } from "./incoming-rows";
import type { SourceGroup } from "./source-groups";

export interface StoredRow {
  readonly record: LogRecord;
  readonly tableMapping: TableMapping;
  readonly cells: CellValues;
}

type GetKey = (row: { readonly cells: CellValues }) => string | null;

/**
 * Pairs one location's rows with its `records`: identical rows first, then rows with the same AGS
 * keys, then samples whose keys differ only in that one of the two has no SAMP_ID.
 */
export function matchRecords(
  packs: PackVersions,
  source: SourceGroup,
  incomingRows: readonly IncomingRow[],
  records: readonly LogRecord[],
): Map<IncomingRow, StoredRow> {
  const fileHeadings = source.columns.map((column) => column.heading);
  const keyHeadings = listIdentifyingHeadings(source);
  const headingsWithoutId = keyHeadings.filter((heading) => heading !== "SAMP_ID");

  const getContent: GetKey = ({ cells }) => buildCellsKey(cells, fileHeadings);
  const getKey: GetKey = ({ cells }) => buildNonBlankKey(cells, keyHeadings);
  const getPartialKey: GetKey = ({ cells }) => buildNonBlankKey(cells, headingsWithoutId);
  const getKeyIfNoId: GetKey = (row) =>
    row.cells.SAMP_ID === undefined ? getPartialKey(row) : null;
  return matchRows(incomingRows, listStoredRows(packs, source, records), [
    [getContent, getContent],
    [getKey, getKey],
    [getPartialKey, getKeyIfNoId],
    [getKeyIfNoId, getPartialKey],
  ]);
}

function listStoredRows(
  packs: PackVersions,
  { mapping }: SourceGroup,
  records: readonly LogRecord[],
): StoredRow[] {
  return mapping.tables.flatMap((tableMapping) =>
    records
      .filter((record) => record.tableKey === tableMapping.table.key)
      .map((record) => {
        const values = resolveRecordValues(packs, record);
        return {
          record,
          tableMapping,
          cells: buildRecordCells(tableMapping, values, record.values),
        };
      }),
  );
}

/** A custom group's key is a row number, so its depths and required fields identify a row instead. */
function listIdentifyingHeadings({ mapping, target }: SourceGroup): string[] {
  if (!mapping.customDescription) return listKeyHeadings(mapping.columns);
  return target.bindings
    .filter(({ field }) => field.required || isDepthField(target.table, field.key))
    .map(({ column }) => column.heading);
}

function buildNonBlankKey(cells: CellValues, headings: readonly string[]): string | null {
  const key = buildCellsKey(cells, headings);
  return key.trim() === "" ? null : key;
}
