import { normalizeLocId } from "@rockhead/domain/locations";
import {
  type AgsFile,
  type AgsGroup,
  type CellsByHeading,
  listGroupRows,
  toAgsText,
} from "@rockhead/formats/ags";

interface ComparedHeadings {
  readonly texts: readonly string[];
  readonly numbers: readonly string[];
}

const SPT_INCREMENT_HEADINGS = [1, 2, 3, 4, 5, 6].flatMap((n) => [`ISPT_INC${n}`, `ISPT_PEN${n}`]);

const HEADINGS_BY_GROUP: Readonly<Record<string, ComparedHeadings>> = {
  LOCA: { texts: ["LOCA_TYPE"], numbers: ["LOCA_NATE", "LOCA_NATN", "LOCA_GL", "LOCA_FDEP"] },
  GEOL: { texts: ["GEOL_DESC", "GEOL_LEG", "GEOL_GEOL"], numbers: ["GEOL_TOP", "GEOL_BASE"] },
  SAMP: {
    texts: ["SAMP_REF", "SAMP_TYPE", "SAMP_ID", "SAMP_DESC"],
    numbers: ["SAMP_TOP", "SAMP_BASE"],
  },
  ISPT: { texts: ["ISPT_TYPE"], numbers: ["ISPT_TOP", "ISPT_NVAL", ...SPT_INCREMENT_HEADINGS] },
  CORE: { texts: [], numbers: ["CORE_TOP", "CORE_BASE", "CORE_PREC", "CORE_SREC", "CORE_RQD"] },
};

/** Lists the rows of the compared groups that are damaged or that only one of the files has. */
export function listDifferences(source: AgsFile, exported: AgsFile): string[] {
  const damagedRows = source.damagedRows.filter(({ group }) => group in HEADINGS_BY_GROUP);
  return [
    ...damagedRows.map((row) => row.message),
    ...compareGroups(source.groups, exported.groups),
  ];
}

function compareGroups(source: readonly AgsGroup[], exported: readonly AgsGroup[]): string[] {
  // The import creates the locations that the source refers to without listing them.
  const listedLocIds = new Set(listGroupRows(source, "LOCA").map((row) => getLocId(row)));
  const isListed = (row: CellsByHeading): boolean => listedLocIds.has(getLocId(row));

  return Object.entries(HEADINGS_BY_GROUP).flatMap(([group, headings]) => {
    const balances = new Map<string, number>();
    const addRow = (row: CellsByHeading, count: number): void => {
      const text = serializeRow(row, headings);
      balances.set(text, (balances.get(text) ?? 0) + count);
    };
    for (const row of listGroupRows(source, group)) addRow(row, 1);
    for (const row of listGroupRows(exported, group)) {
      if (group !== "LOCA" || isListed(row)) addRow(row, -1);
    }
    return [...balances]
      .filter(([, balance]) => balance !== 0)
      .map(([text, balance]) => `${balance > 0 ? "Missing" : "Unexpected"} ${group} row: ${text}`);
  });
}

function serializeRow(row: CellsByHeading, { texts, numbers }: ComparedHeadings): string {
  return [
    getLocId(row),
    ...numbers.map((heading) => Number(row[heading])),
    ...texts.map((heading) => normalizeText(row[heading])),
  ].join(" | ");
}

function getLocId(row: CellsByHeading): string {
  return normalizeLocId(normalizeText(row.LOCA_ID));
}

function normalizeText(text = ""): string {
  return toAgsText(text).replace(/\s+/g, " ").trim();
}
