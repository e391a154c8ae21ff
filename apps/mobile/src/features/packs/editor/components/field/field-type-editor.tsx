import type { FieldDef } from "@rockhead/api-client";
import { SIGNIFICANT_DECIMALS } from "@rockhead/domain/numbers";
import {
  buildPicklistChanges,
  canHaveDecimals,
  canHaveUnit,
  listPicklistOptions,
} from "@rockhead/domain/pack-edits";
import { ChoiceField } from "@rockhead/ui/choice-field";
import type { ReactElement } from "react";

import { FIELD_TYPE_OPTIONS } from "../../../field-presentation";
import type { FieldController } from "../../use-field-controller";
import { PackProblemNotice } from "../draft/pack-problem-notice";
import { OptionListEditor } from "./option-list-editor";
import { UnitField } from "./unit-field";

const DECIMALS_OPTIONS = [
  { value: "", label: "As typed" },
  ...Array.from({ length: SIGNIFICANT_DECIMALS + 1 }, (_, count) => ({
    value: `${count}`,
    label: `${count}`,
  })),
];

interface FieldTypeEditorProps {
  readonly field: FieldDef;
  readonly controller: FieldController;
}

/** The type of a field and the settings that depend on it. */
export function FieldTypeEditor({ field, controller }: FieldTypeEditorProps): ReactElement {
  const { errors, changeField, restorePublishedType } = controller;
  return (
    <>
      <ChoiceField
        label="Type"
        options={FIELD_TYPE_OPTIONS}
        value={field.type}
        onChange={controller.changeType}
      />
      {canHaveUnit(field.type) && <UnitField unit={field.unit} onChange={controller.changeUnit} />}
      <PackProblemNotice
        message={errors.type}
        actions={
          restorePublishedType && [{ label: "Change it back", onPress: restorePublishedType }]
        }
      />
      {canHaveDecimals(field.type) && (
        <ChoiceField
          label="Decimal places"
          options={DECIMALS_OPTIONS}
          value={String(field.decimals ?? "")}
          onChange={(value) => changeField({ decimals: value === "" ? undefined : Number(value) })}
        />
      )}
      {field.type === "picklist" && (
        <OptionListEditor
          title="Options"
          itemName="option"
          hasCodes
          items={listPicklistOptions(field)}
          onChange={(options, undoMessage) =>
            changeField(buildPicklistChanges(options), undoMessage)
          }
        />
      )}
      <PackProblemNotice message={errors.decimals ?? errors.picklist} />
    </>
  );
}
