import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

interface OverlayLabelProps {
  readonly label: string;
  readonly icon?: IconGlyph;
}

/** Short text that stays legible over a viewfinder or a photo, in both themes. */
export function OverlayLabel({ label, icon }: OverlayLabelProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-ink/80 px-3 py-1.5">
      {icon && <Icon glyph={icon} size={16} color="paper" />}
      <Text variant="label" color="paper" className="shrink">
        {label}
      </Text>
    </View>
  );
}
