import type { SptValue } from "@rockhead/api-client";
import { calculateSptResult } from "@rockhead/domain/spt";

import { SPT_INCREMENT_HEADINGS } from "../ags-mapping/spt-cells";

type ReadNumber = (heading: string, unit?: string) => number | null;

/** Returns undefined if the row states nothing about the drive. */
export function readSptValue(readNumber: ReadNumber, reportText?: string): SptValue | undefined {
  const increments = SPT_INCREMENT_HEADINGS.map((headings) => ({
    blows: readNumber(headings.blows),
    penetrationMm: readNumber(headings.penetrationMm, "mm"),
  }));
  const nValue = readNumber("ISPT_NVAL");
  const hasResult = nValue !== null || increments.some((increment) => increment.blows !== null);
  const imported = {
    nValue,
    reportText: reportText ?? (hasResult ? null : describeBlowTotals(readNumber)),
    totalPenetrationMm: readNumber("ISPT_NPEN", "mm"),
  };
  const isBlank = !hasResult && Object.values(imported).every((value) => value === null);
  return isBlank ? undefined : { increments, imported };
}

/** Takes each part of the test from `incoming`, or from `logged` where the file leaves it blank. */
export function mergeSptValues(logged: SptValue, incoming: SptValue): SptValue {
  const increments = incoming.increments.map((increment, index) => ({
    blows: increment.blows ?? logged.increments[index]?.blows ?? null,
    penetrationMm: increment.penetrationMm ?? logged.increments[index]?.penetrationMm ?? null,
  }));
  return {
    increments,
    imported: {
      nValue: incoming.imported?.nValue ?? calculateSptResult({ ...logged, increments }).nValue,
      reportText: incoming.imported?.reportText ?? logged.imported?.reportText ?? null,
      totalPenetrationMm:
        incoming.imported?.totalPenetrationMm ?? logged.imported?.totalPenetrationMm ?? null,
    },
  };
}

/** Totals are normally derived from the increments. Without those, the report text holds them. */
function describeBlowTotals(readNumber: ReadNumber): string | null {
  const seatingBlowCount = readNumber("ISPT_SEAT");
  const testBlowCount = readNumber("ISPT_MAIN");
  if (seatingBlowCount === null && testBlowCount === null) return null;
  return `(${seatingBlowCount ?? "-"}/${testBlowCount ?? "-"})`;
}
