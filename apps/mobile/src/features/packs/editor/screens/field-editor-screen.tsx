import type { FieldDef } from "@rockhead/api-client";
import { removeField } from "@rockhead/domain/pack-edits";
import { isCalculableType, type TableScope } from "@rockhead/domain/packs";
import { findField, getOrderedFields, isCalculatedField } from "@rockhead/domain/tables";
import { CheckableRow } from "@rockhead/ui/checkable-row";
import { ListGroup } from "@rockhead/ui/list-group";
import { TextField } from "@rockhead/ui/text-field";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingItemScreen } from "../../../../components/missing-item-screen";
import { joinDetails } from "../../../../presentation/details";
import { AgsNameField } from "../components/ags-name-field";
import { EditorFormPage } from "../components/editor-page";
import { DefaultEditor } from "../components/field/default-editor";
import { FieldTypeEditor } from "../components/field/field-type-editor";
import { OptionalExpression } from "../components/optional-expression";
import { RemoveButton } from "../components/remove-button";
import { SharingSwitch } from "../components/sharing-switch";
import {
  type EditorParams,
  toTableParams,
  usePackEditor,
  useRetainedItem,
  useRouteTableScope,
} from "../editor-context";
import { type FieldController, useFieldController } from "../use-field-controller";

interface FieldEditorProps {
  readonly scope: TableScope;
  readonly field: FieldDef;
}

export function FieldEditorScreen(): ReactElement {
  const { fieldKey = "" } = useLocalSearchParams<EditorParams>();
  const scope = useRouteTableScope();
  const field = useRetainedItem(scope && findField(scope.table, fieldKey));
  if (!scope || !field) return <MissingItemScreen itemName="Field" />;
  return <FieldEditor scope={scope} field={field} />;
}

function FieldEditor({ scope, field }: FieldEditorProps): ReactElement {
  const { editTable } = usePackEditor();
  const controller = useFieldController(scope, field);
  const { errors, changeField } = controller;

  return (
    <EditorFormPage
      title={field.label.trim() || "Field"}
      subtitle={joinDetails(scope.table.label, scope.profile.name)}
      preview={toTableParams(scope)}
      start={
        <>
          <SharingSwitch scope={scope} />
          <TextField
            label="Label"
            hint={`Name in formulas: ${field.key}`}
            value={field.label}
            error={errors.label ?? errors.key}
            onChangeText={(label) => changeField({ label })}
          />
          <FieldTypeEditor field={field} controller={controller} />
        </>
      }
      end={
        <>
          <EntrySettings scope={scope} field={field} controller={controller} />
          <AgsNameField
            label="AGS heading"
            hint="Its column in an AGS file, such as SAMP_TOP."
            value={field.agsHeading}
            error={errors.agsHeading}
            onChange={(agsHeading) => changeField({ agsHeading })}
          />
          <RemoveButton
            label="Remove field"
            onRemove={() =>
              editTable(scope, (table) => removeField(table, field.key), `${field.label} removed`)
            }
          />
        </>
      }
    />
  );
}

/** How the field gets its value, and when it is on the form. */
function EntrySettings({
  scope,
  field,
  controller: { errors, changeField },
}: FieldEditorProps & { readonly controller: FieldController }): ReactElement {
  const otherFields = getOrderedFields(scope.table).filter(({ key }) => key !== field.key);
  return (
    <>
      {(isCalculableType(field.type) || field.formula !== undefined) && (
        <OptionalExpression
          switchTitle="Calculated"
          label="Formula"
          hint="Worked out for the crew, as in base - top."
          fields={otherFields}
          value={field.formula}
          error={errors.formula}
          onChange={(formula, undoMessage) => changeField({ formula }, undoMessage)}
        />
      )}
      {(!isCalculatedField(field) || errors.default !== undefined) && (
        <>
          <ListGroup>
            <CheckableRow
              role="switch"
              title="Required"
              isChecked={field.required}
              onChange={(required) => changeField({ required })}
            />
          </ListGroup>
          <DefaultEditor
            field={field}
            error={errors.default}
            onChange={(fieldDefault) => changeField({ default: fieldDefault })}
          />
        </>
      )}
      <OptionalExpression
        switchTitle="Show only sometimes"
        label="Show when"
        hint="On the form while this is true, as in top > 5."
        isCondition
        fields={otherFields}
        value={field.visibleWhen}
        error={errors.visibleWhen}
        onChange={(visibleWhen, undoMessage) => changeField({ visibleWhen }, undoMessage)}
      />
    </>
  );
}
