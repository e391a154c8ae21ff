import type { LocationSpec } from "../project-spec";
import { createEntry, type Entry } from "./entry";

/** The fraction of the total rise that each five-minute reading has reached. */
const RISE_FRACTIONS = [0.5, 0.8, 0.95, 1];

export function buildWaterEntries({ waterStrike, activityCode }: LocationSpec): Entry[] {
  if (!waterStrike) return [];
  const [top, finalDepth] = waterStrike;
  const casingDepth = activityCode === "TP" ? undefined : Math.floor(top);
  const remarks = top - finalDepth > 0.5 ? "Moderate inflow" : "Seepage";
  return [
    createEntry("waterStrikes", { top, casingDepth, remarks }),
    ...RISE_FRACTIONS.map((fraction, index) =>
      createEntry("waterReadings", {
        top,
        elapsedMinutes: (index + 1) * 5,
        waterDepth: top - (top - finalDepth) * fraction,
      }),
    ),
  ];
}

export function getWaterDepth({ waterStrike }: LocationSpec, holeDepth: number): number | "Dry" {
  return waterStrike && holeDepth >= waterStrike[0] ? waterStrike[1] : "Dry";
}
