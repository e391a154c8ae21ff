import type { LocationOutline } from "@rockhead/client-core/locations";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { joinDetails } from "../../../presentation/details";
import { LOCATION_STATUS_BADGES } from "../../../presentation/locations";
import { PinSymbol } from "./pin-symbol";

const SYMBOL_SIZE = 28;

interface LocationRowProps {
  readonly location: LocationOutline;
  readonly activityName: string;
  readonly positionText: string | undefined;
  readonly isSelected: boolean;
  readonly onSelect: (locationId: string) => void;
}

/** The symbol beside the status also serves as the map's legend. */
export function LocationRow({
  location,
  activityName,
  positionText,
  isSelected,
  onSelect,
}: LocationRowProps): ReactElement {
  return (
    <Pressable
      onPress={() => onSelect(location.id)}
      className={`min-h-16 flex-row items-center gap-3 px-3 py-2 ${isSelected ? "bg-primary-soft" : ""}`}
    >
      <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} aria-hidden>
        <PinSymbol status={location.status} x={SYMBOL_SIZE / 2} y={SYMBOL_SIZE / 2} />
      </Svg>
      <View className="flex-1 pr-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="subheading" className="max-w-full">
            {location.locId}
          </Text>
          {positionText ? <Text variant="label">{positionText}</Text> : null}
        </View>
        <Text variant="secondary">
          {joinDetails(activityName, LOCATION_STATUS_BADGES[location.status].label)}
        </Text>
      </View>
    </Pressable>
  );
}
