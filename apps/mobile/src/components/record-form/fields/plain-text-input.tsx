import { TextField } from "@rockhead/ui/text-field";
import type { ReactElement } from "react";

import { useFieldSeverity, useForm, useFormSlice } from "../state/form-context";
import { getInputText } from "../state/form-inputs";
import type { FieldProps } from "./field-props";
import { useInputFocus } from "./use-input-focus";

const MULTILINE_FIELD_KEYS = ["remarks", "description"];

export function PlainTextInput({ field }: FieldProps): ReactElement {
  const form = useForm();
  const focusProps = useInputFocus(field.key);
  const severity = useFieldSeverity(field);
  const text = useFormSlice((state) => getInputText(state, field));
  const isReference = field.default?.kind === "nextRef";
  return (
    <TextField
      {...focusProps}
      label={field.label}
      unit={field.unit}
      severity={severity}
      multiline={MULTILINE_FIELD_KEYS.includes(field.key)}
      enterKeyHint="next"
      autoCapitalize={isReference ? "characters" : "sentences"}
      autoCorrect={!isReference}
      value={text}
      onChangeText={(nextText) => form.setText(field.key, nextText)}
    />
  );
}
