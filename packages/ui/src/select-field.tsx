import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconGlyph } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

interface SelectFieldProps {
  readonly label: string;
  readonly valueText: string | undefined;
  readonly placeholder?: string;
  readonly icon?: IconGlyph;
  readonly onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder = "Choose",
  icon = ChevronDown,
  onPress,
}: SelectFieldProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      <Pressable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        className="min-h-14 flex-row items-center gap-2 rounded-xl border border-input-border bg-card px-3.5 py-1"
      >
        <Text color={valueText ? "foreground" : "muted-foreground"} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        <Icon glyph={icon} size={20} color="muted-foreground" />
      </Pressable>
    </View>
  );
}
