import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";

import { Icon, type IconGlyph } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

const chipStyle = tva({
  base: "min-h-12 max-w-full min-w-12 flex-row items-center justify-center gap-1.5 rounded-3xl border px-4 py-1",
  variants: {
    isSelected: { true: "border-primary bg-primary", false: "border-border bg-card dark:bg-muted" },
  },
});

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly role?: "button" | "radio" | "checkbox" | "tab";
  readonly isSelected?: boolean;
  /** Shown after the label when above zero. */
  readonly count?: number;
  readonly trailingIcon?: IconGlyph;
}

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  count = 0,
  trailingIcon,
}: ChipProps): ReactElement {
  const color = isSelected ? "primary-foreground" : "foreground";
  return (
    <Pressable
      role={role}
      aria-checked={role === "radio" || role === "checkbox" ? isSelected : undefined}
      aria-selected={role === "tab" ? isSelected : undefined}
      onPress={() => onPress()}
      className={chipStyle({ isSelected })}
    >
      <Text variant="strong" color={color} className="shrink">
        {label}
      </Text>
      {count > 0 && (
        <Text variant="secondary" color={isSelected ? color : undefined}>
          {count}
        </Text>
      )}
      {trailingIcon && <Icon glyph={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}
