import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";

import { Icon, type IconGlyph } from "./icon";
import { Pressable } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";

const buttonStyle = tva({
  base: "flex-row items-center justify-center gap-2 px-4 py-1",
  variants: {
    variant: {
      primary: "bg-primary",
      soft: "bg-primary-soft",
      outline: "border border-border bg-card",
      critical: "bg-critical-soft",
      plain: "",
    },
    size: { regular: "min-h-14 rounded-2xl", compact: "min-h-12 rounded-full" },
  },
});

const CONTENT_COLORS = {
  primary: "primary-foreground",
  soft: "primary",
  outline: "primary",
  critical: "critical",
  plain: "primary",
} as const;

/** A labelled command, as notices, empty states and menus take it. */
export interface Action {
  readonly label: string;
  readonly icon?: IconGlyph;
  readonly onPress: () => void;
}

interface ButtonProps extends Action {
  readonly variant?: keyof typeof CONTENT_COLORS;
  readonly size?: "regular" | "compact";
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
  readonly className?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  size = "regular",
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      className={buttonStyle({ variant, size, class: className })}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon glyph={icon} size={20} color={color} />}
      <Text
        variant={size === "regular" ? "subheading" : "strong"}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
