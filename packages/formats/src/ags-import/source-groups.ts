import type { TableDef } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";
import { findField } from "@rockhead/domain/tables";

import {
  type AgsColumn,
  type AgsFile,
  type AgsGroup,
  listGroupRows,
  type ParsedAgsRow,
} from "../ags";
import {
  buildGroupMappings,
  type FieldBinding,
  type GroupMapping,
  type TableMapping,
} from "../ags-mapping/group-mappings";
import type { ImportContext } from "../import-plan/import-context";
import type { GroupCounter } from "../import-plan/plan-builder";
import { isValidLocId } from "../import-plan/plan-location-rows";
import { forEachWithProgress } from "../progress";
import { mergeTables } from "../project-data";

/** A group of the file that the project's pack has a table for. */
export interface SourceGroup {
  readonly mapping: GroupMapping;
  /** The table that new records go to, with only the fields that the file's headings may fill. */
  readonly target: TableMapping;
  readonly columns: readonly AgsColumn[];
  readonly unitByHeading: ReadonlyMap<string, string>;
  readonly rowsByLocId: ReadonlyMap<string, readonly ParsedAgsRow[]>;
  readonly counter: GroupCounter;
}

/** LOCA is read separately, and the others describe the file rather than the ground. */
const NON_RECORD_GROUPS = ["LOCA", "PROJ", "TRAN", "ABBR", "DICT", "TYPE", "UNIT"];
/** Keeps a record under the 64 KiB that a row may have, even if every character is escaped. */
const MAX_ROW_CHARACTER_COUNT = 10_000;

/** Also adds the groups and rows that cannot be imported to the preview. */
export async function listSourceGroups(
  context: ImportContext,
  file: AgsFile,
): Promise<SourceGroup[]> {
  const { data, pack, builder } = context;
  const mappings = buildGroupMappings(mergeTables({ packs: data.packs, records: [] }));
  const pinnedTables = mergeTables({ packs: [pack], records: [] });
  const declarations = listDeclarations(file);
  const sources: SourceGroup[] = [];

  const groups = file.groups.filter(({ name }) => !NON_RECORD_GROUPS.includes(name));
  await forEachWithProgress(groups, (group) => {
    const mapping = mappings.find(({ name }) => name === group.name);
    const target = mapping && findTarget(mapping, pinnedTables, declarations);
    const counter = builder.getCounter(group.name, target?.table.label ?? null);
    if (mapping && target)
      sources.push({ mapping, target, counter, ...indexGroup(group, counter) });
    else counter.countRows("skipped", group.rows.length);
  });
  return sources;
}

/** "HEADING description" for each heading that the file's DICT declares. */
function listDeclarations(file: AgsFile): Set<string> {
  return new Set(
    listGroupRows(file.groups, "DICT").map((row) => `${row.DICT_HDNG} ${row.DICT_DESC}`),
  );
}

/** Another program may use a generated heading for something else, so DICT has to confirm it. */
function findTarget(
  mapping: GroupMapping,
  pinnedTables: readonly TableDef[],
  declarations: ReadonlySet<string>,
): TableMapping | undefined {
  const isConfirmed = ({ field, column }: FieldBinding): boolean =>
    field.agsHeading === column.heading ||
    declarations.has(`${column.heading} ${column.customDescription}`);

  for (const tableMapping of mapping.tables) {
    const table = pinnedTables.find(({ key }) => key === tableMapping.table.key);
    if (!table) continue;
    const bindings = tableMapping.bindings.filter(
      (binding) =>
        binding.field.type !== "signature" &&
        findField(table, binding.field.key) !== undefined &&
        isConfirmed(binding),
    );
    if (bindings.length > 0) return { ...tableMapping, table, bindings };
  }
  return undefined;
}

function indexGroup(
  { columns, rows }: AgsGroup<ParsedAgsRow>,
  counter: GroupCounter,
): Pick<SourceGroup, "columns" | "unitByHeading" | "rowsByLocId"> {
  const locIdIndex = columns.findIndex((column) => column.heading === "LOCA_ID");
  const getLocId = (row: ParsedAgsRow): string => row.cells[locIdIndex]?.trim() ?? "";
  const usableRows: ParsedAgsRow[] = [];
  for (const row of rows) {
    const { lineNumber } = row;
    const defect = describeDefect(row, getLocId(row));
    if (defect === null) usableRows.push(row);
    else counter.skipRow({ lineNumber, message: `Line ${lineNumber} ${defect}.` });
  }
  return {
    columns,
    unitByHeading: new Map(columns.map(({ heading, unit }) => [heading, unit])),
    rowsByLocId: groupBy(usableRows, getLocId),
  };
}

function describeDefect({ cells }: ParsedAgsRow, locId: string): string | null {
  if (!isValidLocId(locId)) return "has no usable location ID";
  const characterCount = cells.reduce((sum, cell) => sum + cell.length, 0);
  return characterCount > MAX_ROW_CHARACTER_COUNT ? "is over the limit of 10,000 characters" : null;
}
