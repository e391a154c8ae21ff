import type { PackDefinition, Rule } from "@rockhead/api-client";

import { joinPhrases } from "../text";
import { listTableChanges } from "./list-table-changes";
import { compareLists, listChangedProperties, type PackChange } from "./pack-change";

const PACK_PROPERTY_LABELS: Record<Exclude<keyof PackDefinition, "profiles" | "rules">, string> = {
  name: "pack’s name",
  locationTypes: "location types",
  descriptionTerms: "description terms",
};
const RULE_PROPERTY_LABELS: Record<Exclude<keyof Rule, "id">, string> = {
  table: "table",
  expression: "condition",
  severity: "severity",
  message: "message",
};

/** What `next` changes, in users' words. A change made in several profiles is listed once. */
export function listPackChanges(previous: PackDefinition, next: PackDefinition): PackChange[] {
  const changedSettings = listChangedProperties(previous, next, PACK_PROPERTY_LABELS);
  if (compareLists(previous.profiles, next.profiles, "code").isReordered) {
    changedSettings.push("order of the profiles");
  }
  return [
    ...listProfileChanges(previous, next),
    ...listChangesWithinProfiles(previous, next),
    ...listRuleChanges(previous, next),
    ...changedSettings.map((label) => createChange("change", "setting", `Changes the ${label}`)),
  ];
}

function listProfileChanges(previous: PackDefinition, next: PackDefinition): PackChange[] {
  const { added, removed, retained } = compareLists(previous.profiles, next.profiles, "code");
  const editDescriptions = retained.flatMap(([before, after]) => [
    before.name !== after.name && `Renames the profile ${before.name} to ${after.name}`,
    compareLists(before.tables, after.tables, "key").isReordered &&
      `Reorders the tables of ${after.name}`,
  ]);
  return [
    ...added.map(({ name }) => createChange("add", "profile", `Adds the profile ${name}`)),
    ...removed.map(({ name }) => createChange("remove", "profile", `Removes the profile ${name}`)),
    ...editDescriptions.flatMap((text) => (text ? [createChange("change", "profile", text)] : [])),
  ];
}

function listChangesWithinProfiles(previous: PackDefinition, next: PackDefinition): PackChange[] {
  const changeByDescription = new Map<string, PackChange>();
  for (const [before, after] of compareLists(previous.profiles, next.profiles, "code").retained) {
    for (const change of listTableChanges(before.tables, after.tables)) {
      const earlierCodes = changeByDescription.get(change.description)?.profileCodes ?? [];
      const profileCodes = [...earlierCodes, after.code];
      changeByDescription.set(change.description, { ...change, profileCodes });
    }
  }
  return [...changeByDescription.values()];
}

function listRuleChanges(previous: PackDefinition, next: PackDefinition): PackChange[] {
  const { added, removed, retained } = compareLists(previous.rules, next.rules, "id");
  return [
    ...added.map((rule) => createChange("add", "rule", `Adds ${describeRule(rule)}`)),
    ...removed.map((rule) => createChange("remove", "rule", `Removes ${describeRule(rule)}`)),
    ...retained.flatMap(([before, after]) => {
      const properties = joinPhrases(listChangedProperties(before, after, RULE_PROPERTY_LABELS));
      const description = `Changes the ${properties} of ${describeRule(after)}`;
      return properties === "" ? [] : [createChange("change", "rule", description)];
    }),
  ];
}

function describeRule(rule: Rule): string {
  return `the ${rule.severity === "critical" ? "critical check" : "warning"} “${rule.message}”`;
}

function createChange(
  action: PackChange["action"],
  entity: PackChange["entity"],
  description: string,
): PackChange {
  return { action, entity, description, profileCodes: [] };
}
