/** Cuts Natural Earth's land and borders, from the world-atlas package, into the app's base map. */
import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import {
  getTileName,
  type MapTile,
  TILE_EXTENT,
  TILE_ZOOMS,
  writeTileArchive,
} from "@rockhead/domain/map";
import type { GeometryCollection as GeoJsonCollection, Position } from "geojson";
import GeoJsonTileIndex, { type LegacyFeature } from "geojson-vt";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

type Atlas = Topology<{ countries: GeometryCollection; land: GeometryCollection }>;

const OUTPUT_PATH = "apps/mobile/assets/map/tiles.zip";
const MAX_ARCHIVE_BYTES = 3_000_000;
/** Antarctica surrounds the pole, so it has no outline in Web Mercator. */
const MIN_LATITUDE = -60;
/** Tiles overlap by this many units, which hides their cut edges. */
const TILE_BUFFER = 32;
const FEATURE_TYPES = { line: 2, polygon: 3 } as const;

const tilesByName = new Map([
  ...cutTiles(require.resolve("world-atlas/countries-50m.json"), TILE_ZOOMS.coarse),
  ...cutTiles(require.resolve("world-atlas/countries-10m.json"), TILE_ZOOMS.detailed),
]);
const archive = writeTileArchive(tilesByName);
assert(
  archive.length <= MAX_ARCHIVE_BYTES,
  `The archive has ${archive.length} bytes; the limit is ${MAX_ARCHIVE_BYTES}`,
);
writeFileSync(OUTPUT_PATH, archive);
console.log(`${OUTPUT_PATH}: ${tilesByName.size} tiles, ${archive.length} bytes`);

function* cutTiles(atlasPath: string, zoom: number): Generator<[string, MapTile]> {
  const tileIndex = new GeoJsonTileIndex(readGeometries(atlasPath), {
    maxZoom: zoom,
    extent: TILE_EXTENT,
    buffer: TILE_BUFFER,
    tolerance: 0.5,
  });
  for (let column = 0; column < 2 ** zoom; column += 1) {
    for (let row = 0; row < 2 ** zoom; row += 1) {
      const features = tileIndex.getTile(zoom, column, row)?.features ?? [];
      const land = listPaths(features, FEATURE_TYPES.polygon)
        .map((path) => `${path}z`)
        .join("");
      const borders = listPaths(features, FEATURE_TYPES.line).join("");
      if (land) yield [getTileName(zoom, column, row), { land, borders }];
    }
  }
}

function readGeometries(atlasPath: string): GeoJsonCollection {
  const atlas = JSON.parse(readFileSync(atlasPath, "utf8")) as Atlas;
  const polygons = feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === "MultiPolygon" ? geometry.coordinates : [],
    )
    .filter(([outerRing = []]) => outerRing.some(([, lat = 0]) => lat > MIN_LATITUDE));
  const borders = mesh(atlas, atlas.objects.countries, (left, right) => left !== right);
  return {
    type: "GeometryCollection",
    geometries: [
      { type: "MultiPolygon", coordinates: polygons.map((rings) => rings.map(unwrapLongitudes)) },
      { type: "MultiLineString", coordinates: borders.coordinates.map(unwrapLongitudes) },
    ],
  };
}

/** The atlas is spherical: on a plane, its step from 180° to -180° would span the world. */
function unwrapLongitudes(line: Position[]): Position[] {
  let previousLon = line[0]?.[0] ?? 0;
  return line.map(([lon = 0, lat = 0]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

function listPaths(features: readonly LegacyFeature[], type: 2 | 3): string[] {
  return features.flatMap((tileFeature) =>
    tileFeature.type === type ? tileFeature.geometry.map(formatPath) : [],
  );
}

/** Relative steps are short and repeat, so they compress well. */
function formatPath(points: readonly [number, number][]): string {
  const [start, ...steps] = points.map(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0];
    return `${x - previousX} ${y - previousY}`;
  });
  return `M${start}l${steps.join(" ").replaceAll(" -", "-")}`;
}
