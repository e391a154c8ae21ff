import {
  type Georeference,
  layOutTiles,
  type TilePlacement,
  type Viewport,
} from "@rockhead/domain/map";
import { useThemeColor } from "@rockhead/ui/theme-color";
import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { useMapTiles } from "../use-map-tiles";

interface TileLayerProps {
  readonly viewport: Viewport;
  readonly georeference: Georeference;
}

/** Coastlines are drawn first, so that each tile's land covers the cut edges of its neighbours. */
export function TileLayer({ viewport, georeference }: TileLayerProps): ReactElement | null {
  const seaColor = useThemeColor("primary-soft");
  const landColor = useThemeColor("card");
  const lineColor = useThemeColor("input-border");
  const tiles = useMapTiles(layOutTiles(viewport, georeference));
  if (!tiles) return null;
  return (
    <>
      <Rect width={viewport.width} height={viewport.height} fill={seaColor} />
      {tiles.map((tile) => (
        <G key={tile.name} transform={formatTransform(tile)} strokeWidth={1.5 / tile.scale}>
          <Path d={tile.land} fill="none" stroke={lineColor} strokeLinejoin="round" />
        </G>
      ))}
      {tiles.map((tile) => (
        <G key={tile.name} transform={formatTransform(tile)} strokeWidth={0.75 / tile.scale}>
          <Path d={tile.land} fill={landColor} fillRule="evenodd" />
          <Path d={tile.borders} fill="none" stroke={lineColor} />
        </G>
      ))}
    </>
  );
}

function formatTransform({ x, y, rotationDegrees, scale }: TilePlacement): string {
  return `translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})`;
}
