import type { Box, StripLogTarget, StripLogTile } from "@rockhead/domain/strip-log";
import { Pressable } from "@rockhead/ui/pressable";
import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { ShapeDrawing } from "./shape-drawing";

interface LogTileProps {
  readonly tile: StripLogTile;
  readonly width: number;
  readonly pressedBox: Box | undefined;
  readonly responderProps: ViewProps;
  readonly onPressTarget: (target: StripLogTarget) => void;
}

/** Touches go to `responderProps`. The buttons serve only screen readers and keyboards. */
export function LogTile({
  tile,
  width,
  pressedBox,
  responderProps,
  onPressTarget,
}: LogTileProps): ReactElement {
  const toStyle = ({ x, y, ...size }: Box): ViewStyle => ({ left: x, top: y - tile.y, ...size });
  return (
    <View testID="strip-log-tile" className="overflow-hidden bg-card" {...responderProps}>
      <View aria-hidden className="pointer-events-none">
        <ShapeDrawing
          shapes={tile.shapes}
          viewBox={{ x: 0, y: tile.y, width, height: tile.height }}
        />
        {pressedBox && (
          <View className="absolute rounded-md bg-primary/30" style={toStyle(pressedBox)} />
        )}
      </View>
      {tile.targets.map((target, index) => (
        <Pressable
          key={index}
          aria-label={target.label}
          onPress={() => onPressTarget(target)}
          onAccessibilityTap={() => onPressTarget(target)}
          className="pointer-events-none absolute min-h-12 min-w-12"
          style={toStyle(target.box)}
        />
      ))}
    </View>
  );
}
