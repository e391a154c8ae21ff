import type { PackDefinition } from "@rockhead/api-client";
import type { LocationOutline } from "@rockhead/client-core/locations";
import type { GpsFix } from "@rockhead/domain/coordinates";
import { Chip } from "@rockhead/ui/chip";
import { ListCell } from "@rockhead/ui/list-group";
import { type ReactElement, useMemo, useState } from "react";
import { FlatList, View } from "react-native";

import { getActivityName } from "../../../presentation/locations";
import { describeRelativePosition, sortByDistance } from "../map-presentation";
import { LocationRow } from "./location-row";

interface MapListProps {
  readonly locations: readonly LocationOutline[];
  readonly pack: PackDefinition;
  readonly fix: GpsFix | null;
  readonly selectedId: string | null;
  readonly onSelect: (locationId: string) => void;
}

export function MapList({
  locations,
  pack,
  fix,
  selectedId,
  onSelect,
}: MapListProps): ReactElement {
  // The origin is fixed when the order is chosen, so that rows do not move under a finger.
  const [sortOrigin, setSortOrigin] = useState<GpsFix | null>(null);
  const rows = useMemo(
    () => (sortOrigin ? sortByDistance(locations, sortOrigin) : locations),
    [locations, sortOrigin],
  );
  const canSort = (fix ?? sortOrigin) !== null && locations.some(({ lat }) => lat !== null);

  return (
    <FlatList
      data={rows}
      keyExtractor={({ id }) => id}
      windowSize={5}
      contentContainerClassName="px-4 pt-2 pb-safe-offset-4 md:pt-0"
      ListHeaderComponent={
        canSort ? (
          <View role="radiogroup" aria-label="Order" className="flex-row flex-wrap gap-2 pb-2">
            <Chip
              role="radio"
              label="By ID"
              isSelected={!sortOrigin}
              onPress={() => setSortOrigin(null)}
            />
            <Chip
              role="radio"
              label="Nearest first"
              isSelected={sortOrigin !== null}
              onPress={() => setSortOrigin(fix)}
            />
          </View>
        ) : null
      }
      renderItem={({ item, index }) => (
        <ListCell index={index} rowCount={rows.length}>
          <LocationRow
            location={item}
            activityName={getActivityName(pack, item.activityCode)}
            positionText={describeRelativePosition(item, fix)}
            isSelected={item.id === selectedId}
            onSelect={onSelect}
          />
        </ListCell>
      )}
    />
  );
}
