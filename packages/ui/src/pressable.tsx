import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { Pressable as NativePressable, type PressableProps } from "react-native";

const pressableStyle = tva({ base: "active:opacity-60 disabled:opacity-40" });

/** The base of every control: a button role and visible pressed and disabled states. */
export function Pressable({ className, ...props }: PressableProps): ReactElement {
  return (
    <NativePressable role="button" className={pressableStyle({ class: className })} {...props} />
  );
}
