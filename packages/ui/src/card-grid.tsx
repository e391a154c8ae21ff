import type { ReactElement } from "react";
import { FlatList, type FlatListProps, View } from "react-native";

import { usePaneCount } from "./pane-count";

const CELL_WIDTH_CLASSES = { 1: "w-full", 2: "w-1/2", 3: "w-1/3" };

interface CardGridProps<Item> {
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string;
  readonly renderCard: (item: Item) => ReactElement;
  readonly onEndReached?: () => void;
  readonly onViewableItemsChanged?: FlatListProps<Item>["onViewableItemsChanged"];
}

/** A virtualized list of cards with one column per pane. Its end clears a floating button. */
export function CardGrid<Item>({
  items,
  getKey,
  renderCard,
  onEndReached,
  onViewableItemsChanged,
}: CardGridProps<Item>): ReactElement {
  const columnCount = usePaneCount();
  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View className={`p-1 ${CELL_WIDTH_CLASSES[columnCount]}`}>{renderCard(item)}</View>
      )}
      onEndReached={onEndReached}
      onViewableItemsChanged={onViewableItemsChanged}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-3 pb-24"
    />
  );
}
