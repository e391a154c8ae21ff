import {
  HATCH_STROKE_COLOR,
  HATCH_STROKE_WIDTH,
  HATCH_TILE_SIZE,
  type Material,
} from "@rockhead/domain/geology";
import type { ReactElement } from "react";
import { Defs, Path, Pattern, Rect } from "react-native-svg";

interface HatchPatternsProps {
  /** From `useId`. Pattern ids must differ between the drawings that are mounted at once. */
  readonly drawingId: string;
  readonly materials: readonly Material[];
}

/** Defines the fills that `getHatchFill` refers to. Render it inside the same `Svg`. */
export function HatchPatterns({ drawingId, materials }: HatchPatternsProps): ReactElement {
  const uniqueMaterials = [
    ...new Map(materials.map((material) => [material.key, material])).values(),
  ];
  return (
    <Defs>
      {uniqueMaterials.map(({ key, fillColor, hatchPath }) => (
        <Pattern
          key={key}
          id={drawingId + key}
          patternUnits="userSpaceOnUse"
          width={HATCH_TILE_SIZE}
          height={HATCH_TILE_SIZE}
        >
          <Rect width={HATCH_TILE_SIZE} height={HATCH_TILE_SIZE} fill={fillColor} />
          <Path
            d={hatchPath}
            fill="none"
            stroke={HATCH_STROKE_COLOR}
            strokeWidth={HATCH_STROKE_WIDTH}
          />
        </Pattern>
      ))}
    </Defs>
  );
}

export function getHatchFill(drawingId: string, material: Material): string {
  return `url(#${drawingId}${material.key})`;
}
