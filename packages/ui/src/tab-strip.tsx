import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { Chip } from "./chip";

/** How much of the preceding tab stays visible beside the selected one. */
const LEADING_MARGIN = 120;

export interface TabItem {
  readonly key: string;
  readonly label: string;
  readonly count?: number;
}

interface TabStripProps {
  readonly tabs: readonly TabItem[];
  readonly selectedKey: string;
  readonly onSelect: (key: string) => void;
  readonly contentClassName?: string;
}

export function TabStrip({
  tabs,
  selectedKey,
  onSelect,
  contentClassName,
}: TabStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = tabOffsets[selectedKey] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName={contentClassName}
    >
      <View role="tablist" className="flex-row gap-2">
        {tabs.map(({ key, label, count }) => (
          <View
            key={key}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [key]: layout.x }))
            }
          >
            <Chip
              role="tab"
              label={label}
              count={count}
              isSelected={key === selectedKey}
              onPress={() => onSelect(key)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
