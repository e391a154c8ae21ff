import type { FieldValue } from "@rockhead/api-client";
import { MAX_MAGNITUDE, parseDecimal, roundNumber } from "@rockhead/domain/numbers";
import { parseDateValue, toDateValue } from "@rockhead/domain/records";

import type { FieldBinding } from "../ags-mapping/group-mappings";
import { findMetresPerUnit } from "../import-plan/length-units";

const SCIENTIFIC_PATTERN = /^[+-]?\d+(\.\d*)?e[+-]?\d+$/i;
const POSSIBLE_THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
const DURATION_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;

/** Reads `text`, which the file gives in `fileUnit`. Returns undefined if the field cannot hold it. */
export function parseCell(
  text: string,
  fileUnit: string,
  { field, column }: FieldBinding,
): FieldValue | undefined {
  switch (field.type) {
    case "text":
    case "description":
    case "picklist":
      return text;
    case "number":
    case "int":
      if (column.type === "T") return parseMinutes(text, fileUnit);
      return parseQuantity(text, fileUnit, column.unit);
    case "reading": {
      const isInFieldUnit = getUnitFactor(fileUnit, column.unit) === 1 || !/\d/.test(text);
      return (
        parseQuantity(text, fileUnit, column.unit) ?? (isInFieldUnit ? text : `${text} ${fileUnit}`)
      );
    }
    case "bool":
      return /^(y|yes|n|no)$/i.test(text) ? /^y/i.test(text) : undefined;
    case "date":
    case "datetime": {
      const date = ISO_DATE_PATTERN.test(text) ? parseDateValue(text) : null;
      return date ? toDateValue(field.type, date) : undefined;
    }
    case "spt":
    case "signature":
      return undefined;
  }
}

/** Reads a number in `fileUnit` and converts it to `targetUnit`. */
export function parseQuantity(
  text: string,
  fileUnit: string,
  targetUnit: string,
): number | undefined {
  const factor = getUnitFactor(fileUnit, targetUnit);
  const number = SCIENTIFIC_PATTERN.test(text) ? Number(text) : parseDecimal(text);
  if (factor === null || number === null || Math.abs(number) >= MAX_MAGNITUDE) return undefined;
  if (POSSIBLE_THOUSANDS_PATTERN.test(text)) return undefined;
  return factor === 1 ? number : roundNumber(number * factor);
}

/** A file that states no unit uses the dictionary's. Null if the units cannot be converted. */
function getUnitFactor(fileUnit: string, targetUnit: string): number | null {
  if (fileUnit === "" || targetUnit === "") return 1;
  if (fileUnit.toLowerCase() === targetUnit.toLowerCase()) return 1;
  const fileMetres = findMetresPerUnit(fileUnit);
  const targetMetres = findMetresPerUnit(targetUnit);
  return fileMetres === null || targetMetres === null ? null : fileMetres / targetMetres;
}

function parseMinutes(text: string, fileUnit: string): number | undefined {
  const match = DURATION_PATTERN.exec(fileUnit === "mm:ss" ? `0:${text}` : text);
  if (!match) return fileUnit === "min" ? parseQuantity(text, fileUnit, "min") : undefined;
  const [, hours, minutes, seconds = 0] = match;
  return roundNumber(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60);
}
