import type { Rule, Severity } from "@rockhead/api-client";
import {
  listPackTables,
  listTableFields,
  removeRule,
  upsertRule,
} from "@rockhead/domain/pack-edits";
import { checkRuleExpression } from "@rockhead/domain/packs";
import { ChoiceField } from "@rockhead/ui/choice-field";
import type { Option } from "@rockhead/ui/option-sheet";
import { TextField } from "@rockhead/ui/text-field";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RadioGroup } from "../../../../components/forms/radio-group";
import { MissingItemScreen } from "../../../../components/missing-item-screen";
import { listProfileCodesWithTable } from "../../pack-presentation";
import { EditorFormPage } from "../components/editor-page";
import { ExpressionField } from "../components/expression-field";
import { RemoveButton } from "../components/remove-button";
import {
  type EditorParams,
  usePackEditor,
  useRetainedItem,
  useSelectedTableScope,
} from "../editor-context";

const SEVERITY_OPTIONS: readonly Option<Severity>[] = [
  { value: "warning", label: "Warning", description: "The crew can save by giving a reason" },
  { value: "critical", label: "Critical", description: "The record can’t be saved" },
];

interface RuleEditorProps {
  readonly rule: Rule;
  /** The rule joins the pack at its first change. */
  readonly isNew: boolean;
}

export function RuleScreen(): ReactElement {
  const { ruleId } = useLocalSearchParams<EditorParams>();
  const rule = useRetainedItem(usePackEditor().pack.rules.find(({ id }) => id === ruleId));
  const table = useSelectedTableScope()?.table.key ?? "";
  if (!ruleId) return <MissingItemScreen itemName="Rule" />;

  const blankRule: Rule = { id: ruleId, table, expression: "", severity: "warning", message: "" };
  return <RuleForm rule={rule ?? blankRule} isNew={!rule} />;
}

function RuleForm({ rule, isNew }: RuleEditorProps): ReactElement {
  const { pack, selection, editPack } = usePackEditor();
  const profileCodes = listProfileCodesWithTable(pack, rule.table);
  const profileCode =
    profileCodes.find((code) => code === selection.profileCode) ?? profileCodes[0];
  const changeRule = (changes: Partial<Rule>): void =>
    editPack((current) => upsertRule(current, { ...rule, ...changes }));

  return (
    <EditorFormPage
      title="Rule"
      subtitle="Checked each time a record is saved"
      preview={{ profileCode, tableKey: rule.table }}
      start={
        <>
          <ChoiceField
            label="Table"
            options={listPackTables(pack).map(({ key, label }) => ({ value: key, label }))}
            value={rule.table}
            onChange={(table) => changeRule({ table })}
          />
          <ExpressionField
            label="What must be true"
            hint="A record passes while a field used here is blank."
            isCondition
            fields={listTableFields(pack, rule.table)}
            value={rule.expression}
            error={checkRuleExpression(rule, pack)}
            onChange={(expression) => changeRule({ expression })}
          />
        </>
      }
      end={
        <>
          <TextField
            label="Message if it isn’t"
            hint="Tell the crew what is wrong, in their words."
            value={rule.message}
            onChangeText={(message) => changeRule({ message })}
            multiline
            submitBehavior="blurAndSubmit"
          />
          <RadioGroup
            title="How serious"
            options={SEVERITY_OPTIONS}
            value={rule.severity}
            onChange={(severity) => changeRule({ severity })}
          />
          {!isNew && (
            <RemoveButton
              label="Remove rule"
              onRemove={() => editPack((current) => removeRule(current, rule.id), "Rule removed")}
            />
          )}
        </>
      }
    />
  );
}
