import type { PackDefinition, Rule } from "@rockhead/api-client";

import { replaceItem } from "./immutable-updates";

export function upsertRule(pack: PackDefinition, rule: Rule): PackDefinition {
  const index = pack.rules.findIndex(({ id }) => id === rule.id);
  return {
    ...pack,
    rules: index < 0 ? [...pack.rules, rule] : replaceItem(pack.rules, index, rule),
  };
}

export function removeRule(pack: PackDefinition, ruleId: string): PackDefinition {
  return { ...pack, rules: pack.rules.filter(({ id }) => id !== ruleId) };
}
