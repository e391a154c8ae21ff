import type { FieldDef } from "@rockhead/api-client";
import { getFieldValue, isCalculatedField } from "@rockhead/domain/tables";
import { type Finding, isMissingValueFinding } from "@rockhead/domain/validation";

import type { FormEvaluation } from "./evaluate-form";
import { listInputIds } from "./form-inputs";

export interface FocusTarget {
  /** Null is the top of the form. */
  readonly fieldKey: string | null;
  /** Absent if the field is scrolled into view with the keyboard closed. */
  readonly inputId?: string;
}

/** The first blank field of a new form if it is typed, or else the first blank required input. */
export function findInitialInputId(evaluation: FormEvaluation, isNewForm: boolean): string | null {
  const inputIds = listBlankFields(evaluation)
    .filter((field, index) => field.required || (isNewForm && index === 0))
    .flatMap(listInputIds);
  return inputIds[0] ?? null;
}

/** The target of Return and of the arrow buttons: each input, and each required choice not yet made. */
export function findAdjacentTarget(
  evaluation: FormEvaluation,
  activeInputId: string,
  offset: 1 | -1,
): FocusTarget | undefined {
  const blankFields = listBlankFields(evaluation);
  const targets = evaluation.visibleFields.flatMap((field): FocusTarget[] => {
    const inputTargets = listInputIds(field).map((inputId) => ({ fieldKey: field.key, inputId }));
    const isPendingChoice =
      inputTargets.length === 0 && field.required && blankFields.includes(field);
    return isPendingChoice ? [{ fieldKey: field.key }] : inputTargets;
  });
  const activeIndex = targets.findIndex(
    ({ inputId }) => inputId && `${activeInputId}/`.startsWith(`${inputId}/`),
  );
  return targets[activeIndex + offset];
}

/** The first blank field that is either required or after `chosenField`. */
export function findTargetAfterChoice(
  evaluation: FormEvaluation,
  chosenField: FieldDef,
): FocusTarget | undefined {
  const { visibleFields } = evaluation;
  const laterFields = visibleFields.slice(visibleFields.indexOf(chosenField) + 1);
  const field = listBlankFields(evaluation).find(
    (candidate) => candidate.required || laterFields.includes(candidate),
  );
  return field && createTarget(field);
}

/** The first field with one of `findings`. Only a missing value opens the keyboard. */
export function findBlockingTarget(
  { visibleFields }: FormEvaluation,
  findings: readonly Finding[],
): FocusTarget {
  for (const field of visibleFields) {
    const finding = findings.find(({ fieldKey }) => fieldKey === field.key);
    if (finding)
      return isMissingValueFinding(finding) ? createTarget(field) : { fieldKey: field.key };
  }
  return { fieldKey: null };
}

function createTarget(field: FieldDef): FocusTarget {
  return { fieldKey: field.key, inputId: listInputIds(field)[0] };
}

function listBlankFields({ visibleFields, values }: FormEvaluation): FieldDef[] {
  return visibleFields.filter(
    (field) => !isCalculatedField(field) && getFieldValue(values, field.key) === undefined,
  );
}
