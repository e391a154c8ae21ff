import { suggestLegendCode } from "@rockhead/domain/geology";
import { roundNumber } from "@rockhead/domain/numbers";

import type { Lithology, LocationSpec } from "../project-spec";
import { createEntry, type Entry } from "./entry";

export interface Stratum extends Lithology {
  readonly top: number;
  readonly base: number;
}

export function listStrata({ strata = [] }: LocationSpec): Stratum[] {
  return strata.flatMap(([base, lithology], index) =>
    lithology ? [{ ...lithology, top: strata[index - 1]?.[0] ?? 0, base }] : [],
  );
}

export function findStratum(location: LocationSpec, depth: number): Stratum | undefined {
  return listStrata(location).find(({ top, base }) => top <= depth && depth < base);
}

export function getHoleDepth(location: LocationSpec): number {
  return location.strata?.at(-1)?.[0] ?? 0;
}

/** The depth of rockhead, or of the hole if it ends in soil. */
export function getSoilDepth(location: LocationSpec): number {
  return listStrata(location).find(({ kind }) => kind === "rock")?.top ?? getHoleDepth(location);
}

/** Casing follows the hole in half-metre steps as far as rockhead. */
export function getCasingDepth(location: LocationSpec, holeDepth: number): number {
  return Math.floor(Math.min(holeDepth, getSoilDepth(location)) * 2) / 2;
}

/** Depths from `top` inclusive to `base` exclusive. */
export function listDepths(top: number, base: number, spacing: number): number[] {
  const length = Math.ceil(roundNumber((base - top) / spacing));
  return Array.from({ length }, (_, index) => roundNumber(top + index * spacing));
}

export function buildStrataEntries(location: LocationSpec, locationIndex: number): Entry[] {
  return listStrata(location).map(({ top, base, descriptions, geologyUnit }) => {
    const description = descriptions[locationIndex % descriptions.length] ?? "";
    const legendCode = suggestLegendCode(description) ?? undefined;
    return createEntry("strata", { top, base, description, legendCode, geologyUnit });
  });
}
