import type { PackDefinition } from "@rockhead/api-client";

export type DescriptionSlotKey = keyof typeof DEFAULT_TERMS;
export type DescriptionTerms = Readonly<Record<DescriptionSlotKey, readonly string[]>>;

/** Terms are written as they appear inside a sentence. Terms that form ranges are in scale order. */
// prettier-ignore
const DEFAULT_TERMS = {
  soil: ["CLAY", "SILT", "SAND", "GRAVEL", "PEAT", "SAND and GRAVEL", "COBBLES", "BOULDERS"],
  rock: ["MUDSTONE", "SANDSTONE", "SILTSTONE", "LIMESTONE", "CHALK", "COAL", "GRANITE", "BASALT"],
  origin: ["MADE GROUND", "TOPSOIL"],
  consistency: ["very soft", "soft", "firm", "stiff", "very stiff"],
  density: ["very loose", "loose", "medium dense", "dense", "very dense"],
  strength: ["extremely weak", "very weak", "weak", "medium strong", "strong", "very strong"],
  structure: [
    "fissured", "sheared", "thinly laminated", "thickly laminated", "thinly bedded",
    "thickly bedded",
  ],
  color: [
    "light", "dark", "brown", "grey", "black", "orange", "mottled", "orangish", "reddish",
    "yellowish", "brownish", "greyish", "greenish", "bluish", "red", "yellow", "green", "blue",
    "white", "cream",
  ],
  secondary: [
    "slightly sandy", "sandy", "very sandy", "slightly gravelly", "gravelly", "very gravelly",
    "slightly silty", "silty", "very silty", "slightly clayey", "clayey", "very clayey",
    "slightly organic", "organic", "very organic",
  ],
  sandSize: ["fine", "medium", "coarse"],
  gravelShape: ["angular", "subangular", "subrounded", "rounded"],
  gravelSize: ["fine", "medium", "coarse"],
  gravelLithology: [
    "sandstone", "mudstone", "limestone", "flint", "quartzite", "chalk", "coal", "brick",
    "concrete",
  ],
  grainSize: ["fine", "medium", "coarse"],
  cobbleContent: ["low cobble content", "medium cobble content", "high cobble content"],
  inclusions: [
    "rootlets", "shell fragments", "pockets of sand", "pockets of clay", "brick fragments",
    "concrete fragments", "glass fragments", "ash", "clinker",
  ],
  inclusionFrequency: ["rare", "occasional", "frequent"],
  weathering: ["unweathered", "partially weathered", "distinctly weathered", "destructured"],
  discontinuities: ["very closely spaced", "closely spaced", "medium spaced", "widely spaced"],
  observations: [
    "slight hydrocarbon odour", "strong hydrocarbon odour", "organic odour", "iron staining",
    "black staining",
  ],
  geologicalUnit: [
    "ALLUVIUM", "GLACIAL TILL", "RIVER TERRACE DEPOSITS", "HEAD", "GLACIOFLUVIAL DEPOSITS",
    "WEATHERED BEDROCK",
  ],
} as const;

/** The default terms, in which each slot that `pack` lists is replaced as a whole. */
export function resolveDescriptionTerms(
  pack: Pick<PackDefinition, "descriptionTerms">,
): DescriptionTerms {
  return { ...DEFAULT_TERMS, ...pack.descriptionTerms };
}
