import { TextField, type TextFieldProps } from "@rockhead/ui/text-field";
import type { ReactElement } from "react";

export function EmailField(props: Omit<TextFieldProps, "label">): ReactElement {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
