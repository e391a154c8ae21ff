import { getTextValue } from "@rockhead/domain/tables";

import { type CellValues, createCells, getTypeDecimals } from "../ags-mapping/cell-values";
import { parseColumns } from "../ags-mapping/dictionary";
import type { DraftGroup } from "./draft-group";

export const CODE_SEPARATOR = "+";

const DICT_COLUMNS = parseColumns(`*DICT_TYPE(PA) *DICT_GRP *DICT_HDNG DICT_STAT(PA) DICT_DTYP(PT)
  DICT_DESC DICT_UNIT(PU) DICT_EXMP DICT_PGRP DICT_REM`);
const DICT_CODE_LABELS = {
  GROUP: "Definition of a group",
  HEADING: "Definition of a heading",
  KEY: "Key field",
  OTHER: "Optional field",
};
const TYPE_DESCRIPTIONS: Readonly<Record<string, string>> = {
  DMS: "Degrees:minutes:seconds",
  DT: "Date or date and time",
  ID: "Unique identifier",
  PA: "Code listed in ABBR",
  PT: "Type listed in TYPE",
  PU: "Unit listed in UNIT",
  T: "Elapsed time",
  U: "Number in any format",
  X: "Text",
  XN: "Text or number",
  YN: "Yes or no",
};
const UNIT_DESCRIPTIONS = new Map([
  ["%", "percent"],
  ["hh:mm", "hours and minutes"],
  ["hh:mm:ss", "hours, minutes and seconds"],
  ["kPa", "kilopascal"],
  ["m", "metre"],
  ["min", "minute"],
  ["mm", "millimetre"],
  ["ppmv", "parts per million by volume"],
  ["yyyy-mm-dd", "date"],
  ["yyyy-mm-ddThh:mm", "date and local time"],
]);

/** DICT, ABBR, TYPE and UNIT, which declare everything that `groups` use (AGS4 rules 15 to 18). */
export function buildDeclarationGroups(groups: readonly DraftGroup[]): DraftGroup[] {
  const dictionaryGroup: DraftGroup = {
    name: "DICT",
    columns: DICT_COLUMNS.map((column) => ({ ...column, codeLabels: DICT_CODE_LABELS })),
    rows: groups.flatMap(buildDictionaryRows),
  };
  const declaredGroups = [...groups, dictionaryGroup];
  const columns = declaredGroups.flatMap((group) => group.columns);
  const types = [...new Set(columns.map((column) => column.type))].sort();
  const units = [...new Set(columns.map((column) => column.unit))].filter(Boolean).sort();
  return [
    dictionaryGroup,
    {
      name: "ABBR",
      columns: parseColumns("*ABBR_HDNG *ABBR_CODE ABBR_DESC"),
      rows: declaredGroups.flatMap(buildAbbreviationRows),
    },
    {
      name: "TYPE",
      columns: parseColumns("*TYPE_TYPE TYPE_DESC"),
      rows: types.map((type) => ({ TYPE_TYPE: type, TYPE_DESC: describeType(type) })),
    },
    {
      name: "UNIT",
      columns: parseColumns("*UNIT_UNIT UNIT_DESC"),
      rows: units.map((unit) => ({
        UNIT_UNIT: unit,
        UNIT_DESC: UNIT_DESCRIPTIONS.get(unit) ?? unit,
      })),
    },
  ];
}

function buildDictionaryRows({ name, customDescription, columns }: DraftGroup): CellValues[] {
  const headingRows = columns
    .filter((column) => column.customDescription)
    .map((column) =>
      createCells({
        DICT_TYPE: "HEADING",
        DICT_GRP: name,
        DICT_HDNG: column.heading,
        DICT_STAT: column.isKey ? "KEY" : "OTHER",
        DICT_DTYP: column.type,
        DICT_DESC: column.customDescription,
        DICT_UNIT: column.unit,
      }),
    );
  if (!customDescription) return headingRows;
  return [
    { DICT_TYPE: "GROUP", DICT_GRP: name, DICT_DESC: customDescription, DICT_PGRP: "LOCA" },
    ...headingRows,
  ];
}

function buildAbbreviationRows({ columns, rows }: DraftGroup): CellValues[] {
  return columns
    .filter((column) => column.type === "PA")
    .flatMap(({ heading, codeLabels = {} }) => {
      const cells = new Set(rows.map((row) => String(row[heading] ?? "")));
      const codes = new Set([...cells].flatMap((cell) => cell.split(CODE_SEPARATOR)));
      return [...codes]
        .filter(Boolean)
        .sort()
        .map((code) => ({
          ABBR_HDNG: heading,
          ABBR_CODE: code,
          ABBR_DESC: getTextValue(codeLabels, code)?.trim() || code,
        }));
    });
}

function describeType(type: string): string {
  return TYPE_DESCRIPTIONS[type] ?? `Number with ${getTypeDecimals(type)} decimal places`;
}
