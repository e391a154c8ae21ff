import { roundNumber } from "@rockhead/domain/numbers";

import { createEntry } from "../entries/entry";
import { BRITISH_NATIONAL_GRID, type LocationSpec, type ProjectSpec } from "../project-spec";
import { BH1, BH2 } from "./flood-wall-boreholes";
import { CLAY, GRAVEL, MADE_GROUND, PEAT, SAND, TOPSOIL } from "./flood-wall-lithologies";

/** A job in progress, with two overridden warnings (BH2, TP3) and a gap in the strata (WS2). */
export const FLOOD_WALL: ProjectSpec = {
  code: "P01",
  name: "Mill Lane Flood Wall",
  clientName: "Averley Drainage Board",
  epsgCode: BRITISH_NATIONAL_GRID,
  packVersion: 2,
  locations: [
    BH1,
    BH2,
    {
      ...planTrialPit(1),
      status: "complete",
      isReviewed: true,
      start: [6, 8],
      strata: [
        [0.4, TOPSOIL],
        [1.9, CLAY],
        [3, SAND],
      ],
    },
    planTrialPit(2),
    {
      ...planTrialPit(3),
      status: "complete",
      start: [6, 11],
      strata: [
        [0.25, TOPSOIL],
        [1.1, MADE_GROUND],
        [3, CLAY],
      ],
      entries: [
        createEntry("handVane", { top: 1.5, peakStrength: 54, residualStrength: 22 }),
        createEntry(
          "handVane",
          { top: 2.5, peakStrength: 46, residualStrength: 58 },
          "Vane caught on gravel when remoulding",
        ),
      ],
    },
    {
      ...planTrialPit(4),
      status: "complete",
      start: [6, 14],
      strata: [
        [0.3, TOPSOIL],
        [1.6, CLAY],
        [2.1, PEAT],
        [2.7, SAND],
      ],
      waterStrike: [2.4, 2.2],
    },
    ...[5, 6, 7].map(planTrialPit),
    { ...planTrialPit(8), position: undefined },
    {
      ...planWindowlessHole(1),
      status: "complete",
      isReviewed: true,
      start: [5, 8],
      strata: [
        [0.3, TOPSOIL],
        [2.9, CLAY],
        [4.1, SAND],
        [5, GRAVEL],
      ],
      waterStrike: [2.9, 2.5],
      responseZone: [2.5, 4.5],
    },
    {
      ...planWindowlessHole(2),
      status: "complete",
      start: [5, 13],
      strata: [
        [0.8, MADE_GROUND],
        [2.6, CLAY],
        [3, null],
        [5, SAND],
      ],
      waterStrike: [3.1, 2.6],
    },
    {
      ...planWindowlessHole(3),
      status: "complete",
      start: [4, 8],
      strata: [
        [0.35, TOPSOIL],
        [2.1, CLAY],
        [2.9, PEAT],
        [4.4, SAND],
        [5, GRAVEL],
      ],
      waterStrike: [2.9, 2.3],
    },
    {
      ...planWindowlessHole(4),
      status: "active",
      start: [4, 13],
      strata: [
        [0.3, TOPSOIL],
        [2, CLAY],
      ],
    },
    ...[5, 6, 7, 8].map(planWindowlessHole),
  ],
};

function planTrialPit(ordinal: number): LocationSpec {
  const position = getPositionAlongWall(ordinal * 42 - 20, -18);
  return {
    locId: `TP${ordinal}`,
    activityCode: "TP",
    status: "planned",
    plannedDepth: 3,
    position,
  };
}

function planWindowlessHole(ordinal: number): LocationSpec {
  const position = getPositionAlongWall(ordinal * 42, 14);
  return {
    locId: `WS${ordinal}`,
    activityCode: "WLS",
    status: "planned",
    plannedDepth: 5,
    position,
  };
}

/** The wall follows a bend of the river to the north-east. Both parameters are in metres. */
function getPositionAlongWall(chainage: number, offset: number): LocationSpec["position"] {
  return [
    roundNumber(478905 + chainage * 0.91 - offset * 0.4, 2),
    roundNumber(353598 + chainage * 0.38 + Math.sin(chainage / 80) * 22 + offset * 0.9, 2),
    roundNumber(12.42 - chainage / 700 + offset / 90, 2),
  ];
}
