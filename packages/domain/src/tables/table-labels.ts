import type { TableDef } from "@rockhead/api-client";

/** One record's name for a title: "Stratum", "SPT". */
export function getSingularLabel(table: TableDef): string {
  return table.singularLabel?.trim() || `${table.label} record`;
}

/** One record's name inside a sentence: "stratum", "SPT". */
export function getRecordNoun(table: TableDef): string {
  return getSingularLabel(table).replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}
