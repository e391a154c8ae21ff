import { tva } from "@gluestack-ui/utils/nativewind-utils";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { Text } from "./text";

const frameStyle = tva({
  base: "min-h-14 flex-row items-center rounded-xl bg-card",
  variants: {
    // The padding makes up for the thinner border, so that the text does not move on focus.
    state: {
      idle: "border border-input-border p-px",
      focused: "border-2 border-primary",
      warning: "border-2 border-warning-border",
      critical: "border-2 border-critical",
      readOnly: "bg-muted p-0.5",
    },
  },
});

// Sizes carry no line height, which would push a single line off centre on iOS.
const inputStyle = tva({
  base: "min-h-13 min-w-0 flex-1 px-3 font-body text-[17px] text-foreground outline-0",
  variants: {
    isLarge: { true: "font-body-semibold text-[24px]" },
    isMultiline: { true: "min-h-24 py-2.5" },
  },
});

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  readonly isLabelHidden?: boolean;
  readonly unit?: string;
  readonly hint?: string;
  /** Shown under the field, with a red border. */
  readonly error?: string;
  /** Colours the border when the message is shown elsewhere. */
  readonly severity?: "warning" | "critical";
  readonly isLarge?: boolean;
  readonly trailing?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  unit,
  hint,
  error,
  severity,
  isLarge,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const editableState = isFocused ? "focused" : "idle";
  const validState = inputProps.readOnly ? "readOnly" : editableState;
  return (
    <View className={`gap-1 ${className ?? ""}`}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View className={frameStyle({ state: error ? "critical" : (severity ?? validState) })}>
        <TextInput
          aria-label={label}
          placeholderTextColorClassName="accent-muted-foreground"
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          disableFullscreenUI
          className={inputStyle({ isLarge, isMultiline: inputProps.multiline })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? (
          <Text variant="secondary" className="pr-3">
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="label" color="critical">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
