import type { FieldDef, TableDef } from "@rockhead/api-client";
import { groupBy } from "@rockhead/domain/collections";

import { toAgsText } from "../ags";
import { allocateGroupName, allocateHeading } from "./custom-names";
import { type ColumnDefinition, findStandardColumns } from "./dictionary";
import { PARENT_BY_GROUP, RESERVED_GROUPS } from "./dictionary-headings";
import { adaptStandardColumn, createCustomColumn } from "./field-columns";
import { SPT_GROUP, SPT_HEADINGS } from "./spt-cells";

export interface FieldBinding {
  readonly field: FieldDef;
  readonly column: ColumnDefinition;
}

export interface TableMapping {
  readonly table: TableDef;
  readonly bindings: readonly FieldBinding[];
  /** The field that fills `SPT_HEADINGS`. It has no binding. */
  readonly sptField: FieldDef | undefined;
}

/** How one AGS group corresponds to a pack's tables. Export and import share it. */
export interface GroupMapping {
  readonly name: string;
  readonly parentName: string;
  /** Present on a group that the standard dictionary lacks, which DICT must declare. */
  readonly customDescription: string | undefined;
  /** The keys and the mapped headings: in dictionary order, then the custom ones. */
  readonly columns: readonly ColumnDefinition[];
  readonly tables: readonly TableMapping[];
}

export const SEQUENCE_SUFFIX = "_SEQ";
export const BARCODE_SUFFIX = "_BARC";
export const WARNINGS_SUFFIX = "_WARN";

const GROUP_NAME_PATTERN = /^[A-Z][A-Z\d]{3}$/;
const HEADING_PATTERN = /^[A-Z\d]{4}_[A-Z\d]{1,4}$/;

export function buildGroupMappings(tables: readonly TableDef[]): GroupMapping[] {
  const takenNames = new Set(tables.flatMap((table) => table.agsGroup ?? []));
  const resolveGroupName = ({ key, agsGroup = "" }: TableDef): string =>
    GROUP_NAME_PATTERN.test(agsGroup) && !RESERVED_GROUPS.includes(agsGroup)
      ? agsGroup
      : allocateGroupName(key, takenNames);
  return [...groupBy(tables, resolveGroupName)].map(([name, groupTables]) =>
    buildGroupMapping(name, groupTables),
  );
}

function buildGroupMapping(name: string, tableDefs: readonly TableDef[]): GroupMapping {
  const standardColumns = findStandardColumns(name);
  const baseColumns = standardColumns ?? createCustomKeyColumns(name);
  const metadataColumns = [
    createTextColumn(name + BARCODE_SUFFIX, "Barcode on the label"),
    createTextColumn(name + WARNINGS_SUFFIX, "Overridden warnings and their reasons"),
  ];
  const reservedHeadings = [...baseColumns, ...metadataColumns].map((column) => column.heading);
  const tables = mapTables(name, tableDefs, standardColumns ?? [], reservedHeadings);

  // A Map keeps a key's first position and its last value: dictionary order, the field's column.
  const boundColumns = tables.flatMap((table) => table.bindings.map((binding) => binding.column));
  const allColumns = [...baseColumns, ...boundColumns];
  const columnsByHeading = new Map(allColumns.map((column) => [column.heading, column]));
  const sptHeadings = tables.some((table) => table.sptField) ? SPT_HEADINGS : [];
  const usedColumns = [...columnsByHeading.values()].filter(
    (column) =>
      column.isKey || boundColumns.includes(column) || sptHeadings.includes(column.heading),
  );
  const description = toAgsText(tableDefs.map((table) => table.label).join(", ")).trim() || name;
  return {
    name,
    parentName: PARENT_BY_GROUP[name] ?? "LOCA",
    customDescription: standardColumns ? undefined : description,
    columns: [...usedColumns, ...metadataColumns],
    tables,
  };
}

function mapTables(
  groupName: string,
  tables: readonly TableDef[],
  standardColumns: readonly ColumnDefinition[],
  reservedHeadings: readonly string[],
): TableMapping[] {
  const fields = tables.flatMap((table) => table.fields);
  const declaredHeadings = fields.flatMap((field) => field.agsHeading ?? []);
  const takenHeadings = new Set([...reservedHeadings, ...declaredHeadings]);

  const resolveColumn = (field: FieldDef): ColumnDefinition => {
    const { agsHeading = "" } = field;
    const standardColumn = standardColumns.find((column) => column.heading === agsHeading);
    if (standardColumn && agsHeading !== "LOCA_ID") {
      return adaptStandardColumn(standardColumn, field);
    }
    const isUsable =
      HEADING_PATTERN.test(agsHeading) &&
      agsHeading.startsWith(groupName) &&
      !reservedHeadings.includes(agsHeading);
    const heading = isUsable ? agsHeading : allocateHeading(groupName, field.key, takenHeadings);
    return createCustomColumn(heading, field);
  };

  return tables.map((table) => {
    const sptField = table.fields.find((field) => groupName === SPT_GROUP && field.type === "spt");
    const bindings = table.fields
      .filter((field) => field !== sptField)
      .map((field) => ({ field, column: resolveColumn(field) }));
    return { table, bindings, sptField };
  });
}

function createCustomKeyColumns(groupName: string): ColumnDefinition[] {
  const sequenceColumn = createTextColumn(
    groupName + SEQUENCE_SUFFIX,
    "Row number at the location",
  );
  return [
    { ...createTextColumn("LOCA_ID", "Location ID"), type: "ID", isKey: true },
    { ...sequenceColumn, type: "0DP", isKey: true },
  ];
}

function createTextColumn(heading: string, customDescription: string): ColumnDefinition {
  return { heading, type: "X", unit: "", isKey: false, customDescription };
}
