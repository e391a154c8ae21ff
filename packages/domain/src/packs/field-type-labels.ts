import type { FieldType } from "@rockhead/api-client";

export const FIELD_TYPE_LABELS: Readonly<Record<FieldType, string>> = {
  text: "Text",
  number: "Number",
  int: "Whole number",
  picklist: "Picklist",
  bool: "Yes or no",
  date: "Date",
  datetime: "Date and time",
  reading: "Reading",
  description: "Description",
  spt: "SPT blows",
  signature: "Signature",
};
