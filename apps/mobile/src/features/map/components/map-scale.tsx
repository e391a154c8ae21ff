import type { MapLayout } from "@rockhead/domain/map";
import { Icon } from "@rockhead/ui/icon";
import { Text } from "@rockhead/ui/text";
import Navigation2 from "lucide-react-native/icons/navigation-2";
import type { ReactElement } from "react";
import { View } from "react-native";

import { formatDistance } from "../../../presentation/distances";

/** The north arrow and the scale bar. */
export function MapScale({ lengthM, width }: MapLayout["scaleBar"]): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`North is up. The scale bar is ${formatDistance(lengthM)} long.`}
      className="pointer-events-none absolute bottom-2 left-1 flex-row items-end gap-1.5 rounded-lg bg-card/80 p-1"
    >
      <View className="items-center">
        <Text variant="caption" color="foreground">
          N
        </Text>
        <Icon glyph={Navigation2} size={18} />
      </View>
      <View className="pb-0.5">
        <Text variant="caption" color="foreground">
          {formatDistance(lengthM)}
        </Text>
        <View className="h-2 border-x-2 border-b-2 border-foreground" style={{ width }} />
      </View>
    </View>
  );
}
