import type { AgsColumn } from "../ags";
import { HEADINGS_BY_GROUP } from "./dictionary-headings";

export interface ColumnDefinition extends AgsColumn {
  readonly isKey: boolean;
  /** Present on a heading that the standard dictionary lacks, which DICT must declare. */
  readonly customDescription?: string;
  /** Descriptions for ABBR, by code. */
  readonly codeLabels?: Readonly<Record<string, string>>;
}

const NOTATION_PATTERN = /(\*?)(\w+)(?:\((\w+),?(\S*)\))?/g;

/** Reads the notation of `HEADINGS_BY_GROUP`. */
export function parseColumns(notation: string): ColumnDefinition[] {
  return [...notation.matchAll(NOTATION_PATTERN)].map(
    ([, keyMark, heading = "", type = "X", unit = ""]) => ({
      heading,
      type,
      unit,
      isKey: keyMark === "*",
    }),
  );
}

export function findStandardColumns(groupName: string): ColumnDefinition[] | undefined {
  const notation = HEADINGS_BY_GROUP[groupName];
  return notation === undefined ? undefined : parseColumns(`*LOCA_ID(ID) ${notation}`);
}

export function listKeyHeadings(columns: readonly ColumnDefinition[]): string[] {
  return columns.filter((column) => column.isKey).map((column) => column.heading);
}
