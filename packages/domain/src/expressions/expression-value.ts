import type { FieldValue } from "@rockhead/api-client";

import { compareNumbers, parseDecimal } from "../numbers";
import { calculateSptResult, isSptValue } from "../spt";
import { isBlankValue } from "../tables";

/** Null is blank. */
export type ExpressionValue = boolean | number | string | null;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/;

/** An SPT reads as its N value, or its report text after a short drive. A signature reads as true. */
export function toExpressionValue(value: FieldValue | undefined): ExpressionValue {
  if (value === undefined || isBlankValue(value)) return null;
  if (typeof value !== "object") return value;
  if (!isSptValue(value)) return true;
  const { nValue, reportText } = calculateSptResult(value);
  return nValue ?? reportText;
}

/** Numeric text, such as the picklist code "150", is a number. Other text, such as "Dry", is blank. */
export function toNumber(value: ExpressionValue): number | null {
  if (typeof value === "string") return parseDecimal(value);
  return typeof value === "number" ? value : null;
}

/** Orders two numbers or two dates. Returns null for any other pair. */
export function compareValues(left: ExpressionValue, right: ExpressionValue): number | null {
  const leftNumber = toNumber(left);
  const rightNumber = toNumber(right);
  if (leftNumber !== null && rightNumber !== null) return compareNumbers(leftNumber, rightNumber);
  const differenceMs = toTimestamp(left) - toTimestamp(right);
  return Number.isNaN(differenceMs) ? null : differenceMs;
}

function toTimestamp(value: ExpressionValue): number {
  return typeof value === "string" && ISO_DATE_PATTERN.test(value) ? Date.parse(value) : NaN;
}
