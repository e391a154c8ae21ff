import type { FieldDef, FieldDefault, FieldType } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import { FIELD_TYPE_LABELS } from "@rockhead/domain/packs";
import { formatFieldValue } from "@rockhead/domain/records";
import { isCalculatedField } from "@rockhead/domain/tables";
import type { Option } from "@rockhead/ui/option-sheet";

import { joinDetails } from "../../presentation/details";

const FIELD_TYPE_DESCRIPTIONS: Record<FieldType, string> = {
  text: "A name, a reference or a remark",
  number: "A measurement, such as a depth",
  int: "A count, such as blows",
  picklist: "One of your own options",
  bool: "A question with two answers",
  date: "A day from the calendar",
  datetime: "A day and a time",
  reading: "A number, or text such as Dry or <0.1",
  description: "Soil or rock, built by tapping words",
  spt: "Six increments and the N value",
  signature: "Signed with a finger",
};

const DEFAULT_SUMMARIES = {
  carryForward: "carried forward",
  previousBase: "starts at previous base",
  nextRef: "next in sequence",
  now: "starts as now",
  currentUser: "starts as the user’s name",
};

export const FIELD_TYPE_OPTIONS: readonly Option<FieldType>[] = (
  Object.keys(FIELD_TYPE_LABELS) as FieldType[]
).map((type) => ({
  value: type,
  label: FIELD_TYPE_LABELS[type],
  description: FIELD_TYPE_DESCRIPTIONS[type],
}));

export const DEFAULT_KIND_WORDING: Record<FieldDefault["kind"], Omit<Option, "value">> = {
  constant: { label: "Fixed value" },
  carryForward: { label: "Carry forward", description: "Copied from the record above." },
  previousBase: { label: "Previous base", description: "Where the record above ends, or 0." },
  nextRef: {
    label: "Next in sequence",
    description: "One more than the highest at the location, as in S1, S2, S3.",
  },
  now: { label: "Now", description: "When the entry is started." },
  currentUser: { label: "User’s name", description: "Whoever is signed in." },
};

/** "Picklist · 4 options · carried forward", or the formula of a calculated field. */
export function describeField(field: FieldDef): string {
  if (isCalculatedField(field)) return field.formula;
  return joinDetails(
    FIELD_TYPE_LABELS[field.type],
    field.unit,
    field.type === "picklist" && formatCount(field.picklist?.length ?? 0, "option"),
    describeDefault(field),
    field.visibleWhen && "not always shown",
  );
}

function describeDefault(field: FieldDef): string | undefined {
  if (!field.default) return undefined;
  if (field.default.kind !== "constant") return DEFAULT_SUMMARIES[field.default.kind];
  return `starts as ${formatFieldValue(field, field.default.value, "m") || "blank"}`;
}
