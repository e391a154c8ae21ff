import type { ActivityProfile, PackDefinition } from "@rockhead/api-client";

import { getTableVariants } from "../tables";
import { checkField } from "./check-field";
import { checkRuleExpression } from "./check-rule";
import { checkTable } from "./check-table";
import { isRepeated, toProblems, type PackProblem, type TableScope } from "./pack-problem";

/** The problems that block publishing `pack` after its `publishedVersions`. */
export function checkPack(
  pack: PackDefinition,
  publishedVersions: readonly PackDefinition[] = [],
): PackProblem[] {
  const scopes = pack.profiles.flatMap((profile) =>
    profile.tables.map((table) => ({ pack, publishedVersions, profile, table })),
  );
  const packResults = [
    pack.name.trim() === "" && "Give this pack a name.",
    pack.profiles.length === 0 && "Add at least one activity profile.",
  ];
  return [
    ...toProblems({ kind: "pack" }, [pack.name], packResults),
    ...pack.profiles.flatMap(findProfileProblems),
    ...scopes.flatMap((scope) => [...findTableProblems(scope), ...findFieldProblems(scope)]),
    ...findRuleProblems(pack),
  ];
}

function findProfileProblems(
  profile: ActivityProfile,
  index: number,
  profiles: readonly ActivityProfile[],
): PackProblem[] {
  const results = [
    profile.name.trim() === "" && "Give this profile a name.",
    profile.code.trim() === "" && "Give this profile a code, such as CP.",
    isRepeated(profiles, index, "code") && `Another profile has the code ${profile.code}.`,
    profile.tables.length === 0 && "Add at least one table.",
    ...profile.tables.map(
      (table, tableIndex) =>
        isRepeated(profile.tables, tableIndex, "key") && `The table ${table.label} is here twice.`,
    ),
  ];
  return toProblems({ kind: "profile", profileCode: profile.code }, [profile.name], results);
}

function findTableProblems(scope: TableScope): PackProblem[] {
  const { profile, table } = scope;
  return toProblems(
    { kind: "table", profileCode: profile.code, tableKey: table.key },
    [profile.name, table.label],
    checkTable(scope),
  );
}

function findFieldProblems(scope: TableScope): PackProblem[] {
  const { profile, table } = scope;
  return table.fields.flatMap((field) =>
    toProblems(
      { kind: "field", profileCode: profile.code, tableKey: table.key, fieldKey: field.key },
      [profile.name, table.label, field.label],
      checkField(field, scope),
    ),
  );
}

function findRuleProblems(pack: PackDefinition): PackProblem[] {
  return pack.rules.flatMap((rule, index) => {
    const tableLabel = getTableVariants(pack, rule.table)[0]?.label ?? "";
    const results = [
      checkRuleExpression(rule, pack),
      rule.message.trim() === "" && "Write the message that the crew will see.",
      isRepeated(pack.rules, index, "id") && "This rule is here twice.",
    ];
    return toProblems({ kind: "rule", ruleId: rule.id }, ["Rules", tableLabel], results);
  });
}
