import type { LogRecord } from "@rockhead/api-client";
import {
  getDepthY,
  layOutStripLog,
  type LogSource,
  splitIntoTiles,
  type StripLogTarget,
  type StripLogTile,
} from "@rockhead/domain/strip-log";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { FlatList, type LayoutRectangle, View } from "react-native";

import { LogTile } from "./log-tile";
import { useNearestTargetPress } from "./use-nearest-target-press";

const HEADING_TILE_INDEX = 0;
/** Keeps a draft in the part of the viewport that the keyboard does not cover. */
const DRAFT_VIEWPORT_FRACTION = 0.25;

interface StripLogProps {
  readonly source: LogSource;
  /** An unsaved record, which is drawn with a dashed outline and scrolled into view. */
  readonly draft?: LogRecord;
  readonly onPressTarget: (target: StripLogTarget) => void;
}

/** A location's records on one depth scale. It fills its parent, whose colour must be `card`. */
export function StripLog(props: StripLogProps): ReactElement {
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);
  return (
    <View
      role="group"
      aria-label="Strip log"
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can measure 0 by 0, which would reset the scroll position.
        if (layout.width > 0) setViewport(layout);
      }}
    >
      {viewport && <TileList {...props} viewport={viewport} />}
    </View>
  );
}

function TileList({
  source,
  draft,
  onPressTarget,
  viewport: { width, height: viewportHeight },
}: StripLogProps & { readonly viewport: LayoutRectangle }): ReactElement {
  const listRef = useRef<FlatList<StripLogTile>>(null);
  const layout = layOutStripLog({ ...source, draft, width, viewportHeight });
  const { pressedTarget, getResponderProps } = useNearestTargetPress(layout.targets, onPressTarget);
  const tiles = splitIntoTiles(layout);
  const draftY = typeof draft?.top === "number" ? getDepthY(layout.scale, draft.top) : null;

  useEffect(() => {
    if (draftY === null) return;
    const offset = Math.max(0, draftY - viewportHeight * DRAFT_VIEWPORT_FRACTION);
    listRef.current?.scrollToOffset({ offset });
  }, [draftY, viewportHeight]);

  return (
    <FlatList
      ref={listRef}
      data={tiles}
      keyExtractor={(tile) => String(tile.y)}
      getItemLayout={(_, index) => ({
        index,
        offset: tiles[index]?.y ?? 0,
        length: tiles[index]?.height ?? 0,
      })}
      initialNumToRender={3}
      windowSize={5}
      stickyHeaderIndices={[HEADING_TILE_INDEX]}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: tile, index }) => (
        <LogTile
          tile={tile}
          width={width}
          pressedBox={pressedTarget?.box}
          responderProps={index === HEADING_TILE_INDEX ? {} : getResponderProps(tile.y)}
          onPressTarget={onPressTarget}
        />
      )}
    />
  );
}
