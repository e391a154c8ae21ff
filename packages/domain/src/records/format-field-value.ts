import type { FieldDef, FieldValue } from "@rockhead/api-client";

import { calculateSptResult, isSptValue } from "../spt";
import { getPicklistLabel } from "../tables";
import type { DepthUnit } from "../units";
import { formatDateValue } from "./date-values";
import { formatStoredNumber, formatStoredReading, getFieldUnit } from "./field-numbers";

/** `value` for display, with its unit or picklist label: "1.20 m", "80.0%", "Dry", "Spoon". */
export function formatFieldValue(
  field: FieldDef,
  value: FieldValue | undefined,
  depthUnit: DepthUnit,
): string {
  if (typeof value === "string" && (field.type === "date" || field.type === "datetime")) {
    return formatDateValue(field.type, value);
  }
  const inputText = formatFieldText(field, value, depthUnit);
  const text = field.type === "picklist" ? getPicklistLabel(field, inputText) : inputText;
  const unit = getFieldUnit(field, depthUnit);
  if (!unit || !/\d$/.test(text)) return text;
  return unit === "%" ? `${text}%` : `${text} ${unit}`;
}

/** `value` as the text of an input, without its unit. A blank value gives "". */
export function formatFieldText(
  field: FieldDef,
  value: FieldValue | undefined,
  depthUnit: DepthUnit,
): string {
  switch (typeof value) {
    case "undefined":
      return "";
    case "boolean":
      return value ? "Yes" : "No";
    case "number":
      return formatStoredNumber(field, value, depthUnit);
    case "string":
      if (field.type === "date" || field.type === "datetime") {
        return formatDateValue(field.type, value, "input");
      }
      return formatStoredReading(field, value, depthUnit);
    default:
      if (isSptValue(value)) return calculateSptResult(value).reportText ?? "";
      return value.signerName ? `Signed by ${value.signerName}` : "Signed";
  }
}
