import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";

import { Icon, type IconGlyph } from "./icon";
import { Pressable } from "./pressable";
import type { ColorToken } from "./theme-color";

const iconButtonStyle = tva({
  base: "items-center justify-center rounded-2xl",
  variants: { variant: { plain: "size-12", soft: "size-14 bg-primary-soft" } },
});

interface IconButtonProps {
  /** The accessibility label. */
  readonly label: string;
  readonly icon: IconGlyph;
  readonly onPress: () => void;
  readonly variant?: "plain" | "soft";
  readonly color?: ColorToken;
  readonly isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = "plain",
  color = "primary",
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={iconButtonStyle({ variant })}
    >
      <Icon glyph={icon} color={color} />
    </Pressable>
  );
}
