import type { LocationSpec } from "../project-spec";
import { varyNumber } from "../variation";
import { createEntry, type Entry } from "./entry";
import { findStratum, getHoleDepth, listDepths, type Stratum } from "./strata";

const FIRST_SAMPLE_DEPTH = 0.5;
const SPACING_BY_ACTIVITY = { TP: 0.7, WLS: 1, CP: 1.5, RC: 1.5 };

export function buildSampleEntries(location: LocationSpec): Entry[] {
  const spacing = SPACING_BY_ACTIVITY[location.activityCode];
  return listDepths(FIRST_SAMPLE_DEPTH, getHoleDepth(location) - 0.3, spacing).flatMap((top) => {
    const stratum = findStratum(location, top);
    if (!stratum) return [];
    return [buildSample(location, stratum, top), ...buildPidReadings(location, stratum, top)];
  });
}

function buildSample(location: LocationSpec, stratum: Stratum, top: number): Entry {
  const { kind, nValue = 10, pidPpm } = stratum;
  if (kind === "madeGround" || pidPpm !== undefined) {
    return createEntry("samples", { top, type: "ES", container: "Jar", containerCount: 3 });
  }
  if (kind === "rock") {
    return createEntry("samples", { top, base: top + 0.25, type: "C", container: "Liner" });
  }
  if (kind === "coarse") {
    return createEntry("samples", { top, base: top + 0.3, type: "B", container: "Bag" });
  }
  if (location.activityCode !== "CP" || top < 1.2 || top + 0.45 > stratum.base) {
    return createEntry("samples", { top, type: "D", container: "Tub" });
  }
  return createEntry("samples", {
    top,
    base: top + 0.45,
    type: "UT100",
    container: "Tube",
    blowCount: varyNumber(nValue * 2.5, `${location.locId}/${top}`),
    tubeRecovery: 100,
  });
}

function buildPidReadings(location: LocationSpec, { pidPpm }: Stratum, top: number): Entry[] {
  if (pidPpm === undefined) return [];
  const concentration = varyNumber(pidPpm, `${location.locId}/${top}`, 1) || "<0.1";
  return [createEntry("pid", { top, concentration })];
}
