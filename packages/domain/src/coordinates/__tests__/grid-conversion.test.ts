import { convertToGeographic, convertToGrid, NATIONAL_GRIDS, normalizeLongitude } from "..";

test.each([
  ["ITM", 2157, { lat: 53.5, lon: -8 }, 600_000, 750_000],
  ["UTM zone 30 north", 32630, { lat: 0, lon: -3 }, 500_000, 0],
  ["UTM zone 37 south", 32737, { lat: 0, lon: 39 }, 500_000, 10_000_000],
])("the origin of %s has its false coordinates", (_, epsgCode, origin, easting, northing) => {
  expect(convertToGrid(origin, epsgCode)).toEqual({
    easting: expect.closeTo(easting, 3),
    northing: expect.closeTo(northing, 3),
  });
});

test("the British datum shift puts Greenwich's transit circle in square TQ 388 773", () => {
  expect(convertToGrid({ lat: 51.477811, lon: -0.001475 }, 27700)).toEqual({
    easting: expect.closeTo(538_850, -2),
    northing: expect.closeTo(177_350, -2),
  });
});

test("every grid converts a position within its area there and back", () => {
  for (const { epsgCode, bounds } of NATIONAL_GRIDS) {
    const lat = (bounds.south + bounds.north) / 2;
    const lon = normalizeLongitude(bounds.east - 0.5);

    const gridPosition = convertToGrid({ lat, lon }, epsgCode);

    expect(gridPosition && convertToGeographic(gridPosition, epsgCode)).toEqual({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
    });
  }
});

test.each([null, 99_999])("EPSG code %s converts nothing", (epsgCode) => {
  expect(convertToGrid({ lat: 52, lon: -1 }, epsgCode)).toBeNull();
  expect(convertToGeographic({ easting: 400_000, northing: 300_000 }, epsgCode)).toBeNull();
});

test.each([
  { lat: -33.9, lon: 151.2 },
  { lat: -1, lon: 52 },
  { lat: 52, lon: NaN },
])("%j has no British grid position", (position) => {
  expect(convertToGrid(position, 27700)).toBeNull();
});

test.each([
  { easting: 4_000_000, northing: 300_000 },
  { easting: 400_000, northing: 40_300_000 },
  { easting: 1e12, northing: 300_000 },
  { easting: NaN, northing: 300_000 },
])("%j is outside the British grid", (position) => {
  expect(convertToGeographic(position, 27700)).toBeNull();
});
