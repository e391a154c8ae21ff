import Diff from "lucide-react-native/icons/diff";
import { type ReactElement, useState } from "react";

import { IconButton } from "./icon-button";
import { TextField, type TextFieldProps } from "./text-field";

interface NumberFieldProps extends TextFieldProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Adds a button that changes the sign, because the iPhone's decimal pad has no minus key. */
  readonly isSigned?: boolean;
}

export function NumberField({
  isSigned,
  selectTextOnFocus = true,
  onChangeText,
  onBlur,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { label, value } = fieldProps;
  const [isTyping, setIsTyping] = useState(false);

  function changeText(text: string): void {
    setIsTyping(true);
    onChangeText(text);
  }

  const toggleSign = (): void => changeText(value.startsWith("-") ? value.slice(1) : `-${value}`);
  return (
    <TextField
      isLarge
      inputMode="decimal"
      // The selection is applied late, so during typing it would replace the first digit.
      selectTextOnFocus={selectTextOnFocus && value !== "" && !isTyping}
      onChangeText={changeText}
      onBlur={(event) => {
        setIsTyping(false);
        onBlur?.(event);
      }}
      trailing={
        isSigned && (
          <IconButton label={`Change the sign of ${label}`} icon={Diff} onPress={toggleSign} />
        )
      }
      {...fieldProps}
    />
  );
}
