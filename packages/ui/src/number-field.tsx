import Diff from "lucide-react-native/icons/diff";
import type { ReactElement } from "react";

import { IconButton } from "./icon-button";
import { TextField, type TextFieldProps } from "./text-field";

interface NumberFieldProps extends TextFieldProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Adds a button that changes the sign, because the iPhone's decimal pad has no minus key. */
  readonly isSigned?: boolean;
}

export function NumberField({ isSigned, ...fieldProps }: NumberFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  const toggleSign = (): void => onChangeText(value.startsWith("-") ? value.slice(1) : `-${value}`);
  return (
    <TextField
      isLarge
      inputMode="decimal"
      selectTextOnFocus
      trailing={
        isSigned && (
          <IconButton label={`Change the sign of ${label}`} icon={Diff} onPress={toggleSign} />
        )
      }
      {...fieldProps}
    />
  );
}
