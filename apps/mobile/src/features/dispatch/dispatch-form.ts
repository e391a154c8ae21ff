import type { NewDispatch } from "@rockhead/domain/dispatch";

import type { FormErrors } from "../../components/forms/use-validated-form";

export interface DispatchDraft extends Omit<NewDispatch, "dispatchRef" | "dispatchedAt"> {
  readonly sampleIds: readonly string[];
}

export const EMPTY_DRAFT: DispatchDraft = {
  sampleIds: [],
  laboratory: "",
  carrier: "",
  requestedTests: "",
  testsBySampleId: {},
  signature: undefined,
};

export function getDraftKey(projectId: string): string {
  return `dispatch:${projectId}`;
}

export function isDraftEmpty({
  sampleIds,
  laboratory,
  carrier,
  requestedTests,
  signature,
}: DispatchDraft): boolean {
  return sampleIds.length === 0 && !laboratory && !carrier && !requestedTests && !signature;
}

export function findDraftErrors(draft: DispatchDraft): FormErrors<DispatchDraft> {
  return {
    ...(draft.laboratory.trim() === "" && { laboratory: "Enter the laboratory’s name." }),
    ...(!draft.signature && { signature: "Sign to hand the samples over." }),
  };
}

/** Returns `values` with `changedValues` added once each, or removed. */
export function setMembership(
  values: readonly string[],
  changedValues: readonly string[],
  isMember: boolean,
): string[] {
  if (isMember) return [...new Set([...values, ...changedValues])];
  const removedValues = new Set(changedValues);
  return values.filter((value) => !removedValues.has(value));
}
