import type { FieldDef } from "@rockhead/api-client";

import { getReferences } from "../expressions";
import { resolveFormState, type FormState } from "../records";
import { getFieldValue, getTextValue, isCalculatedField } from "../tables";
import type { Finding } from "./findings";
import { areFieldsUnchanged, type ValidationContext } from "./validation-context";

/** Stops a pasted document from taking a row past the 64 KiB that the server accepts. */
const MAX_TEXT_LENGTH = 4000;
const REQUIRED_RULE_PREFIX = "required:";

export function isMissingValueFinding(finding: Finding): boolean {
  return finding.ruleId.startsWith(REQUIRED_RULE_PREFIX);
}

export function checkRequiredFields({ table, form, storedRecord }: ValidationContext): Finding[] {
  const missingFields = findMissingFields(form);
  if (missingFields.length === 0) return [];

  const storedForm =
    storedRecord && resolveFormState(table, storedRecord.values, storedRecord.values);
  const alreadyMissingFields = storedForm ? findMissingFields(storedForm) : [];
  return missingFields.map((field) => ({
    ruleId: REQUIRED_RULE_PREFIX + field.key,
    severity: "critical",
    fieldKey: field.key,
    message: `${field.label} is required.`,
    isPreexisting: alreadyMissingFields.includes(field),
  }));
}

export function checkTextLengths(context: ValidationContext): Finding[] {
  const { visibleFields, values } = context.form;
  return visibleFields
    .filter((field) => (getTextValue(values, field.key) ?? "").length > MAX_TEXT_LENGTH)
    .map((field) => ({
      ruleId: `text-length:${field.key}`,
      severity: "critical",
      fieldKey: field.key,
      message: `${field.label} is too long. The limit is 4,000 characters.`,
      isPreexisting: areFieldsUnchanged(context, [field.key]),
    }));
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

function findMissingFields({ visibleFields, values }: FormState): FieldDef[] {
  return visibleFields
    .filter((field) => field.required && !isCalculatedField(field))
    .filter((field) => getFieldValue(values, field.key) === undefined);
}
