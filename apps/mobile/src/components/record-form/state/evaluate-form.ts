import type { FieldDef } from "@rockhead/api-client";
import { resolveFormState } from "@rockhead/domain/records";
import { mergeValues, type RecordValues } from "@rockhead/domain/tables";
import {
  type BoundaryMove,
  findBoundaryMoves,
  type Finding,
  validateRecord,
} from "@rockhead/domain/validation";

import { parseField } from "./form-inputs";
import type { FormContent } from "./form-types";

export interface FormEvaluation {
  readonly visibleFields: readonly FieldDef[];
  /** The entered and calculated values. A field whose text does not parse is blank. */
  readonly values: RecordValues;
  readonly findings: readonly Finding[];
  readonly boundaryMoves: readonly BoundaryMove[];
}

export function evaluateForm(content: FormContent): FormEvaluation {
  const { source, entries } = content;
  const parsedFields = source.table.fields.map((field) => ({
    field,
    ...parseField(content, field),
  }));
  const enteredValues = mergeValues(
    {},
    Object.fromEntries(parsedFields.map(({ field, value }) => [field.key, value])),
  );
  const { visibleFields, values } = resolveFormState(
    source.table,
    enteredValues,
    source.storedRecord?.values,
  );
  const input = {
    ...source,
    rules: source.pack.rules,
    values,
    movesNeighbors: entries.movesNeighbors,
  };

  const parseFindings = parsedFields.flatMap(({ field, error }) =>
    error && visibleFields.includes(field) ? [createParseFinding(field, error)] : [],
  );
  const ruleFindings = validateRecord(input).filter(
    ({ fieldKey }) => !parseFindings.some((finding) => finding.fieldKey === fieldKey),
  );
  return {
    visibleFields,
    values,
    findings: [...parseFindings, ...ruleFindings],
    boundaryMoves: findBoundaryMoves(input),
  };
}

function createParseFinding({ key }: FieldDef, message: string): Finding {
  return {
    ruleId: `parse:${key}`,
    severity: "critical",
    fieldKey: key,
    message,
    isPreexisting: false,
  };
}
