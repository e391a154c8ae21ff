import { getFieldUnit, isIncompleteNumber } from "@rockhead/domain/records";
import { isDepthField } from "@rockhead/domain/tables";
import { NumberField } from "@rockhead/ui/number-field";
import type { ReactElement } from "react";

import { useFieldSeverity, useForm, useFormSlice } from "../state/form-context";
import { getInputText } from "../state/form-inputs";
import type { FieldProps } from "./field-props";
import { useInputFocus } from "./use-input-focus";

const PLAIN_NUMBER_PATTERN = /^-?[\d.,]*$/;

/** Sets no `enterKeyHint`: with one, React Native adds its own bar above the iOS number pad. */
export function NumericInput({ field }: FieldProps): ReactElement {
  const form = useForm();
  const focusProps = useInputFocus(field.key);
  const severity = useFieldSeverity(field);
  const { text, unit, isSigned, hasLetters } = useFormSlice((state) => ({
    text: getInputText(state, field),
    unit: getFieldUnit(field, state.source.depthUnit),
    isSigned: state.activeInputId === field.key && !isDepthField(state.source.table, field.key),
    hasLetters: state.letterInputId === field.key,
  }));
  const numberMode = field.type === "int" ? "numeric" : "decimal";
  return (
    <NumberField
      {...focusProps}
      label={field.label}
      unit={unit}
      severity={severity}
      isSigned={isSigned && PLAIN_NUMBER_PATTERN.test(text)}
      inputMode={hasLetters ? "text" : numberMode}
      autoCorrect={false}
      selectTextOnFocus={!isIncompleteNumber(text)}
      value={text}
      onChangeText={(nextText) => form.setText(field.key, nextText)}
    />
  );
}
