import type { FieldDef } from "@rockhead/api-client";

import { formatNumber, parseDecimal } from "../numbers";
import { convertFromMetres, convertToMetres, DEPTH_DECIMALS, type DepthUnit } from "../units";

const BOUNDED_READING_PATTERN = /^([<>]=?)(.+)$/;

/** The unit that `field` is shown and typed in. */
export function getFieldUnit(field: FieldDef, depthUnit: DepthUnit): string | undefined {
  return isConverted(field, depthUnit) ? depthUnit : field.unit;
}

export function formatStoredNumber(field: FieldDef, value: number, depthUnit: DepthUnit): string {
  if (!isConverted(field, depthUnit)) return formatNumber(value, field.decimals);
  return formatNumber(convertFromMetres(value, depthUnit), field.decimals ?? DEPTH_DECIMALS);
}

export function toStoredNumber(field: FieldDef, value: number, depthUnit: DepthUnit): number {
  return isConverted(field, depthUnit) ? convertToMetres(value, depthUnit) : value;
}

/** Converts the number in a stored reading such as ">5". Other text is unchanged. */
export function formatStoredReading(field: FieldDef, text: string, depthUnit: DepthUnit): string {
  if (!isConverted(field, depthUnit)) return text;
  return replaceBound(text, (bound) => formatStoredNumber(field, bound, depthUnit)) ?? text;
}

/** The inverse of `formatStoredReading`. Text such as "about 5" is not converted, so it gains its unit. */
export function toStoredReading(field: FieldDef, text: string, depthUnit: DepthUnit): string {
  if (!isConverted(field, depthUnit)) return text;
  const convertedText = replaceBound(text, (bound) =>
    formatNumber(convertToMetres(bound, depthUnit)),
  );
  return convertedText ?? (/\d$/.test(text) ? `${text} ${depthUnit}` : text);
}

/** An `int` stays in metres, since whole feet are not whole metres. */
function isConverted(field: FieldDef, depthUnit: DepthUnit): boolean {
  return (
    depthUnit !== "m" && field.unit === "m" && (field.type === "number" || field.type === "reading")
  );
}

/** Null unless `text` is a comparison sign and a number. */
function replaceBound(text: string, formatBound: (bound: number) => string): string | null {
  const [, operator = "", boundText = ""] = BOUNDED_READING_PATTERN.exec(text) ?? [];
  const bound = parseDecimal(boundText);
  return bound === null ? null : operator + formatBound(bound);
}
