import type { Role, SignatureValue } from "@rockhead/api-client";
import { getNumberValue } from "@rockhead/domain/tables";
import { addMinutes } from "date-fns/addMinutes";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { subBusinessDays } from "date-fns/subBusinessDays";

import type { LocationSpec } from "../project-spec";
import { RIG_BY_ACTIVITY } from "../rigs";
import { TEST_LOGIN_BY_ROLE } from "../test-logins";
import { createEntry, type Entry } from "./entry";
import { getCasingDepth, getHoleDepth, listDepths } from "./strata";
import { getWaterDepth } from "./water";

export interface ScheduledEntry extends Entry {
  readonly createdAt: Date;
}

const WEATHER = ["Fine", "Overcast", "Showers", "Overcast", "Fine", "Heavy rain", "High wind"];
const SIGNATURE_PATHS = {
  driller:
    "M60 50L190 40M125 45L110 160M220 50L205 160L215 105L280 100L285 50L275 160L330 110L350 150L390 105L410 150L540 115",
  engineer:
    "M80 165L105 40L165 55L150 100L95 110M215 160L235 50L285 155L305 45M330 140L365 105L380 145L420 105L435 145L520 100",
};

/** Spreads `entries` over the location's shifts in drilling order, and adds the shifts' own entries. */
export function scheduleEntries(
  location: LocationSpec,
  entries: readonly Entry[],
  now: Date,
): ScheduledEntry[] {
  const [businessDaysAgo, hour] = location.start ?? [1, 8];
  const { metresPerShift, shiftMinutes } = RIG_BY_ACTIVITY[location.activityCode];
  const holeDepth = getHoleDepth(location);
  const getDepth = (entry: Entry): number => getDepthAtEntry(entry, holeDepth);
  const getShiftIndex = (entry: Entry): number =>
    Math.max(0, Math.ceil(getDepth(entry) / metresPerShift) - 1);
  const sortedEntries = [...entries].sort((left, right) => getDepth(left) - getDepth(right));

  return listDepths(0, holeDepth, metresPerShift).flatMap((startDepth, shiftIndex) => {
    const start = setHours(startOfDay(subBusinessDays(now, businessDaysAgo - shiftIndex)), hour);
    const shiftEntries = [
      createShiftEntry(location, start, addMinutes(start, shiftMinutes)),
      createProgressEntry(location, startDepth),
      ...sortedEntries.filter((entry) => getShiftIndex(entry) === shiftIndex),
      createProgressEntry(location, Math.min(startDepth + metresPerShift, holeDepth)),
    ];
    return shiftEntries.map((entry, index) => ({
      ...entry,
      createdAt: addMinutes(start, Math.floor((shiftMinutes * index) / shiftEntries.length)),
    }));
  });
}

/** How deep the hole is when `entry` is written. */
function getDepthAtEntry({ tableKey, values }: Entry, holeDepth: number): number {
  if (tableKey === "backfill" || tableKey === "installation") return holeDepth;
  return getNumberValue(values, "base") ?? getNumberValue(values, "top") ?? 0;
}

function createShiftEntry(location: LocationSpec, start: Date, end: Date): Entry {
  const { rig, crew } = RIG_BY_ACTIVITY[location.activityCode];
  return createEntry("shifts", {
    startedAt: start.toISOString(),
    endedAt: end.toISOString(),
    rig,
    crew,
    weather: WEATHER[start.getDate() % WEATHER.length],
    drillerSignature: location.status === "complete" ? createSignature("driller", end) : undefined,
    supervisorSignature: location.isReviewed ? createSignature("engineer", end) : undefined,
  });
}

function createSignature(role: Exclude<Role, "admin">, signedAt: Date): SignatureValue {
  const signerName = TEST_LOGIN_BY_ROLE[role].displayName;
  return { path: SIGNATURE_PATHS[role], signerName, signedAt: signedAt.toISOString() };
}

function createProgressEntry(location: LocationSpec, holeDepth: number): Entry {
  return createEntry("progress", {
    top: holeDepth,
    casingDepth: getCasingDepth(location, holeDepth),
    waterDepth: getWaterDepth(location, holeDepth),
  });
}
