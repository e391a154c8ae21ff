import { getLegendChanges } from "@rockhead/domain/records";
import { getFieldValue, type RecordValues } from "@rockhead/domain/tables";

import { evaluateForm, type FormEvaluation } from "./evaluate-form";
import type { FormContent, FormEntries } from "./form-types";

export interface EvaluatedForm extends FormContent {
  readonly evaluation: FormEvaluation;
}

/** Sets exact values, which replace any text typed into their fields. */
export function replaceValues(entries: FormEntries, values: RecordValues): FormEntries {
  const texts = Object.entries(entries.texts).filter(
    ([inputId]) => getFieldValue(values, inputId) === undefined,
  );
  return { ...entries, values: { ...entries.values, ...values }, texts: Object.fromEntries(texts) };
}

/** Applies what follows from `editedEntries`: the suggested legend, and the expiry of reasons. */
export function applyEdit(previous: EvaluatedForm, editedEntries: FormEntries): EvaluatedForm {
  const { source } = previous;
  const editedEvaluation = evaluateForm({ source, entries: editedEntries });
  const legendChanges = getLegendChanges(
    source.table,
    previous.evaluation.values,
    editedEvaluation.values,
  );
  const entries = replaceValues(editedEntries, legendChanges);
  const evaluation =
    Object.keys(legendChanges).length > 0 ? evaluateForm({ source, entries }) : editedEvaluation;

  const reasons = Object.entries(entries.reasons).filter(
    ([ruleId]) =>
      serializeViolation(evaluation, ruleId) === serializeViolation(previous.evaluation, ruleId),
  );
  return { source, evaluation, entries: { ...entries, reasons: Object.fromEntries(reasons) } };
}

function serializeViolation({ findings, values }: FormEvaluation, ruleId: string): string {
  const finding = findings.find((candidate) => candidate.ruleId === ruleId);
  return JSON.stringify([finding?.message, getFieldValue(values, finding?.fieldKey ?? "")]);
}
