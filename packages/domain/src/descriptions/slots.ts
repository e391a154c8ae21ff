import { resolveMaterial, type MaterialKey } from "../geology";
import type { DescriptionSlotKey } from "./default-terms";

/** The selected terms of each slot, in the order in which they are written. */
export type Selection = Readonly<Partial<Record<DescriptionSlotKey, readonly string[]>>>;

export interface DescriptionSlot {
  readonly key: DescriptionSlotKey;
  readonly label: string;
  /** A `range` joins any two terms with "to"; an `adjacentRange` joins only consecutive ones. */
  readonly mode: "principal" | "single" | "multiple" | "range" | "adjacentRange";
  readonly isApplicable: (selection: Selection) => boolean;
}

const FINE_SOILS: readonly MaterialKey[] = ["clay", "silt", "peat"];
const SAND_SOILS: readonly MaterialKey[] = ["sand", "sandAndGravel"];
const GRAVEL_SOILS: readonly MaterialKey[] = ["gravel", "sandAndGravel"];
export const VERY_COARSE_SOILS: readonly MaterialKey[] = ["cobbles", "boulders"];
const COARSE_SOILS = [...SAND_SOILS, ...GRAVEL_SOILS, ...VERY_COARSE_SOILS];

/** In display order. */
// prettier-ignore
export const DESCRIPTION_SLOTS: readonly DescriptionSlot[] = [
  { key: "soil", label: "Main soil type", mode: "principal", isApplicable: () => true },
  { key: "rock", label: "Rock type", mode: "principal", isApplicable: () => true },
  { key: "consistency", label: "Consistency", mode: "adjacentRange", isApplicable: hasConsistency },
  { key: "density", label: "Density", mode: "adjacentRange", isApplicable: hasDensity },
  { key: "strength", label: "Strength", mode: "adjacentRange", isApplicable: isRock },
  { key: "color", label: "Colour", mode: "multiple", isApplicable: hasPrincipal },
  { key: "secondary", label: "Secondary soil", mode: "multiple", isApplicable: isSoil },
  { key: "origin", label: "Made ground or topsoil", mode: "single", isApplicable: () => true },
  { key: "structure", label: "Structure", mode: "multiple", isApplicable: hasPrincipal },
  { key: "sandSize", label: "Sand size", mode: "range", isApplicable: hasSand },
  { key: "gravelShape", label: "Gravel shape", mode: "range", isApplicable: hasClasts },
  { key: "gravelSize", label: "Gravel size", mode: "range", isApplicable: hasGravel },
  { key: "gravelLithology", label: "Gravel of", mode: "multiple", isApplicable: hasClasts },
  { key: "grainSize", label: "Grain size", mode: "range", isApplicable: isRock },
  { key: "cobbleContent", label: "Cobbles", mode: "single", isApplicable: isSoil },
  { key: "inclusions", label: "Also contains", mode: "multiple", isApplicable: isSoil },
  { key: "inclusionFrequency", label: "How much", mode: "single", isApplicable: hasInclusions },
  { key: "weathering", label: "Weathering", mode: "single", isApplicable: isRock },
  { key: "discontinuities", label: "Discontinuities", mode: "range", isApplicable: isRock },
  { key: "observations", label: "Odour and staining", mode: "multiple", isApplicable: hasPrincipal },
  { key: "geologicalUnit", label: "Geological unit", mode: "single", isApplicable: hasPrincipal },
];

/** Whether the selected principal soil is one of `materialKeys`. */
export function isPrincipalSoil(
  selection: Selection,
  materialKeys: readonly MaterialKey[],
): boolean {
  return materialKeys.includes(resolveMaterial({ description: selection.soil?.[0] }).key);
}

function isSoil(selection: Selection): boolean {
  return Boolean(selection.soil?.length);
}

function isRock(selection: Selection): boolean {
  return Boolean(selection.rock?.length);
}

function hasPrincipal(selection: Selection): boolean {
  return isSoil(selection) || isRock(selection);
}

function hasConsistency(selection: Selection): boolean {
  return isSoil(selection) && !isPrincipalSoil(selection, COARSE_SOILS);
}

function hasDensity(selection: Selection): boolean {
  return isSoil(selection) && !isPrincipalSoil(selection, FINE_SOILS);
}

function hasSand(selection: Selection): boolean {
  return isPrincipalSoil(selection, SAND_SOILS) || hasSecondary(selection, "sandy");
}

function hasGravel(selection: Selection): boolean {
  return isPrincipalSoil(selection, GRAVEL_SOILS) || hasSecondary(selection, "gravelly");
}

function hasClasts(selection: Selection): boolean {
  return hasGravel(selection) || isPrincipalSoil(selection, VERY_COARSE_SOILS);
}

function hasInclusions(selection: Selection): boolean {
  return isSoil(selection) && Boolean(selection.inclusions?.length);
}

function hasSecondary(selection: Selection, adjective: string): boolean {
  return isSoil(selection) && (selection.secondary ?? []).some((term) => term.endsWith(adjective));
}
