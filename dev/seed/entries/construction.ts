import type { LocationSpec } from "../project-spec";
import { RIG_BY_ACTIVITY } from "../rigs";
import { createEntry, type Entry } from "./entry";
import { getCasingDepth, getHoleDepth } from "./strata";

const BACKFILL_CODES = { gravel: "902", bentonite: "903", arisings: "905", concrete: "906" };
const COVER_DEPTH = 0.3;

export function buildConstructionEntries(location: LocationSpec): Entry[] {
  const { activityCode: type, waterStrike, status } = location;
  const { rig, crew, diameter } = RIG_BY_ACTIVITY[type];
  const base = getHoleDepth(location);
  const pit = { pitLength: 3.2, pitWidth: 0.7, stability: waterStrike ? "Spalling" : "Stable" };
  return [
    createEntry("casing", { top: getCasingDepth(location, base), diameter }),
    createEntry("holeDiameter", { top: base, diameter }),
    createEntry("method", { top: 0, base, type, rig, crew, ...(type === "TP" && pit) }),
    ...(status === "complete" ? buildBackfillEntries(location) : []),
  ];
}

function buildBackfillEntries(location: LocationSpec): Entry[] {
  const holeDepth = getHoleDepth(location);
  if (!location.responseZone) {
    return [
      createBackfill(0, holeDepth, location.activityCode === "TP" ? "arisings" : "bentonite"),
    ];
  }
  const [top, base] = location.responseZone;
  const pipe = { diameter: 50, material: "HDPE" };
  return [
    createBackfill(0, COVER_DEPTH, "concrete"),
    createBackfill(COVER_DEPTH, top, "bentonite"),
    createBackfill(top, base, "gravel"),
    createBackfill(base, holeDepth, "bentonite"),
    createEntry("installation", { top: 0, base: top, type: "PLAIN", ...pipe }),
    createEntry("installation", { top, base, type: "SLOTTED", ...pipe }),
  ];
}

function createBackfill(top: number, base: number, material: keyof typeof BACKFILL_CODES): Entry {
  return createEntry("backfill", { top, base, legendCode: BACKFILL_CODES[material] });
}
