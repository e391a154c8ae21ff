import type { ReactElement } from "react";

import type { Action } from "./button";
import { Icon } from "./icon";
import { Pressable } from "./pressable";

interface OverlayButtonProps extends Required<Action> {
  /** Makes the button a switch. */
  readonly isChecked?: boolean;
}

/** A round icon button that stays legible over a viewfinder or a photo, in both themes. */
export function OverlayButton({
  label,
  icon,
  onPress,
  isChecked,
}: OverlayButtonProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={`size-14 items-center justify-center rounded-full border border-paper/40 ${isChecked ? "bg-paper" : "bg-ink/70"}`}
    >
      <Icon glyph={icon} color={isChecked ? "ink" : "paper"} />
    </Pressable>
  );
}
