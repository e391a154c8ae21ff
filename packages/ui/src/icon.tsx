import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { type ColorToken, useThemeColor } from "./theme-color";

export type IconGlyph = LucideIcon;

interface IconProps {
  readonly glyph: IconGlyph;
  readonly size?: number;
  readonly color?: ColorToken;
}

export function Icon({ glyph: Glyph, size = 24, color = "foreground" }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useThemeColor(color)} />
    </View>
  );
}
