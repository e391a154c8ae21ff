import type { SptIncrement, SptValue } from "@rockhead/api-client";

import { compareNumbers, roundNumber } from "../numbers";
import { SPT_INCREMENT_MM, SPT_SEATING_INCREMENT_COUNT } from "./spt-value";

const SEATING_DRIVE_MM = 150;
const TEST_DRIVE_MM = 300;

export interface SptResult {
  /** Null unless the test drive covers 300 mm. Zero is a result. */
  readonly nValue: number | null;
  /** Such as `N=16 (2,3/3,4,4,5)`. Null if no increment was driven. */
  readonly reportText: string | null;
  /** Such as `N=16`, or `50/110mm` for a short drive. Null if no increment was driven. */
  readonly shortText: string | null;
  readonly totalPenetrationMm: number | null;
  readonly seatingBlowCount: number | null;
  readonly testBlowCount: number | null;
}

/** The driven increments of the seating drive or the test drive. */
interface Drive {
  readonly blowCount: number;
  readonly penetrationMm: number;
  readonly isFullLength: boolean;
  readonly text: string;
}

/** An imported test keeps the N value it states, even a blank one, and its other stated results. */
export function calculateSptResult({ increments, imported }: SptValue): SptResult {
  const seating = measureDrive(increments.slice(0, SPT_SEATING_INCREMENT_COUNT), SEATING_DRIVE_MM);
  const test = measureDrive(increments.slice(SPT_SEATING_INCREMENT_COUNT), TEST_DRIVE_MM);
  const calculatedNValue = test?.isFullLength ? test.blowCount : null;
  const nValue = imported ? imported.nValue : calculatedNValue;
  const reportText = imported?.reportText ?? formatReportText(nValue, seating, test);
  return {
    nValue,
    reportText,
    shortText: formatShortText(nValue, test ?? seating) ?? reportText,
    totalPenetrationMm: imported?.totalPenetrationMm ?? sumPenetration(seating, test),
    seatingBlowCount: seating?.blowCount ?? null,
    testBlowCount: test?.blowCount ?? null,
  };
}

function measureDrive(increments: readonly SptIncrement[], fullLengthMm: number): Drive | null {
  const driven = increments.filter((increment) => increment.blows !== null);
  if (driven.length === 0) return null;
  const blowCount = driven.reduce((sum, increment) => sum + (increment.blows ?? 0), 0);
  const penetrationMm = roundNumber(
    driven.reduce((sum, increment) => sum + (increment.penetrationMm ?? SPT_INCREMENT_MM), 0),
  );
  const isFullLength = compareNumbers(penetrationMm, fullLengthMm) === 0;
  const text = isFullLength
    ? driven.map((increment) => increment.blows).join(",")
    : `${blowCount} for ${penetrationMm}mm`;
  return { blowCount, penetrationMm, isFullLength, text };
}

function sumPenetration(seating: Drive | null, test: Drive | null): number | null {
  if (!seating && !test) return null;
  return roundNumber((seating?.penetrationMm ?? 0) + (test?.penetrationMm ?? 0));
}

function formatReportText(
  nValue: number | null,
  seating: Drive | null,
  test: Drive | null,
): string | null {
  if (!test) return nValue === null ? seating && `(${seating.text})` : `N=${nValue}`;
  const result = nValue === null ? String(test.blowCount) : `N=${nValue}`;
  return `${result} (${seating?.text ?? "-"}/${test.text})`;
}

function formatShortText(nValue: number | null, lastDrive: Drive | null): string | null {
  if (nValue !== null) return `N=${nValue}`;
  return lastDrive && `${lastDrive.blowCount}/${lastDrive.penetrationMm}mm`;
}
