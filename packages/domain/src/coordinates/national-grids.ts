/** In degrees. `west` and `east` may pass ±180 for an area that crosses the antimeridian. */
interface GeographicBounds {
  readonly south: number;
  readonly north: number;
  readonly west: number;
  readonly east: number;
}

export interface NationalGrid {
  readonly epsgCode: number;
  readonly name: string;
  /**
   * What conversion from WGS 84 can add to a fix's own error. The British figure is the worst at
   * Ordnance Survey's test points; the others are not measured, but the accuracy that the EPSG
   * dataset (v11.022) states for transformations 1954, 1678, 1565, 1825 and 8450. UTM needs none.
   */
  readonly conversionErrorM: number;
  readonly proj4Definition: string;
  /** The area of use with a margin. Outside it, a projection returns meaningless numbers. */
  readonly bounds: GeographicBounds;
}

const GRS80_DATUM = "+ellps=GRS80 +towgs84=0,0,0";

/** A zone is 6° wide. A project near its edge keeps one zone, so both adjacent zones are accepted. */
const MAX_MERIDIAN_OFFSET_DEGREES = 9;

/** In the order that a picker lists them. */
export const NATIONAL_GRIDS: readonly NationalGrid[] = [
  {
    epsgCode: 27700,
    name: "British National Grid",
    conversionErrorM: 5,
    proj4Definition:
      "+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 " +
      "+ellps=airy +towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489",
    bounds: { south: 49, north: 62, west: -10, east: 3 },
  },
  {
    epsgCode: 29903,
    name: "Irish Grid",
    conversionErrorM: 1,
    proj4Definition:
      "+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=1.000035 +x_0=200000 +y_0=250000 " +
      "+a=6377340.189 +rf=299.3249646 +towgs84=482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15",
    bounds: { south: 50, north: 57, west: -12, east: -4 },
  },
  {
    epsgCode: 2157,
    name: "Irish Transverse Mercator (ITM)",
    conversionErrorM: 1,
    proj4Definition: `+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=0.99982 +x_0=600000 +y_0=750000 ${GRS80_DATUM}`,
    bounds: { south: 50, north: 57, west: -12, east: -4 },
  },
  {
    epsgCode: 2193,
    name: "New Zealand Transverse Mercator (NZTM)",
    conversionErrorM: 1,
    proj4Definition: `+proj=tmerc +lat_0=0 +lon_0=173 +k=0.9996 +x_0=1600000 +y_0=10000000 ${GRS80_DATUM}`,
    bounds: { south: -49, north: -33, west: 165, east: 180 },
  },
  {
    epsgCode: 2326,
    name: "Hong Kong 1980 Grid",
    conversionErrorM: 1,
    proj4Definition:
      "+proj=tmerc +lat_0=22.3121333333333 +lon_0=114.178555555556 +k=1 +x_0=836694.05 +y_0=819069.8 " +
      "+ellps=intl +towgs84=-162.619,-276.959,-161.764,0.067753,-2.243648,-1.158828,-1.094246",
    bounds: { south: 21.5, north: 23, west: 113, east: 115 },
  },
  ...listZones(49, 56).map(buildMgaGrid),
  ...listZones(1, 60).flatMap((zone) => [buildNorthernUtmGrid(zone), buildSouthernUtmGrid(zone)]),
];

export function findNationalGrid(epsgCode: number | null): NationalGrid | undefined {
  return NATIONAL_GRIDS.find((grid) => grid.epsgCode === epsgCode);
}

function listZones(firstZone: number, lastZone: number): number[] {
  return Array.from({ length: lastZone - firstZone + 1 }, (_, index) => firstZone + index);
}

function buildMgaGrid(zone: number): NationalGrid {
  return {
    epsgCode: 7800 + zone,
    name: `Australia MGA2020 zone ${zone}`,
    conversionErrorM: 3,
    proj4Definition: `+proj=utm +zone=${zone} +south ${GRS80_DATUM}`,
    bounds: buildZoneBounds(zone, -48, -8),
  };
}

function buildNorthernUtmGrid(zone: number): NationalGrid {
  return {
    epsgCode: 32600 + zone,
    name: `UTM zone ${zone} north`,
    conversionErrorM: 0,
    proj4Definition: `+proj=utm +zone=${zone} +datum=WGS84`,
    bounds: buildZoneBounds(zone, -5, 84),
  };
}

function buildSouthernUtmGrid(zone: number): NationalGrid {
  return {
    epsgCode: 32700 + zone,
    name: `UTM zone ${zone} south`,
    conversionErrorM: 0,
    proj4Definition: `+proj=utm +zone=${zone} +south +datum=WGS84`,
    bounds: buildZoneBounds(zone, -80, 5),
  };
}

function buildZoneBounds(zone: number, south: number, north: number): GeographicBounds {
  const centralMeridian = zone * 6 - 183;
  return {
    south,
    north,
    west: centralMeridian - MAX_MERIDIAN_OFFSET_DEGREES,
    east: centralMeridian + MAX_MERIDIAN_OFFSET_DEGREES,
  };
}
