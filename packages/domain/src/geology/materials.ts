/**
 * A hatch is a square tile of `HATCH_TILE_SIZE` units with y pointing down: fill it with
 * `fillColor`, then stroke `hatchPath` without filling it. Colours are the same in both themes.
 */
export const HATCH_TILE_SIZE = 18;
export const HATCH_STROKE_WIDTH = 0.8;
export const HATCH_STROKE_COLOR = "#4A443C";

export interface Material {
  readonly key: MaterialKey;
  readonly label: string;
  readonly fillColor: string;
  /** SVG path data. Empty for a material that is not known. */
  readonly hatchPath: string;
}

export type MaterialKey = keyof typeof MATERIAL_STYLES;

type Point = readonly [x: number, y: number];
type MaterialStyle = readonly [label: string, fillColor: string, hatchPath: string];

const DOT_RADIUS = 0.3;
const BEDDING_PATH = "M0 4.5H18M0 13.5H18";

// prettier-ignore
export const MATERIAL_STYLES = {
  topsoil: ["Topsoil", "#B9C79A", "M2 7l2 -5M5 7l2 -5M11 16l2 -5M14 16l2 -5"],
  madeGround: ["Made ground", "#D9D4CE", "M0 0L18 18M18 0L0 18"],
  asphalt: ["Asphalt", "#9B9B9B", "M0 0L18 18M9 0L18 9M0 9L9 18M18 0L0 18M9 0L0 9M18 9L9 18"],
  concrete: ["Concrete", "#DCDFE2", "M2 7l2.5 -4.5l2.5 4.5ZM11 12l5 0l-2.5 4.5Z" + createDots([13, 4], [4, 14], [9, 9])],
  clay: ["Clay", "#D8B796", "M1 4.5h7M10 13.5h7"],
  silt: ["Silt", "#DDD0AE", "M2.5 2.5l4 4M6.5 2.5l-4 4M11.5 11.5l4 4M15.5 11.5l-4 4"],
  sand: ["Sand", "#F3DF9B", createDots([2, 2], [11, 2], [6.5, 6.5], [15.5, 6.5], [2, 11], [11, 11], [6.5, 15.5], [15.5, 15.5])],
  sandAndGravel: ["Sand and gravel", "#F0CF90", createEllipse([5, 5], 2.6, 1.9) + createDots([13, 2], [15.5, 7], [2, 12], [10, 10.5], [6.5, 15.5], [14.5, 15])],
  gravel: ["Gravel", "#EDBE84", createEllipse([4.5, 4.5], 2.8, 2) + createEllipse([13.5, 13.5], 2, 1.8) + createDots([13.5, 4.5], [4.5, 13.5])],
  cobbles: ["Cobbles", "#DDAE88", createEllipse([5, 5], 4.3, 3.2) + createEllipse([13, 13.5], 4.3, 3.2)],
  boulders: ["Boulders", "#C9A184", createEllipse([9, 9], 7.8, 6.2)],
  peat: ["Peat", "#A98F73", "M1 7h7M4.5 7v-5M4 7l-2 -3.5M5 7l2 -3.5M10 16h7M13.5 16v-5M13 16l-2 -3.5M14 16l2 -3.5"],
  mudstone: ["Mudstone", "#B3BBC9", "M0 3H18M0 9H18M0 15H18"],
  siltstone: ["Siltstone", "#BFC8BC", BEDDING_PATH + "M3 7.5l3 3M6 7.5l-3 3M12 7.5l3 3M15 7.5l-3 3"],
  sandstone: ["Sandstone", "#E6C98A", BEDDING_PATH + createDots([3, 8], [9, 10], [15, 8], [3, 17], [9, 1], [15, 17])],
  conglomerate: ["Conglomerate", "#D6B49E", BEDDING_PATH + createEllipse([4.5, 9], 2.8, 2) + createEllipse([13.5, 9], 1.8, 1.6)],
  limestone: ["Limestone", "#BBD6E0", BEDDING_PATH + "M4.5 4.5v9M13.5 0v4.5M13.5 13.5v4.5"],
  chalk: ["Chalk", "#F1F3E6", BEDDING_PATH + "M3.5 4.5v3.5M6 4.5v3.5M12 13.5v3.5M14.5 13.5v3.5"],
  coal: ["Coal", "#8A8A8A", "M0 1.5H18M0 4.5H18M0 7.5H18M0 10.5H18M0 13.5H18M0 16.5H18"],
  crystallineRock: ["Crystalline rock", "#E0B4B8", "M2 4.5h5M4.5 2v5M11 13.5h5M13.5 11v5"],
  otherRock: ["Rock", "#C6BFD0", "M0 6.5l4.5 -4l4.5 4l4.5 -4l4.5 4M0 15.5l4.5 -4l4.5 4l4.5 -4l4.5 4"],
  void: ["Void or no recovery", "#FFFFFF", "M6 12l6 -6"],
  bentonite: ["Bentonite", "#B9C6B4", "M0 0L18 18M6 0L18 12M12 0L18 6M0 6L12 18M0 12L6 18"],
  grout: ["Grout", "#CDD1D6", "M18 0L0 18M9 0L0 9M18 9L9 18"],
  arisings: ["Arisings", "#CDB9A0", "M2 3l5 3M11 15l5 -3" + createDots([13.5, 4.5], [4.5, 13.5])],
  unknown: ["Not classified", "#E9E7E3", ""],
} as const satisfies Record<string, MaterialStyle>;

export function getMaterial(key: MaterialKey): Material {
  const [label, fillColor, hatchPath] = MATERIAL_STYLES[key];
  return { key, label, fillColor, hatchPath };
}

function createEllipse([x, y]: Point, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x} ${y}m${-radiusX} 0${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

function createDots(...centers: Point[]): string {
  return centers.map((center) => createEllipse(center, DOT_RADIUS, DOT_RADIUS)).join("");
}
