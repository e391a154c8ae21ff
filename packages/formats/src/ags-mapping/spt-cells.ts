import type { SptValue } from "@rockhead/api-client";
import { calculateSptResult, SPT_INCREMENT_COUNT } from "@rockhead/domain/spt";

import { type CellValue, setCell } from "./cell-values";

export const SPT_GROUP = "ISPT";

export const SPT_INCREMENT_HEADINGS = Array.from({ length: SPT_INCREMENT_COUNT }, (_, index) => ({
  blows: `ISPT_INC${index + 1}`,
  penetrationMm: `ISPT_PEN${index + 1}`,
}));

export const SPT_HEADINGS: readonly string[] = [
  "ISPT_SEAT",
  "ISPT_MAIN",
  "ISPT_NPEN",
  "ISPT_NVAL",
  "ISPT_REP",
  ...SPT_INCREMENT_HEADINGS.flatMap(({ blows, penetrationMm }) => [blows, penetrationMm]),
];

export function setSptCells(cells: Record<string, CellValue>, value: SptValue): void {
  const result = calculateSptResult(value);
  setCell(cells, "ISPT_SEAT", result.seatingBlowCount);
  setCell(cells, "ISPT_MAIN", result.testBlowCount);
  setCell(cells, "ISPT_NPEN", result.totalPenetrationMm);
  setCell(cells, "ISPT_NVAL", result.nValue);
  setCell(cells, "ISPT_REP", result.reportText);
  SPT_INCREMENT_HEADINGS.forEach((headings, index) => {
    setCell(cells, headings.blows, value.increments[index]?.blows);
    setCell(cells, headings.penetrationMm, value.increments[index]?.penetrationMm);
  });
}
