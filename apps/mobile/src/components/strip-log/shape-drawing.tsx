import { HATCH_STROKE_COLOR } from "@rockhead/domain/geology";
import type { Box, ColorRole, Shape } from "@rockhead/domain/strip-log";
import { BODY_FONT_FAMILIES } from "@rockhead/ui/fonts";
import { useThemeColor } from "@rockhead/ui/theme-color";
import isEqual from "fast-deep-equal";
import { memo, type ReactElement, useId } from "react";
import Svg, { Path, Rect, Text } from "react-native-svg";

import { getHatchFill, HatchPatterns } from "../geology/hatch-patterns";

type Palette = Readonly<Record<ColorRole, string>>;

const DASH_PATTERN = "5 3";

interface ShapeDrawingProps {
  readonly shapes: readonly Shape[];
  readonly viewBox: Box;
}

interface ShapeElementProps {
  readonly shape: Shape;
  readonly palette: Palette;
  readonly drawingId: string;
}

/** Each layout creates new shape objects, of which a keystroke changes only a few. */
const MemoizedShapeElement = memo(ShapeElement, isEqual);

export function ShapeDrawing({ shapes, viewBox }: ShapeDrawingProps): ReactElement {
  const { x, y, width, height } = viewBox;
  const drawingId = useId();
  const palette = usePalette();
  return (
    <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
      <HatchPatterns
        drawingId={drawingId}
        materials={shapes.flatMap((shape) => (shape.kind === "hatch" ? shape.material : []))}
      />
      {shapes.map((shape, index) => (
        <MemoizedShapeElement key={index} shape={shape} palette={palette} drawingId={drawingId} />
      ))}
    </Svg>
  );
}

function ShapeElement({ shape, palette, drawingId }: ShapeElementProps): ReactElement {
  switch (shape.kind) {
    case "hatch":
      return (
        <Rect
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          fill={getHatchFill(drawingId, shape.material)}
          fillOpacity={shape.opacity}
        />
      );
    case "path":
      return (
        <Path
          d={shape.path}
          fill={shape.fill ? palette[shape.fill] : "none"}
          stroke={shape.stroke && palette[shape.stroke]}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.isDashed ? DASH_PATTERN : undefined}
          opacity={shape.opacity}
        />
      );
    case "text":
      return (
        <Text
          x={shape.x}
          y={shape.y}
          fill={palette[shape.color]}
          fontFamily={BODY_FONT_FAMILIES[shape.isBold ? "semibold" : "regular"]}
          fontSize={shape.fontSize}
          textAnchor={shape.anchor}
        >
          {shape.text}
        </Text>
      );
  }
}

function usePalette(): Palette {
  return {
    ink: useThemeColor("foreground"),
    muted: useThemeColor("muted-foreground"),
    grid: useThemeColor("border"),
    paper: useThemeColor("card"),
    accent: useThemeColor("primary"),
    warning: useThemeColor("warning"),
    critical: useThemeColor("critical"),
    hatch: HATCH_STROKE_COLOR,
  };
}
