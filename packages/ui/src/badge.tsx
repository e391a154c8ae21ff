import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";
import { type Tone, TONES } from "./tone";

export interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: IconGlyph;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass}`}>
      {icon && <Icon glyph={icon} size={15} color={color} />}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
