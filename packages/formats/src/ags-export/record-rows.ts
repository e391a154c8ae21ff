import type { Location, LogRecord, TableDef } from "@rockhead/api-client";
import { sortByDepth } from "@rockhead/domain/records";
import type { PackVersions } from "@rockhead/domain/tables";

import { type CellValues, setCell } from "../ags-mapping/cell-values";
import {
  BARCODE_SUFFIX,
  type GroupMapping,
  SEQUENCE_SUFFIX,
  WARNINGS_SUFFIX,
} from "../ags-mapping/group-mappings";
import { buildRecordCells } from "../ags-mapping/record-cells";
import { formatOverriddenWarnings, resolveRecordValues } from "../project-data";

export interface RecordRow {
  readonly location: Location;
  readonly record: LogRecord;
  readonly table: TableDef;
  readonly cells: CellValues;
}

export interface RecordGroup extends GroupMapping {
  readonly recordRows: RecordRow[];
}

/** Appends the rows that one location's records give `group`, in depth order. */
export function appendRecordRows(
  group: RecordGroup,
  packs: PackVersions,
  location: Location,
  recordsByTableKey: ReadonlyMap<string, readonly LogRecord[]>,
): void {
  const firstRowIndex = group.recordRows.length;
  for (const tableMapping of group.tables) {
    const { table } = tableMapping;
    for (const record of sortByDepth(recordsByTableKey.get(table.key) ?? [])) {
      const cells = buildRecordCells(
        tableMapping,
        resolveRecordValues(packs, record),
        record.values,
      );
      setCell(cells, "LOCA_ID", location.locId);
      setCell(cells, group.name + BARCODE_SUFFIX, record.barcode);
      setCell(cells, group.name + WARNINGS_SUFFIX, formatOverriddenWarnings(record));
      if (group.customDescription) {
        setCell(cells, group.name + SEQUENCE_SUFFIX, group.recordRows.length - firstRowIndex + 1);
      }
      group.recordRows.push({ location, record, table, cells });
    }
  }
}
