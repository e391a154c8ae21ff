import type { FieldDef, TableDef } from "@rockhead/api-client";

import { getOrderedFields } from "../tables";
import { joinPhrases } from "../text";
import { compareLists, listChangedProperties, type UnscopedChange } from "./pack-change";

const TABLE_PROPERTY_LABELS: Record<Exclude<keyof TableDef, "key" | "fields">, string> = {
  label: "name",
  singularLabel: "record name",
  depthKeys: "depth fields",
  forbidsOverlap: "overlap check",
  agsGroup: "AGS group",
  linkedRecordTemplates: "linked records",
};
const FIELD_PROPERTY_LABELS: Record<
  Exclude<keyof FieldDef, "key" | "label" | "order" | "required">,
  string
> = {
  type: "type",
  unit: "unit",
  decimals: "decimal places",
  picklist: "options",
  picklistLabels: "option labels",
  default: "default",
  formula: "formula",
  visibleWhen: "visibility",
  agsHeading: "AGS heading",
};

/** The changes between two versions of one profile's tables. */
export function listTableChanges(
  previousTables: readonly TableDef[],
  nextTables: readonly TableDef[],
): UnscopedChange[] {
  const { added, removed, retained } = compareLists(previousTables, nextTables, "key");
  return [
    ...added.map((table) => createTableChange("add", `Adds the table ${table.label}`)),
    ...removed.map((table) => createTableChange("remove", `Removes the table ${table.label}`)),
    ...retained.flatMap((pair) => [...listSettingChanges(...pair), ...listFieldChanges(...pair)]),
  ];
}

function listSettingChanges(previous: TableDef, next: TableDef): UnscopedChange[] {
  const properties = listChangedProperties(previous, next, TABLE_PROPERTY_LABELS);
  if (compareLists(getOrderedFields(previous), getOrderedFields(next), "key").isReordered) {
    properties.push("field order");
  }
  if (properties.length === 0) return [];
  return [createTableChange("change", `Changes the ${joinPhrases(properties)} of ${next.label}`)];
}

function listFieldChanges(previous: TableDef, next: TableDef): UnscopedChange[] {
  const tableLabel = next.label;
  const createChange = (action: UnscopedChange["action"], description: string): UnscopedChange => ({
    action,
    entity: "field",
    tableLabel,
    description,
  });
  const { added, removed, retained } = compareLists(previous.fields, next.fields, "key");
  return [
    ...added.map(({ label }) => createChange("add", `Adds the field ${label} to ${tableLabel}`)),
    ...removed.map(({ label }) =>
      createChange("remove", `Removes the field ${label} from ${tableLabel}`),
    ),
    ...retained
      .map((pair) => describeFieldEdits(...pair))
      .filter((edits) => edits !== "")
      .map((edits) => createChange("change", `In ${tableLabel}, ${edits}`)),
  ];
}

function describeFieldEdits(previous: FieldDef, next: FieldDef): string {
  const phrases: string[] = [];
  if (previous.label !== next.label) phrases.push(`renames ${previous.label} to ${next.label}`);
  if (previous.required !== next.required) {
    phrases.push(`makes ${next.label} ${next.required ? "required" : "optional"}`);
  }
  const properties = listChangedProperties(previous, next, FIELD_PROPERTY_LABELS);
  if (properties.length > 0)
    phrases.push(`changes the ${joinPhrases(properties)} of ${next.label}`);
  return joinPhrases(phrases);
}

function createTableChange(action: UnscopedChange["action"], description: string): UnscopedChange {
  return { action, entity: "table", description };
}
