import type { Lithology } from "../project-spec";

export const TOPSOIL: Lithology = {
  kind: "surface",
  geologyUnit: "Topsoil",
  descriptions: [
    "Grass over soft dark brown sandy CLAY with rootlets. (TOPSOIL)",
    "Rough grass over dark brown slightly gravelly clayey fine SAND with frequent rootlets. (TOPSOIL)",
  ],
};

export const MADE_GROUND: Lithology = {
  kind: "madeGround",
  geologyUnit: "Made Ground",
  nValue: 7,
  descriptions: [
    "MADE GROUND: Dark grey sandy angular fine to coarse GRAVEL of brick and concrete.",
    "MADE GROUND: Firm brown slightly sandy gravelly CLAY. Gravel is angular fine to coarse of brick, tile and clinker.",
    "MADE GROUND: Greyish brown gravelly fine to coarse SAND with occasional glass and ash.",
  ],
};

export const CLAY: Lithology = {
  kind: "fine",
  geologyUnit: "Alluvium",
  nValue: 9,
  descriptions: [
    "Firm orangish brown mottled grey slightly sandy CLAY. (ALLUVIUM)",
    "Soft to firm greyish brown silty CLAY with rare shells. (ALLUVIUM)",
    "Firm thinly laminated brown mottled bluish grey slightly sandy CLAY with occasional decayed rootlets. (ALLUVIUM)",
  ],
};

export const PEAT: Lithology = {
  kind: "fine",
  geologyUnit: "Alluvium",
  nValue: 3,
  descriptions: ["Spongy dark brown fibrous PEAT with occasional wood fragments. (ALLUVIUM)"],
};

export const SAND: Lithology = {
  kind: "coarse",
  geologyUnit: "River Terrace Deposits",
  nValue: 18,
  descriptions: [
    "Medium dense yellowish brown slightly gravelly fine to medium SAND.",
    "Medium dense orangish brown silty fine to coarse SAND with rare pockets of soft grey clay.",
  ],
};

export const GRAVEL: Lithology = {
  kind: "coarse",
  geologyUnit: "River Terrace Deposits",
  nValue: 39,
  descriptions: [
    "Dense brown very sandy subrounded fine to coarse GRAVEL of flint.",
    "Dense greyish brown sandy subangular to rounded fine to coarse GRAVEL of flint and quartzite with low cobble content.",
  ],
};

export const WEATHERED_MUDSTONE: Lithology = {
  kind: "rock",
  geologyUnit: "Mercia Mudstone Group",
  rqdPercent: 30,
  descriptions: [
    "Extremely weak reddish brown mottled greenish grey MUDSTONE. Distinctly weathered. Fractures are very closely spaced, planar and smooth, with clay infill.",
  ],
};

export const MUDSTONE: Lithology = {
  kind: "rock",
  geologyUnit: "Mercia Mudstone Group",
  rqdPercent: 70,
  descriptions: [
    "Very weak to weak thinly bedded reddish brown MUDSTONE with occasional gypsum veins up to 10 mm. Fractures are closely to medium spaced, subhorizontal, planar and clean.",
  ],
};
