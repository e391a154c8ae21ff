/** Rules and linked records depend on a table, so they are added and removed with it. */
import type { PackDefinition, TableDef } from "@rockhead/api-client";

import { STANDARD_RULES } from "../pack-templates";
import { checkRuleExpression } from "../packs";

/** Adds the standard rules of each table that `pack` has and `previousPack` lacks. */
export function addStandardRules(
  pack: PackDefinition,
  previousPack: PackDefinition,
  generateId: () => string,
): PackDefinition {
  const previousKeys = collectTableKeys(previousPack);
  const newRules = STANDARD_RULES.filter(
    (rule) => !previousKeys.has(rule.table) && checkRuleExpression(rule, pack) === null,
  ).map((rule) => ({ ...rule, id: generateId() }));
  return { ...pack, rules: [...pack.rules, ...newRules] };
}

/** Removes the rules and linked records whose table no profile has. */
export function removeOrphans(pack: PackDefinition): PackDefinition {
  const tableKeys = collectTableKeys(pack);
  return {
    ...pack,
    rules: pack.rules.filter((rule) => tableKeys.has(rule.table)),
    profiles: pack.profiles.map((profile) => ({
      ...profile,
      tables: profile.tables.map((table) => removeOrphanedLinks(table, tableKeys)),
    })),
  };
}

function removeOrphanedLinks(table: TableDef, tableKeys: ReadonlySet<string>): TableDef {
  const templates = table.linkedRecordTemplates?.filter(({ tableKey }) => tableKeys.has(tableKey));
  return templates ? { ...table, linkedRecordTemplates: templates } : table;
}

function collectTableKeys(pack: PackDefinition): Set<string> {
  return new Set(pack.profiles.flatMap(({ tables }) => tables.map(({ key }) => key)));
}
