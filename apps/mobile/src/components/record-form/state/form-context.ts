import type { FieldDef, FieldValue, Severity } from "@rockhead/api-client";
import { getFieldValue } from "@rockhead/domain/tables";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { FormState, FormStore } from "./form-store";

export const FormContext = createContext<FormStore | null>(null);

export function useForm(): FormStore {
  const form = use(FormContext);
  if (!form) throw new Error("useForm requires a FormContext ancestor");
  return form;
}

/** Renders again only when the result of `selectSlice` changes, compared one level deep. */
export function useFormSlice<Slice>(selectSlice: (state: FormState) => Slice): Slice {
  return useStore(useForm().state, useShallow(selectSlice));
}

/** Not for an `spt` field, whose value is a new nested object after each edit. */
export function useFieldValue(field: FieldDef): FieldValue | undefined {
  return useFormSlice(({ evaluation }) => getFieldValue(evaluation.values, field.key));
}

export function useFieldSeverity(field: FieldDef): Severity | undefined {
  return useFormSlice(({ visibleFindings }) => {
    const findings = visibleFindings.filter(({ fieldKey }) => fieldKey === field.key);
    return (findings.find(({ severity }) => severity === "critical") ?? findings[0])?.severity;
  });
}
