import type { Conflict } from "@rockhead/api-client";
import type { ConflictSideName } from "@rockhead/client-core/storage";
import { Text } from "@rockhead/ui/text";
import { useThemeColor } from "@rockhead/ui/theme-color";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";

import { layOutPlan, type PlanLayout } from "../position-plan-layout";
import { describeSeparation, SIDE_LETTERS, SIDE_NAMES } from "../position-presentation";

const MARKER_RADIUS = 13;

interface PositionPlanProps {
  readonly conflict: Conflict;
  readonly selectedSide: ConflictSideName | null;
}

interface PlanDrawingProps extends Pick<PositionPlanProps, "selectedSide"> {
  readonly layout: PlanLayout;
  readonly width: number;
  readonly height: number;
}

/** Both positions to scale, each inside its accuracy circle. Nothing is drawn if one is blank. */
export function PositionPlan({ conflict, selectedSide }: PositionPlanProps): ReactElement | null {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const separation = describeSeparation(conflict);
  const layout = layOutPlan(conflict, size);
  if (separation === null) return null;

  return (
    <View className="shrink grow basis-80 overflow-hidden rounded-2xl bg-card">
      <View
        role="img"
        aria-label={`Plan of positions A and B, ${separation}`}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        className="h-64 md:h-96"
      >
        {layout && (
          <PlanDrawing
            layout={layout}
            width={size.width}
            height={size.height}
            selectedSide={selectedSide}
          />
        )}
      </View>
      <View className="border-t border-border px-4 py-3">
        <Text variant="heading">{separation}</Text>
        {layout && (
          <Text variant="secondary">{`${layout.gridStep.label} squares, north up. Rings show accuracy.`}</Text>
        )}
      </View>
    </View>
  );
}

function PlanDrawing({ layout, width, height, selectedSide }: PlanDrawingProps): ReactElement {
  const gridColor = useThemeColor("border");
  const selectedColor = useThemeColor("primary");
  const unselectedColor = useThemeColor("muted-foreground");
  const letterColor = useThemeColor("primary-foreground");
  const { winner, loser, gridStep } = layout;
  const markers = SIDE_NAMES.map((sideName) => ({
    ...layout[sideName],
    letter: SIDE_LETTERS[sideName],
    color: sideName === selectedSide ? selectedColor : unselectedColor,
  }));
  // The selected marker is drawn last, since two close positions overlap.
  const orderedMarkers = selectedSide === "winner" ? [...markers].reverse() : markers;

  return (
    <Svg width={width} height={height}>
      <Path d={buildGridPath(width, height, gridStep.length)} stroke={gridColor} />
      {orderedMarkers.map(({ x, y, radius, letter, color }) => (
        <Circle
          key={letter}
          cx={x}
          cy={y}
          r={radius}
          fill={color}
          fillOpacity={0.12}
          stroke={color}
        />
      ))}
      <Line
        x1={winner.x}
        y1={winner.y}
        x2={loser.x}
        y2={loser.y}
        stroke={unselectedColor}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
      {orderedMarkers.map(({ x, y, letter, color }) => (
        <G key={letter}>
          <Circle
            cx={x}
            cy={y}
            r={MARKER_RADIUS}
            fill={color}
            stroke={letterColor}
            strokeWidth={2}
          />
          <SvgText
            x={x}
            y={y + 5}
            fill={letterColor}
            fontFamily="Montserrat_700Bold"
            fontSize={14}
            textAnchor="middle"
          >
            {letter}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
}

function buildGridPath(width: number, height: number, step: number): string {
  const listOffsets = (length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / step) },
      (_, index) => ((length / 2) % step) + index * step,
    );
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join("");
}
