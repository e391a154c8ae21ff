import type { ActivityProfile, PackDefinition, Rule, TableDef } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import { listPackTables } from "@rockhead/domain/pack-edits";
import type { PackAddress, PackProblem } from "@rockhead/domain/packs";
import { isOverlapForbidden } from "@rockhead/domain/validation";

import { joinDetails } from "../../presentation/details";

/** "2 changes since v2", short enough to fit beside the problem count on a narrow phone. */
export function describeDraft(nextVersion: number, changeCount: number): string {
  if (nextVersion === 1) return "Draft of v1";
  const changeText = changeCount === 0 ? "No changes" : formatCount(changeCount, "change");
  return `${changeText} since v${nextVersion - 1}`;
}

/** "CP · 9 tables" */
export function describeProfile({ code, tables }: ActivityProfile): string {
  return joinDetails(code, formatCount(tables.length, "table"));
}

/** "Top and base · no overlaps · AGS GEOL" */
export function describeTableSettings(table: TableDef): string {
  const { depthKeys, agsGroup, linkedRecordTemplates = [] } = table;
  const pointText = depthKeys ? "One depth" : "No depth";
  return joinDetails(
    depthKeys?.base ? "Top and base" : pointText,
    isOverlapForbidden(table) && "no overlaps",
    agsGroup && `AGS ${agsGroup}`,
    linkedRecordTemplates.length > 0 && formatCount(linkedRecordTemplates.length, "linked record"),
  );
}

/** "9 warnings · 5 critical" */
export function describeRuleCounts(rules: readonly Rule[]): string {
  if (rules.length === 0) return "None yet";
  const criticalCount = rules.filter(({ severity }) => severity === "critical").length;
  return joinDetails(
    formatCount(rules.length - criticalCount, "warning"),
    `${criticalCount} critical`,
  );
}

export function sortRulesByTable(pack: PackDefinition): Rule[] {
  const tableKeys = listPackTables(pack).map(({ key }) => key);
  return [...pack.rules].sort(
    (left, right) => tableKeys.indexOf(left.table) - tableKeys.indexOf(right.table),
  );
}

export function listProfileCodesWithTable(pack: PackDefinition, tableKey: string): string[] {
  return pack.profiles
    .filter(({ tables }) => tables.some(({ key }) => key === tableKey))
    .map(({ code }) => code);
}

/** Keeps the first of the problems that repeat in every profile which shares a table. */
export function listDistinctProblems(problems: readonly PackProblem[]): PackProblem[] {
  const keys = problems.map(({ address, message }) =>
    JSON.stringify(["tableKey" in address ? { ...address, profileCode: "" } : address, message]),
  );
  return problems.filter((_, index) => keys.findIndex((key) => key === keys[index]) === index);
}

/** The problems whose address has every property of `filter`. */
export function filterProblems(
  problems: readonly PackProblem[],
  filter: Partial<PackAddress>,
): PackProblem[] {
  return problems.filter(({ address }) =>
    Object.entries(filter).every(([property, value]) => Reflect.get(address, property) === value),
  );
}

export function hasProblem(
  problems: readonly PackProblem[],
  filter: Partial<PackAddress>,
): boolean {
  return filterProblems(problems, filter).length > 0;
}
