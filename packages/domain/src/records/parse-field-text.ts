import type { FieldDef, FieldValue } from "@rockhead/api-client";

import { MAX_MAGNITUDE, parseDecimal } from "../numbers";
import type { DepthUnit } from "../units";
import { parseDateText } from "./date-values";
import { toStoredNumber, toStoredReading } from "./field-numbers";
import { formatFieldText } from "./format-field-value";

/** A blank field has neither property. */
export interface ParsedField {
  readonly value?: FieldValue;
  readonly error?: string;
}

/** "1,000" would otherwise be read as the whole number 1. */
const THOUSANDS_GROUP_PATTERN = /[.,]\d{3}$/;
/** "1..5" is a typing error, and not a reading in words. */
const REPEATED_POINT_PATTERN = /^[<>=-]*\d*([.,]{2}|\.\d*\.)[\d.,]*$/;
const BOOLEAN_BY_TEXT = new Map([
  ["yes", true],
  ["no", false],
]);
const DATE_ERRORS = {
  date: "Enter a date like 31/01/2027.",
  datetime: "Enter a date and time like 31/01/2027 14:30.",
};

/**
 * The inverse of `formatFieldText`. While `text` is still the text of `initialValue`, that exact
 * value is returned, so rounding and unit conversion never change an untouched field.
 */
export function parseFieldText(
  field: FieldDef,
  text: string,
  depthUnit: DepthUnit,
  initialValue?: FieldValue,
): ParsedField {
  if (text === formatFieldText(field, initialValue, depthUnit)) return { value: initialValue };
  const trimmedText = text.trim();
  if (trimmedText === "") return {};
  switch (field.type) {
    case "number":
    case "int":
      return parseNumberText(field, trimmedText, depthUnit);
    case "reading":
      if (isIncompleteNumber(trimmedText) || REPEATED_POINT_PATTERN.test(trimmedText)) {
        return { error: "Enter a number." };
      }
      return parseDecimal(trimmedText) === null
        ? { value: toStoredReading(field, trimmedText, depthUnit) }
        : parseNumberText(field, trimmedText, depthUnit);
    case "date":
    case "datetime": {
      const value = parseDateText(field.type, trimmedText);
      return value === null ? { error: DATE_ERRORS[field.type] } : { value };
    }
    case "bool": {
      const value = BOOLEAN_BY_TEXT.get(trimmedText.toLowerCase());
      return value === undefined ? { error: "Choose Yes or No." } : { value };
    }
    case "text":
    case "description":
    case "picklist":
      return { value: trimmedText };
    case "spt":
    case "signature":
      throw new Error(`Field "${field.key}" of type "${field.type}" cannot be parsed from text`);
  }
}

/** Whether `text` is only the start of a number or a bounded reading, such as "-" or "<". */
export function isIncompleteNumber(text: string): boolean {
  return text !== "" && /^([<>]=?)?-?[.,]?$/.test(text);
}

function parseNumberText(field: FieldDef, text: string, depthUnit: DepthUnit): ParsedField {
  const number = parseDecimal(text);
  const isWholeNumber = Number.isInteger(number) && !THOUSANDS_GROUP_PATTERN.test(text);
  if (field.type === "int" && !isWholeNumber) return { error: "Enter a whole number." };
  if (number === null) return { error: "Enter a number." };
  if (Math.abs(number) >= MAX_MAGNITUDE) return { error: "This number is too large." };
  return { value: toStoredNumber(field, number, depthUnit) };
}
