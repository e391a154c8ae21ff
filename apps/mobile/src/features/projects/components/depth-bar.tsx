import type { LocationSummary } from "@rockhead/client-core/storage";
import { resolveMaterial } from "@rockhead/domain/geology";
import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { getHatchFill, HatchPatterns } from "../../../components/geology/hatch-patterns";

/** A hole on its side: ground level at the left and its final or planned depth at the right. */
export function DepthBar({ summary }: { readonly summary: LocationSummary }): ReactElement {
  const { location, loggedDepth, strata } = summary;
  const totalDepth = Math.max(loggedDepth, location.finalDepth ?? location.plannedDepth ?? 0);
  const drawingId = useId();
  const toPercentage = (depth: number): string => `${(depth / totalDepth) * 100}%`;
  const segments = strata.flatMap(({ id, top, base, values }) =>
    top !== null && base !== null && base > top
      ? [{ id, top, thickness: base - top, material: resolveMaterial(values) }]
      : [],
  );

  return (
    <View aria-hidden className="h-5 overflow-hidden rounded-md bg-muted">
      {totalDepth > 0 && (
        <Svg width="100%" height="100%">
          <HatchPatterns
            drawingId={drawingId}
            materials={segments.map(({ material }) => material)}
          />
          {segments.map(({ id, top, thickness, material }) => (
            <Rect
              key={id}
              x={toPercentage(top)}
              width={toPercentage(thickness)}
              height="100%"
              fill={getHatchFill(drawingId, material)}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
