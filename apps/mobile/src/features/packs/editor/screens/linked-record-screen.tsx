import type { LinkedRecordTemplate, TableDef } from "@rockhead/api-client";
import { checkCondition, checkExpression } from "@rockhead/domain/expressions";
import { applyChanges, removeItem, replaceItem } from "@rockhead/domain/pack-edits";
import { isCalculableType, type TableScope } from "@rockhead/domain/packs";
import {
  findTable,
  getOrderedFields,
  getRecordNoun,
  getTextValue,
  isCalculatedField,
} from "@rockhead/domain/tables";
import { ListTitle } from "@rockhead/ui/list-group";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MissingItemScreen } from "../../../../components/missing-item-screen";
import { EditorFormPage } from "../components/editor-page";
import { OptionalExpression } from "../components/optional-expression";
import { RemoveButton } from "../components/remove-button";
import { SharingSwitch } from "../components/sharing-switch";
import {
  type EditorParams,
  usePackEditor,
  useRetainedItem,
  useRouteTableScope,
} from "../editor-context";

interface LinkedRecordEditorProps {
  readonly scope: TableScope;
  readonly template: LinkedRecordTemplate;
  readonly index: number;
}

export function LinkedRecordScreen(): ReactElement {
  const index = Number(useLocalSearchParams<EditorParams>().templateIndex);
  const scope = useRouteTableScope();
  const template = useRetainedItem(scope?.table.linkedRecordTemplates?.[index]);
  if (!scope || !template) return <MissingItemScreen itemName="Linked record" />;
  return <LinkedRecordEditor scope={scope} template={template} index={index} />;
}

function LinkedRecordEditor({ scope, template, index }: LinkedRecordEditorProps): ReactElement {
  const { editTable } = usePackEditor();
  const { offeredWhen, values } = template;
  const templates = scope.table.linkedRecordTemplates ?? [];
  const target = findTable(scope.pack, scope.profile.code, template.tableKey);
  const sourceFields = getOrderedFields(scope.table);
  const sourceKeys = sourceFields.map(({ key }) => key);

  function setTemplates(linkedRecordTemplates: LinkedRecordTemplate[], undoMessage?: string): void {
    editTable(scope, (table) => ({ ...table, linkedRecordTemplates }), undoMessage);
  }

  function changeTemplate(changes: Partial<LinkedRecordTemplate>, undoMessage?: string): void {
    setTemplates(replaceItem(templates, index, applyChanges(template, changes)), undoMessage);
  }

  return (
    <EditorFormPage
      title="Linked record"
      subtitle={target && `Each ${getRecordNoun(scope.table)} offers its ${getRecordNoun(target)}`}
      start={
        <>
          <SharingSwitch scope={scope} />
          <OptionalExpression
            switchTitle="Offer only sometimes"
            label="Offer when"
            isCondition
            fields={sourceFields}
            value={offeredWhen}
            error={checkCondition(offeredWhen ?? "", sourceKeys)}
            onChange={(expression, undoMessage) =>
              changeTemplate({ offeredWhen: expression }, undoMessage)
            }
          />
        </>
      }
      end={
        <>
          <View className="gap-2">
            <ListTitle title={`Filled in from the ${getRecordNoun(scope.table)}`} />
            {listTargetFields(template, target).map(({ key, label }) => (
              <OptionalExpression
                key={key}
                switchTitle={label}
                label={`${label} starts as`}
                fields={sourceFields}
                value={getTextValue(values, key)}
                error={checkExpression(getTextValue(values, key) ?? "", sourceKeys)}
                onChange={(expression, undoMessage) =>
                  changeTemplate(
                    { values: applyChanges(values, { [key]: expression }) },
                    undoMessage,
                  )
                }
              />
            ))}
          </View>
          <RemoveButton
            label="Remove linked record"
            onRemove={() => setTemplates(removeItem(templates, index), "Linked record removed")}
          />
        </>
      }
    />
  );
}

/** The fields that `template` can fill in, then any that it names but can no longer fill in. */
function listTargetFields(
  template: LinkedRecordTemplate,
  target: TableDef | undefined,
): { readonly key: string; readonly label: string }[] {
  const fields = (target ? getOrderedFields(target) : []).filter(
    (field) => isCalculableType(field.type) && !isCalculatedField(field),
  );
  const unknownKeys = Object.keys(template.values).filter(
    (key) => !fields.some((field) => field.key === key),
  );
  return [
    ...fields,
    ...unknownKeys.map((key) => ({ key, label: `${key} (no longer a field to fill in)` })),
  ];
}
