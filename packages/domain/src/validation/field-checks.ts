import type { FieldDef } from "@rockhead/api-client";

import { getReferences } from "../expressions";
import { getFieldValue, getTextValue, isCalculatedField } from "../tables";
import type { Finding } from "./findings";
import { areFieldsUnchanged, type ValidationContext } from "./validation-context";

/** Stops a pasted document from taking a row past the 64 KiB that the server accepts. */
const MAX_TEXT_LENGTH = 4000;

export function checkRequiredFields(context: ValidationContext): Finding[] {
  const { visibleFields, values } = context.form;
  return visibleFields
    .filter((field) => field.required && !isCalculatedField(field))
    .filter((field) => getFieldValue(values, field.key) === undefined)
    .map((field) =>
      createCriticalFinding(context, field, "required", `${field.label} is required.`),
    );
}

export function checkTextLengths(context: ValidationContext): Finding[] {
  const { visibleFields, values } = context.form;
  return visibleFields
    .filter((field) => (getTextValue(values, field.key) ?? "").length > MAX_TEXT_LENGTH)
    .map((field) => {
      const message = `${field.label} is too long. The limit is 4,000 characters.`;
      return createCriticalFinding(context, field, "text-length", message);
    });
}

export function checkDivisionsByZero(context: ValidationContext): Finding[] {
  const { visibleFields, divisionByZeroKeys } = context.form;
  return visibleFields
    .filter(isCalculatedField)
    .filter((field) => divisionByZeroKeys.includes(field.key))
    .map((field) => ({
      ruleId: `division-by-zero:${field.key}`,
      severity: "warning",
      fieldKey: field.key,
      message: `${field.label} can’t be calculated, because it would divide by zero.`,
      isPreexisting: areFieldsUnchanged(context, getReferences(field.formula)),
    }));
}

function createCriticalFinding(
  context: ValidationContext,
  field: FieldDef,
  checkName: string,
  message: string,
): Finding {
  return {
    ruleId: `${checkName}:${field.key}`,
    severity: "critical",
    fieldKey: field.key,
    message,
    isPreexisting: areFieldsUnchanged(context, [field.key]),
  };
}
