import { createMapProjection, projectCoordinates, projectGeographicPosition } from "..";
import { calculateDistanceM, calculateGridDistanceM, convertToGrid } from "../../coordinates";
import { convertMercatorToPlane, convertToMercator } from "../georeference";

const BLANK = { lat: null, lon: null, easting: null, northing: null };
const LATLONG = { crs: "latlong", epsgCode: null } as const;
const LOCAL_GRID = { crs: "local", epsgCode: null } as const;
const LEEDS = { lat: 53.7945, lon: -1.5476 };
const ORIGIN = { easting: 0, northing: 0 };

test("there is no projection without a position", () => {
  expect(createMapProjection(LATLONG, [BLANK])).toBeNull();
});

test("latitude and longitude are drawn to scale", () => {
  const neighbor = { lat: 53.796, lon: -1.544 };
  const projection = createMapProjection(LATLONG, [{ ...BLANK, ...LEEDS }])!;

  const position = projectGeographicPosition(neighbor, projection)!;

  expect(calculateGridDistanceM(ORIGIN, position)).toBeCloseTo(
    calculateDistanceM(LEEDS, neighbor),
    1,
  );
});

test("a site across the antimeridian stays in one piece", () => {
  const projection = createMapProjection(LATLONG, [{ ...BLANK, lat: -16.8, lon: 179.999 }])!;

  expect(projectGeographicPosition({ lat: -16.8, lon: -179.999 }, projection)?.easting).toBeCloseTo(
    213,
    0,
  );
});

test("a local grid draws its own coordinates but no GPS position", () => {
  const location = { ...BLANK, easting: -20, northing: 35 };
  const projection = createMapProjection(LOCAL_GRID, [location])!;

  expect(projectCoordinates(location, projection)).toEqual({ easting: -20, northing: 35 });
  expect(projectGeographicPosition(LEEDS, projection)).toBeNull();
});

test("a local grid project with only GPS positions is drawn from those", () => {
  expect(createMapProjection(LOCAL_GRID, [{ ...BLANK, ...LEEDS }])?.kind).toBe("geographic");
});

test("tiles line up with a national grid where grid north is 3° off true north", () => {
  const nearbyPosition = { lat: 52.65, lon: 1.75 };
  const locations = [{ ...BLANK, ...convertToGrid({ lat: 52.6, lon: 1.7 }, 27700) }];
  const { georeference } = createMapProjection({ crs: "local", epsgCode: 27700 }, locations)!;

  const tilePosition = convertMercatorToPlane(convertToMercator(nearbyPosition), georeference!);

  expect(calculateGridDistanceM(tilePosition, convertToGrid(nearbyPosition, 27700)!)).toBeLessThan(
    25,
  );
});
