import { createSptValue } from "@rockhead/domain/spt";

import { createEntry, type Entry } from "../entries/entry";
import { createSptEntry } from "../entries/in-situ-tests";
import type { LocationSpec } from "../project-spec";
import {
  CLAY,
  GRAVEL,
  MADE_GROUND,
  MUDSTONE,
  SAND,
  TOPSOIL,
  WEATHERED_MUDSTONE,
} from "./flood-wall-lithologies";

const BH1_GROUND: LocationSpec = {
  locId: "BH1",
  activityCode: "CP",
  status: "active",
  plannedDepth: 10,
  position: [478912.4, 353604.8, 12.4],
  start: [1, 8],
  strata: [
    [0.3, TOPSOIL],
    [1.2, MADE_GROUND],
    [3.4, CLAY],
    [4.6, SAND],
    [6.5, GRAVEL],
  ],
  waterStrike: [3.4, 2.7],
};

export const BH1: LocationSpec = {
  ...BH1_GROUND,
  entries: [
    createEntry("samples", { top: 0.5, type: "ES", container: "Jar", containerCount: 3 }),
    createEntry("samples", { top: 1.2, base: 1.7, type: "B", container: "Bag" }),
    createEntry("samples", {
      top: 2.2,
      base: 2.65,
      type: "U100",
      container: "Tube",
      blowCount: 24,
      tubeRecovery: 100,
    }),
    createEntry("samples", { top: 3.5, type: "D", container: "Tub" }),
    createEntry("samples", { top: 5.2, base: 5.8, type: "B", container: "Bag" }),
    createSptEntry(BH1_GROUND, 1.5, createSptValue([1, 2, 2, 2, 2, 3])),
    createSptEntry(BH1_GROUND, 3.5, createSptValue([2, 3, 4, 4, 5, 5])),
    createSptEntry(BH1_GROUND, 5.5, createSptValue([5, 7, 8, 9, 9, 10])),
    createEntry("details", { top: 2.8, base: 2.9, description: "Lens of grey fine sand." }),
    createEntry("drillersLog", { top: 0, base: 1.2, description: "Turf over brick rubble fill" }),
    createEntry("drillersLog", { top: 1.2, base: 3.4, description: "Firm brown clay" }),
    createEntry("drillersLog", { top: 3.4, base: 6.5, description: "Sand and gravel, wet" }),
    createEntry("chiselling", { top: 6.1, base: 6.3, durationMinutes: 30, tool: "Cross chisel" }),
    createEntry("standingTime", { durationMinutes: 45, reason: "Service clearance" }),
  ],
};

export const BH2: LocationSpec = {
  locId: "BH2",
  activityCode: "RC",
  status: "complete",
  plannedDepth: 15,
  position: [479086.1, 353688.3, 12.15],
  start: [3, 8],
  strata: [
    [1, MADE_GROUND],
    [4, CLAY],
    [7, GRAVEL],
    [10, WEATHERED_MUDSTONE],
    [15, MUDSTONE],
  ],
  waterStrike: [4, 2.55],
  responseZone: [4, 7],
  entries: [
    createCoreRun(7, 8.5, [1.2, 0.75, 0.33]),
    createCoreRun(8.5, 10, [1.35, 1.02, 0.56]),
    createCoreRun(10, 11.5, [1.6, 1.38, 0.98], "Picked up the stump of the previous run"),
    createCoreRun(11.5, 13, [1.47, 1.35, 1.1]),
    createCoreRun(13, 14, [1, 0.94, 0.78]),
    createCoreRun(14, 15, [1, 0.97, 0.85]),
    createEntry("standingTime", { durationMinutes: 60, reason: "Fetching water" }),
  ],
};

function createCoreRun(
  top: number,
  base: number,
  [recovered, solidCore, rqdLength]: readonly [number, number, number],
  overrideReason?: string,
): Entry {
  const values = { top, base, recovered, solidCore, rqdLength, diameter: 102 };
  return createEntry("coreRuns", values, overrideReason);
}
