import { readFileSync } from "node:fs";
import { createMapProjection, layOutTiles, readTile } from "@rockhead/domain/map";

const archive = new Uint8Array(readFileSync(require.resolve("../../../../assets/map/tiles.zip")));

function readTilesAt(lat: number, lon: number, metresPerPixel: number) {
  const projection = createMapProjection({ crs: "latlong", epsgCode: null }, [
    { lat, lon, easting: null, northing: null },
  ]);
  const viewport = { width: 10, height: 10, center: { easting: 0, northing: 0 }, metresPerPixel };
  return layOutTiles(viewport, projection!.georeference!).map(({ name }) => ({
    name,
    tile: readTile(archive, name),
  }));
}

test("the bundled tiles take at most 3 MB", () => {
  expect(archive.length).toBeLessThanOrEqual(3_000_000);
});

test.each([
  [100, "6/31/20.json"],
  [2000, "4/7/5.json"],
])("Leeds at %d metres per pixel is on the land tile %s", (metresPerPixel, name) => {
  expect(readTilesAt(53.8, -1.55, metresPerPixel)).toMatchObject([
    { name, tile: { land: expect.stringMatching(/^M/) } },
  ]);
});

test("Fiji has tiles on both sides of the antimeridian", () => {
  expect(readTilesAt(-16.8, 180, 100)).toMatchObject([
    { name: "6/63/35.json", tile: { land: expect.any(String) } },
    { name: "6/0/35.json", tile: { land: expect.any(String) } },
  ]);
});

test("land that crosses the antimeridian does not span the open sea at its latitude", () => {
  expect(readTilesAt(-16.8, -100, 100)).toMatchObject([{ tile: null }]);
});
