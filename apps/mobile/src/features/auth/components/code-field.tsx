import { TextField, type TextFieldProps } from "@rockhead/ui/text-field";
import type { ReactElement } from "react";

export function CodeField(props: Omit<TextFieldProps, "label">): ReactElement {
  return (
    <TextField
      label="Code from the e-mail"
      placeholder="XXXX-XXXX-XXXX"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      submitBehavior="submit"
      enterKeyHint="next"
      {...props}
    />
  );
}
