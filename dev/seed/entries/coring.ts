import type { LocationSpec } from "../project-spec";
import { varyNumber } from "../variation";
import { createEntry, type Entry } from "./entry";
import {
  findStratum,
  getHoleDepth,
  getSoilDepth,
  listDepths,
  listStrata,
  type Stratum,
} from "./strata";

const RUN_LENGTH = 1.5;

export function buildCoringEntries(location: LocationSpec): Entry[] {
  const rockStrata = listStrata(location).filter(({ kind }) => kind === "rock");
  if (rockStrata.length === 0) return [];
  const top = getSoilDepth(location);
  const base = getHoleDepth(location);
  return [
    ...listDepths(top, base, RUN_LENGTH).map((runTop) => buildCoreRun(location, runTop)),
    ...rockStrata.map(buildFractureZone),
    createEntry("flush", { top, base, type: "Water", minReturn: 80, maxReturn: 100 }),
  ];
}

function buildCoreRun(location: LocationSpec, top: number): Entry {
  const base = Math.min(top + RUN_LENGTH, getHoleDepth(location));
  const key = `${location.locId}/${top}`;
  const typicalRqd = findStratum(location, (top + base) / 2)?.rqdPercent ?? 0;
  const recovered = (base - top) * Math.min(1, varyNumber(1.05, `${key}/recovery`, 2));
  const rqdLength = recovered * Math.min(0.95, varyNumber(typicalRqd, key) / 100);
  const solidCore = (recovered + rqdLength) / 2;
  return createEntry("coreRuns", { top, base, recovered, solidCore, rqdLength, diameter: 102 });
}

function buildFractureZone({ top, base, rqdPercent = 0 }: Stratum): Entry {
  if (rqdPercent === 0) return createEntry("fractures", { top, base, fractureIndex: "NI" });
  const averageSpacing = varyNumber(rqdPercent / 4, `${top}`) * 10;
  return createEntry("fractures", {
    top,
    base,
    fractureIndex: Math.round(1000 / averageSpacing),
    minSpacing: averageSpacing / 5,
    averageSpacing,
    maxSpacing: averageSpacing * 2.5,
  });
}
