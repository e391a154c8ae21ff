/** The checks of the small forms that add a profile, a field or an option. */
import type { ActivityProfile, FieldDef, PackDefinition, TableDef } from "@rockhead/api-client";
import type { PicklistOption } from "@rockhead/domain/pack-edits";

import type { FormErrors } from "../../components/forms/use-validated-form";
import { isSameText } from "../../presentation/text-checks";

type ProfileNames = Pick<ActivityProfile, "name" | "code">;
export type NewFieldDraft = Pick<FieldDef, "label" | "type">;

export function validateNewProfile(
  { name, code }: ProfileNames,
  pack: PackDefinition,
): FormErrors<ProfileNames> {
  const errors: FormErrors<ProfileNames> = {};
  const codeOwner = pack.profiles.find((profile) => isSameText(profile.code, code));
  if (name.trim() === "") errors.name = "Give the profile a name.";
  if (code.trim() === "") errors.code = "Give the profile a code, such as CP.";
  if (codeOwner) errors.code = `${codeOwner.name} already has this code.`;
  return errors;
}

export function validateNewField(
  { label }: NewFieldDraft,
  table: TableDef,
): FormErrors<NewFieldDraft> {
  if (label.trim() === "") return { label: "Give the field a label." };
  const isInUse = table.fields.some((field) => isSameText(field.label, label));
  return isInUse ? { label: "This table already has a field with that label." } : {};
}

/** A blank code takes the label. */
export function normalizeOption({ code, label }: PicklistOption): PicklistOption {
  return { code: code.trim() || label.trim(), label: label.trim() };
}

export function validateOption(
  draft: PicklistOption,
  otherOptions: readonly PicklistOption[],
): FormErrors<PicklistOption> {
  const { code, label } = normalizeOption(draft);
  if (label === "") return { label: "Fill this in." };
  if (otherOptions.some((option) => isSameText(option.label, label))) {
    return { label: "That’s already in the list." };
  }
  const codeOwner = otherOptions.find((option) => isSameText(option.code, code));
  return codeOwner ? { code: `${codeOwner.label} already has the code ${codeOwner.code}.` } : {};
}
