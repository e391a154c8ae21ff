/** The base map is a ZIP archive of Web Mercator vector tiles. A tile of open sea has no entry. */
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { RADIANS_PER_DEGREE } from "../coordinates";
import { convertMercatorToPlane, convertPlaneToMercator, type Georeference } from "./georeference";
import { convertFromScreen, convertToScreen, type Point, type Viewport } from "./viewport";

export const TILE_EXTENT = 2048;
export const TILE_ZOOMS = { coarse: 4, detailed: 6 } as const;

/** Below this size on screen, detailed tiles would be many and their detail invisible. */
const MIN_DETAILED_TILE_PIXELS = 512;
/** A fixed local time makes the archive reproducible in every time zone. */
const ARCHIVE_ENTRY_TIME = "2000-01-01T12:00:00";

/** SVG path data, from 0 to `TILE_EXTENT` on both axes. */
export interface MapTile {
  readonly land: string;
  readonly borders: string;
}

/** The tile's top left corner in screen pixels, and its transform about that corner. */
export interface TilePlacement extends Point {
  readonly name: string;
  readonly rotationDegrees: number;
  readonly scale: number;
}

/** `column` wraps around the antimeridian. */
export function getTileName(zoom: number, column: number, row: number): string {
  const columnCount = 2 ** zoom;
  return `${zoom}/${((column % columnCount) + columnCount) % columnCount}/${row}.json`;
}

export function writeTileArchive(tilesByName: ReadonlyMap<string, MapTile>): Uint8Array {
  const entries = [...tilesByName].map(([name, tile]) => [name, strToU8(JSON.stringify(tile))]);
  return zipSync(Object.fromEntries(entries), { level: 9, mtime: ARCHIVE_ENTRY_TIME });
}

/** Inflates only the entry `name`. */
export function readTile(archive: Uint8Array, name: string): MapTile | null {
  const bytes = unzipSync(archive, { filter: (entry) => entry.name === name })[name];
  return bytes ? (JSON.parse(strFromU8(bytes)) as MapTile) : null;
}

export function layOutTiles(viewport: Viewport, georeference: Georeference): TilePlacement[] {
  const worldPixels = georeference.metresPerUnit / viewport.metresPerPixel;
  const isDetailed = worldPixels / 2 ** TILE_ZOOMS.detailed >= MIN_DETAILED_TILE_PIXELS;
  const zoom = isDetailed ? TILE_ZOOMS.detailed : TILE_ZOOMS.coarse;
  const tileCount = 2 ** zoom;
  const corners = listCorners(viewport).map((corner) =>
    convertPlaneToMercator(convertFromScreen(corner, viewport), georeference),
  );
  const columns = listTileIndexes(corners.map(({ x }) => x * tileCount)).slice(0, tileCount);
  const rows = listTileIndexes(corners.map(({ y }) => y * tileCount)).filter(
    (row) => row >= 0 && row < tileCount,
  );

  return rows.flatMap((row) =>
    columns.map((column) => {
      const origin = convertMercatorToPlane(
        { x: column / tileCount, y: row / tileCount },
        georeference,
      );
      return {
        ...convertToScreen(origin, viewport),
        name: getTileName(zoom, column, row),
        rotationDegrees: georeference.rotation / RADIANS_PER_DEGREE,
        scale: worldPixels / tileCount / TILE_EXTENT,
      };
    }),
  );
}

function listCorners({ width, height }: Viewport): Point[] {
  return [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
}

/** The whole indexes that cover the range of `fractionalIndexes`. */
function listTileIndexes(fractionalIndexes: readonly number[]): number[] {
  const firstIndex = Math.floor(Math.min(...fractionalIndexes));
  const length = Math.floor(Math.max(...fractionalIndexes)) - firstIndex + 1;
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}
