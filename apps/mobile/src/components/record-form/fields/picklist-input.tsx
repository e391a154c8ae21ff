import { getSuggestedLegendCode } from "@rockhead/domain/records";
import { FIELD_KEYS, getPicklistLabel, getTextValue } from "@rockhead/domain/tables";
import { IconButton } from "@rockhead/ui/icon-button";
import { type Option, OptionSheet } from "@rockhead/ui/option-sheet";
import { SelectField } from "@rockhead/ui/select-field";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { listRecentCodes } from "../form-presentation";
import { useForm, useFormSlice } from "../state/form-context";
import type { FormState } from "../state/form-store";
import type { FieldProps } from "./field-props";
import { OptionChips } from "./option-chips";

const MAX_CHIP_COUNT = 8;

export function PicklistInput({ field }: FieldProps): ReactElement {
  const form = useForm();
  const code = useFormSlice(({ evaluation }) => getTextValue(evaluation.values, field.key));
  // An imported record can hold a code that the picklist lacks.
  const [initialCodes] = useState(code === undefined ? [] : [code]);
  const [sheetOptions, setSheetOptions] = useState<Option[] | null>(null);
  const { picklist = [] } = field;
  const codes = [...new Set([...picklist, ...initialCodes])];

  function openSheet(): void {
    form.clearFocus();
    setSheetOptions(listSheetOptions(form.state.getState(), field, codes));
  }

  if (picklist.length <= MAX_CHIP_COUNT) {
    const options = codes.map((value) => ({ value, label: getPicklistLabel(field, value) }));
    return <OptionChips field={field} options={options} />;
  }
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <SelectField
          label={field.label}
          valueText={code && getPicklistLabel(field, code)}
          onPress={openSheet}
        />
      </View>
      {code !== undefined && !field.required && (
        <IconButton
          variant="soft"
          label={`Clear ${field.label}`}
          icon={X}
          onPress={() => form.setValues({ [field.key]: "" })}
        />
      )}
      {sheetOptions && (
        <OptionSheet
          title={field.label}
          options={sheetOptions}
          selectedValue={code ?? null}
          onSelect={(value) => form.chooseValue(field, value)}
          onClose={() => setSheetOptions(null)}
        />
      )}
    </View>
  );
}

/** The suggested legend, then recently used codes, then the rest of `codes`. */
function listSheetOptions(
  { source, evaluation }: FormState,
  field: FieldProps["field"],
  codes: readonly string[],
): Option[] {
  const suggestedCode =
    field.key === FIELD_KEYS.strata.legendCode &&
    getSuggestedLegendCode(source.table, evaluation.values);
  const descriptions = new Map(suggestedCode ? [[suggestedCode, "Matches the description"]] : []);
  for (const code of listRecentCodes(field, source.recentRecords)) {
    if (code !== suggestedCode) descriptions.set(code, "Used recently");
  }
  return [...new Set([...descriptions.keys(), ...codes])].map((value) => ({
    value,
    label: getPicklistLabel(field, value),
    description: descriptions.get(value),
  }));
}
