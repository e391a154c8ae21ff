import {
  BRITISH_NATIONAL_GRID,
  type Lithology,
  type LocationSpec,
  type ProjectSpec,
} from "../project-spec";
import { varyNumber } from "../variation";

const LOCATION_COUNT = 24;
const COMPLETE_COUNT = 21;
const GRID_COLUMN_COUNT = 5;
/** The grid positions around the former tar well. */
const TARRY_INDEXES = [6, 7, 11, 12, 13, 17];

const HARDSTANDING: Lithology = {
  kind: "surface",
  geologyUnit: "Made Ground",
  descriptions: [
    "Light grey CONCRETE with 8 mm reinforcement.",
    "Black ASPHALT.",
    "Broken grey CONCRETE.",
  ],
};

const ASH_FILL: Lithology = {
  kind: "madeGround",
  geologyUnit: "Made Ground",
  nValue: 7,
  pidPpm: 3.5,
  descriptions: [
    "MADE GROUND: Loose black gravelly fine to coarse SAND of ash. Gravel is angular fine to coarse of clinker, coke and brick.",
    "MADE GROUND: Loose reddish brown sandy angular fine to coarse GRAVEL of brick and mortar with medium cobble content.",
    "MADE GROUND: Loose dark grey silty gravelly SAND with pockets of blue-stained spent oxide. Slight sulphurous odour.",
  ],
};

const CLAY_FILL: Lithology = {
  kind: "madeGround",
  geologyUnit: "Made Ground",
  nValue: 6,
  pidPpm: 11,
  descriptions: [
    "MADE GROUND: Soft dark greyish brown sandy gravelly CLAY with occasional timber and slate. Slight hydrocarbon odour.",
    "MADE GROUND: Soft to firm brown mottled black slightly gravelly CLAY with rare pottery and glass.",
  ],
};

const TARRY_FILL: Lithology = {
  ...CLAY_FILL,
  pidPpm: 185,
  descriptions: [
    "MADE GROUND: Black clayey sandy angular GRAVEL of clinker and brick, coated in viscous tar. Strong naphthalene odour.",
    "MADE GROUND: Very soft black sandy SILT with frequent pockets of tar. Strong hydrocarbon odour and iridescent sheen.",
  ],
};

const SILT: Lithology = {
  kind: "fine",
  geologyUnit: "Tidal Flat Deposits",
  nValue: 5,
  pidPpm: 0,
  descriptions: [
    "Soft thinly laminated dark grey clayey SILT with partings of fine sand. (TIDAL FLAT DEPOSITS)",
    "Soft bluish grey slightly organic silty CLAY with rare shells. (TIDAL FLAT DEPOSITS)",
    "Soft brownish grey sandy SILT with black organic specks. (TIDAL FLAT DEPOSITS)",
  ],
};

const TILL: Lithology = {
  kind: "fine",
  geologyUnit: "Glacial Till",
  nValue: 24,
  descriptions: [
    "Stiff dark brown slightly sandy slightly gravelly CLAY. Gravel is subrounded fine to medium of chalk and flint. (GLACIAL TILL)",
  ],
};

/** A contamination survey on a grid of alternating trial pits and windowless sample holes. */
export const GASWORKS: ProjectSpec = {
  code: "P07",
  name: "Former Gasworks, Dock Road",
  clientName: "Saltmarsh Quay Regeneration",
  epsgCode: BRITISH_NATIONAL_GRID,
  packVersion: 2,
  locations: Array.from({ length: LOCATION_COUNT }, (_, index) =>
    index < COMPLETE_COUNT ? buildCompleteLocation(index) : planLocation(index),
  ),
};

function planLocation(index: number): LocationSpec {
  const isPit = index % 2 === 0;
  const locId = `${isPit ? "TP" : "WS"}${Math.floor(index / 2) + 1}`;
  return {
    locId,
    activityCode: isPit ? "TP" : "WLS",
    status: "planned",
    plannedDepth: isPit ? 3.5 : 6,
    position: [
      508300 + (index % GRID_COLUMN_COUNT) * 28 + varyNumber(25, `${locId}/easting`),
      427900 + Math.floor(index / GRID_COLUMN_COUNT) * 24 + varyNumber(25, `${locId}/northing`),
      varyNumber(3.4, locId, 2),
    ],
  };
}

function buildCompleteLocation(index: number): LocationSpec {
  const location = planLocation(index);
  const isPit = location.activityCode === "TP";
  const varyDepth = (depth: number): number => varyNumber(depth, `${location.locId}/${depth}`, 1);
  const fillBase = varyDepth(2.5);
  const naturalStrata: LocationSpec["strata"] = isPit
    ? [[3.5, SILT]]
    : [
        [varyDepth(4.4), SILT],
        [6, TILL],
      ];
  return {
    ...location,
    status: "complete",
    isReviewed: index < 12,
    start: [12 - Math.floor(index / 4), index % 4 < 2 ? 8 : 13],
    strata: [
      [0.2, HARDSTANDING],
      [varyDepth(1.1), ASH_FILL],
      [fillBase, TARRY_INDEXES.includes(index) ? TARRY_FILL : CLAY_FILL],
      ...naturalStrata,
    ],
    waterStrike: index % 3 === 0 ? undefined : [fillBase - 0.2, fillBase - 0.45],
    responseZone: index % 4 === 1 ? [1, fillBase] : undefined,
  };
}
