import {
  type MapLayout,
  type MapMarker,
  MARKER_RADIUS,
  PIN_LABEL_FONT_SIZE,
} from "@rockhead/domain/map";
import { type Box, estimateTextWidth } from "@rockhead/domain/strip-log";
import { useThemeColor } from "@rockhead/ui/theme-color";
import type { ReactElement } from "react";
import { Circle, Rect } from "react-native-svg";

import { CenteredText } from "./centered-text";
import { PinSymbol } from "./pin-symbol";

const CLUSTER_HEIGHT = 2 * MARKER_RADIUS + 4;
const CLUSTER_PADDING = 12;
const SELECTION_RADIUS = 20;

export function MarkerLayer({ layout }: { readonly layout: MapLayout }): ReactElement {
  const { markers, selectedMarker, pinLabels } = layout;
  const primaryColor = useThemeColor("primary");
  return (
    <>
      {markers
        .filter((marker) => marker !== selectedMarker)
        .map((marker) => (
          <Marker key={marker.pins[0].id} marker={marker} />
        ))}
      {selectedMarker && (
        <>
          <Circle
            cx={selectedMarker.x}
            cy={selectedMarker.y}
            r={SELECTION_RADIUS}
            fill={primaryColor}
            fillOpacity={0.25}
          />
          <Marker marker={selectedMarker} />
        </>
      )}
      {pinLabels.map(({ pinId, text, ...box }) =>
        pinId === selectedMarker?.pins[0].id ? (
          <TextBadge key={pinId} text={text} box={box} color="primary" />
        ) : (
          <CenteredText
            key={pinId}
            text={text}
            box={box}
            fontSize={PIN_LABEL_FONT_SIZE}
            color="foreground"
          />
        ),
      )}
    </>
  );
}

function Marker({ marker: { x, y, pins } }: { readonly marker: MapMarker }): ReactElement {
  if (pins.length === 1) return <PinSymbol status={pins[0].status} x={x} y={y} />;
  const text = String(pins.length);
  const width = Math.max(
    CLUSTER_HEIGHT,
    estimateTextWidth(text, PIN_LABEL_FONT_SIZE) + CLUSTER_PADDING,
  );
  const box = { x: x - width / 2, y: y - CLUSTER_HEIGHT / 2, width, height: CLUSTER_HEIGHT };
  return <TextBadge text={text} box={box} color="foreground" />;
}

interface TextBadgeProps {
  readonly text: string;
  readonly box: Box;
  readonly color: "primary" | "foreground";
}

function TextBadge({ text, box, color }: TextBadgeProps): ReactElement {
  const fillColor = useThemeColor(color);
  return (
    <>
      <Rect {...box} rx={box.height / 2} fill={fillColor} stroke={fillColor} strokeWidth={2} />
      <CenteredText text={text} box={box} fontSize={PIN_LABEL_FONT_SIZE} color="card" />
    </>
  );
}
