import type { SptValue } from "@rockhead/api-client";
import { createSptValue } from "@rockhead/domain/spt";

import type { LocationSpec } from "../project-spec";
import { varyNumber } from "../variation";
import { createEntry, type Entry } from "./entry";
import { findStratum, getCasingDepth, getHoleDepth, getSoilDepth, listDepths } from "./strata";
import { getWaterDepth } from "./water";

/** The blows of each increment as a fraction of N. */
const INCREMENT_FRACTIONS = [0.13, 0.19, 0.21, 0.24, 0.26, 0.29];
const SHEAR_STRENGTH_KPA_PER_BLOW = 5.5;
const MAX_VANE_READING_KPA = 140;

/** Tests through the soil, and a refusal on rockhead if the hole reaches it. */
export function buildSptEntries(location: LocationSpec): Entry[] {
  const soilDepth = getSoilDepth(location);
  const spacing = location.activityCode === "WLS" ? 1 : 1.5;
  const soilTests = listDepths(1.2, soilDepth - 0.45, spacing).flatMap((top) => {
    const typicalNValue = findStratum(location, top)?.nValue;
    if (typicalNValue === undefined) return [];
    const nValue = varyNumber(typicalNValue, `${location.locId}/${top}`);
    const blowCounts = INCREMENT_FRACTIONS.map((fraction) => Math.round(nValue * fraction));
    return [createSptEntry(location, top, createSptValue(blowCounts))];
  });
  if (soilDepth === getHoleDepth(location)) return soilTests;
  const refusal = createSptValue([9, 14, 28, 22], [75, 75, 75, varyNumber(40, location.locId)]);
  return [...soilTests, createSptEntry(location, soilDepth, refusal)];
}

export function createSptEntry(location: LocationSpec, top: number, spt: SptValue): Entry {
  return createEntry("spt", {
    top,
    type: findStratum(location, top)?.kind === "fine" ? "S" : "C",
    spt,
    casingDepth: getCasingDepth(location, top),
    waterDepth: getWaterDepth(location, top),
    hammer: "AR 1184",
    energyRatio: 68,
  });
}

export function buildHandVaneEntries(location: LocationSpec): Entry[] {
  return listDepths(0.8, getHoleDepth(location), 1).flatMap((top) => {
    const { kind, nValue } = findStratum(location, top) ?? {};
    if (kind !== "fine" || nValue === undefined) return [];
    const strength = varyNumber(nValue * SHEAR_STRENGTH_KPA_PER_BLOW, `${location.locId}/${top}`);
    const readings =
      strength > MAX_VANE_READING_KPA
        ? { peakStrength: `>${MAX_VANE_READING_KPA}` }
        : { peakStrength: strength, residualStrength: Math.round(strength * 0.4) };
    return [createEntry("handVane", { top, ...readings })];
  });
}
