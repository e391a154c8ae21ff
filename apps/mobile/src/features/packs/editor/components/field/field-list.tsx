import type { FieldDef } from "@rockhead/api-client";
import { addField, swapFields } from "@rockhead/domain/pack-edits";
import { listPublishedFields, type TableScope } from "@rockhead/domain/packs";
import { getOrderedFields, isCalculatedField } from "@rockhead/domain/tables";
import type { BadgeProps } from "@rockhead/ui/badge";
import { Sheet } from "@rockhead/ui/sheet";
import Sigma from "lucide-react-native/icons/sigma";
import { type ReactElement, useState } from "react";

import { describeField } from "../../../field-presentation";
import { hasProblem } from "../../../pack-presentation";
import { toTableParams, useOpenEditorRoute, usePackEditor } from "../../editor-context";
import { PROBLEM_BADGE } from "../badges";
import { OrderedList } from "../ordered-list";
import { NewFieldForm } from "./new-field-form";

export function FieldList({ scope }: { readonly scope: TableScope }): ReactElement {
  const { problems, editTable } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  const [isAdding, setIsAdding] = useState(false);
  const fields = getOrderedFields(scope.table);
  const tableParams = toTableParams(scope);

  function appendField(field: FieldDef): void {
    setIsAdding(false);
    editTable(scope, (table) => addField(table, field));
    openRoute("field", { ...tableParams, fieldKey: field.key });
  }

  function swapRows(firstIndex: number, secondIndex: number): void {
    const [first, second] = [fields[firstIndex], fields[secondIndex]];
    if (first && second) editTable(scope, (table) => swapFields(table, first.key, second.key));
  }

  return (
    <>
      <OrderedList
        itemsName="fields"
        items={fields.map((field) => {
          const params = { ...tableParams, fieldKey: field.key };
          return {
            key: field.key,
            title: field.label.trim() || "No label",
            subtitle: describeField(field),
            badge: hasProblem(problems, params) ? PROBLEM_BADGE : getFieldBadge(field, scope),
            onPress: () => openRoute("field", params),
          };
        })}
        addAction={{ label: "Add field", onPress: () => setIsAdding(true) }}
        onSwap={swapRows}
      />
      {isAdding && (
        <Sheet title={`New field in ${scope.table.label}`} onClose={() => setIsAdding(false)}>
          <NewFieldForm scope={scope} onSubmit={appendField} />
        </Sheet>
      )}
    </>
  );
}

function getFieldBadge(field: FieldDef, scope: TableScope): BadgeProps | undefined {
  const isNew =
    scope.publishedVersions.length > 0 && listPublishedFields(field.key, scope).length === 0;
  if (isNew) return { label: "New", tone: "success" };
  if (isCalculatedField(field)) return { label: "Calculated", tone: "info", icon: Sigma };
  return field.required ? { label: "Required" } : undefined;
}
