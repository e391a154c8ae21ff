import { TextField } from "@rockhead/ui/text-field";
import type { ReactElement } from "react";

interface AgsNameFieldProps {
  readonly label: string;
  readonly hint: string;
  readonly value: string | undefined;
  readonly error: string | undefined;
  readonly onChange: (name: string | undefined) => void;
}

export function AgsNameField({
  value = "",
  onChange,
  ...fieldProps
}: AgsNameFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      placeholder="Optional"
      value={value}
      onChangeText={(text) => onChange(text.trim() || undefined)}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
