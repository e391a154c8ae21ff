import type { Georeference } from "@rockhead/domain/map";
import { Pressable } from "@rockhead/ui/pressable";
import { useThemeColor } from "@rockhead/ui/theme-color";
import type { ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";

import { INSET_SIZE } from "../control-layout";
import { TileLayer } from "./tile-layer";

const INSET_METRES_PER_PIXEL = 11_000;

interface LocatorInsetProps {
  readonly georeference: Georeference;
  readonly onPress: () => void;
}

/** The site within its country, as in the corner of a printed plan. */
export function LocatorInset({ georeference, onPress }: LocatorInsetProps): ReactElement {
  const size = { width: INSET_SIZE, height: INSET_SIZE };
  const viewport = {
    ...size,
    center: georeference.planeAnchor,
    metresPerPixel: INSET_METRES_PER_PIXEL,
  };
  return (
    <Pressable
      aria-label="Show the region"
      onPress={onPress}
      className="absolute top-2 right-2 overflow-hidden rounded-xl border border-border bg-card"
    >
      <Svg {...size} aria-hidden>
        <TileLayer viewport={viewport} georeference={georeference} />
        <Circle cx={INSET_SIZE / 2} cy={INSET_SIZE / 2} r={3.5} fill={useThemeColor("primary")} />
      </Svg>
    </Pressable>
  );
}
