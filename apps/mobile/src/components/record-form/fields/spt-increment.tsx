import { SPT_INCREMENT_MM, SPT_SEATING_INCREMENT_COUNT } from "@rockhead/domain/spt";
import { NumberField } from "@rockhead/ui/number-field";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useForm, useFormSlice } from "../state/form-context";
import { getBlowsInputId, getIncrementTexts, getPenetrationInputId } from "../state/form-inputs";
import type { FieldProps } from "./field-props";
import { useInputFocus } from "./use-input-focus";

interface SptIncrementProps extends FieldProps {
  readonly index: number;
  readonly showsPenetration: boolean;
}

export function SptIncrement({ field, index, showsPenetration }: SptIncrementProps): ReactElement {
  const form = useForm();
  const blowsInputId = getBlowsInputId(field, index);
  const penetrationInputId = getPenetrationInputId(field, index);
  const blowsFocusProps = useInputFocus(blowsInputId);
  const penetrationFocusProps = useInputFocus(penetrationInputId);
  const text = useFormSlice((state) => getIncrementTexts(state, field)[index]);
  const label =
    index < SPT_SEATING_INCREMENT_COUNT
      ? `Seating ${index + 1}`
      : `Test ${index + 1 - SPT_SEATING_INCREMENT_COUNT}`;

  return (
    <View className="w-1/4 gap-1 px-1">
      <NumberField
        {...blowsFocusProps}
        label={label}
        inputMode="numeric"
        value={text?.blows ?? ""}
        onChangeText={(nextText) => form.setText(blowsInputId, nextText)}
      />
      {showsPenetration && (
        <NumberField
          {...penetrationFocusProps}
          label="for mm"
          aria-label={`${label} penetration in mm`}
          inputMode="numeric"
          isLarge={false}
          placeholder={text?.blows ? String(SPT_INCREMENT_MM) : undefined}
          value={text?.penetration ?? ""}
          onChangeText={(nextText) => form.setText(penetrationInputId, nextText)}
        />
      )}
    </View>
  );
}
