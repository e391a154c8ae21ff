import { roundNumber } from "@rockhead/domain/numbers";

import { createEntry } from "../entries/entry";
import {
  BRITISH_NATIONAL_GRID,
  type Lithology,
  type LocationSpec,
  type ProjectSpec,
} from "../project-spec";
import { varyNumber } from "../variation";

const LOCATION_COUNT = 12;
const COAL_MEASURES = { kind: "rock", geologyUnit: "Pennine Middle Coal Measures" } as const;

const TOPSOIL: Lithology = {
  kind: "surface",
  geologyUnit: "Topsoil",
  descriptions: ["Stubble over soft dark brown slightly gravelly sandy CLAY. (TOPSOIL)"],
};

const TILL: Lithology = {
  kind: "fine",
  geologyUnit: "Glacial Till",
  nValue: 22,
  descriptions: [
    "Stiff fissured dark greyish brown slightly sandy slightly gravelly CLAY with low cobble content. Sand is fine to coarse. Gravel is subangular to subrounded fine to coarse of sandstone, mudstone and coal. Fissures are closely spaced, subvertical and gleyed light grey. (GLACIAL TILL)",
    "Firm becoming stiff brown mottled grey slightly sandy gravelly CLAY with occasional lenses of orangish brown fine sand up to 40 mm thick. Gravel is angular to subrounded fine to coarse of sandstone and ironstone. (GLACIAL TILL)",
  ],
};

const GRAVEL: Lithology = {
  kind: "coarse",
  geologyUnit: "Glaciofluvial Deposits",
  nValue: 40,
  descriptions: [
    "Dense yellowish brown slightly clayey very sandy subangular to rounded fine to coarse GRAVEL of sandstone and quartzite with medium cobble content. (GLACIOFLUVIAL DEPOSITS)",
  ],
};

const MUDSTONE: Lithology = {
  ...COAL_MEASURES,
  rqdPercent: 35,
  descriptions: [
    "Very weak thinly laminated dark grey MUDSTONE with occasional ironstone nodules up to 30 mm. Partially weathered, with orangish brown staining penetrating up to 5 mm from fractures. Set 1: bedding fractures at 5 to 10 degrees, very closely to closely spaced, planar, smooth, with a smear of soft grey clay. Set 2: joints at 70 to 85 degrees, medium spaced, undulating, rough and tight.",
    "Extremely weak to very weak thickly laminated grey MUDSTONE with frequent carbonised plant remains. Distinctly weathered and locally recovered as clayey angular gravel. Bedding fractures are subhorizontal, very closely spaced, planar and polished.",
  ],
};

const COAL: Lithology = {
  ...COAL_MEASURES,
  rqdPercent: 0,
  descriptions: [
    "Very weak bright black COAL with pyrite on cleat surfaces. Recovered non-intact as angular fine to coarse fragments.",
  ],
};

const SILTSTONE: Lithology = {
  ...COAL_MEASURES,
  rqdPercent: 62,
  descriptions: [
    "Weak to medium strong thinly bedded grey SILTSTONE with closely spaced thin laminae of light grey fine grained sandstone. Unweathered. Bedding fractures at 5 degrees are closely to medium spaced, planar, smooth and clean.",
  ],
};

const SANDSTONE: Lithology = {
  ...COAL_MEASURES,
  rqdPercent: 84,
  descriptions: [
    "Strong medium bedded light grey fine to medium grained micaceous SANDSTONE with occasional carbonaceous laminae. Unweathered. Set 1: bedding fractures at 5 to 15 degrees, medium spaced, planar, rough and clean. Set 2: joints at 80 degrees, widely spaced, stepped and rough, with calcite up to 2 mm thick.",
    "Medium strong to strong cross-bedded light brownish grey medium grained SANDSTONE with rare mudstone clasts up to 20 mm. Fractures are medium spaced, subhorizontal, undulating, rough and iron-stained.",
    "Strong thickly bedded light grey fine grained SANDSTONE. Unweathered. Fractures are medium to widely spaced, planar, rough and tight.",
  ],
};

/** A finished job: one cored hole at each pier and abutment across a valley. */
export const VIADUCT: ProjectSpec = {
  code: "P12",
  name: "Eastern Link Road Viaduct",
  clientName: "Harthwaite County Highways",
  epsgCode: BRITISH_NATIONAL_GRID,
  packVersion: 1,
  locations: Array.from({ length: LOCATION_COUNT }, (_, index) => buildCoredHole(index)),
};

function buildCoredHole(index: number): LocationSpec {
  const locId = `BH${101 + index}`;
  const spansFromRiver = Math.abs(index - (LOCATION_COUNT - 1) / 2);
  const plannedDepth = spansFromRiver < 3 ? 40 : 30;
  const rockhead = varyNumber(7.5, locId, 1);
  const getDepth = (belowRockhead: number): number => roundNumber(rockhead + belowRockhead, 1);
  const seamOffset = 5 + index * 0.4;
  return {
    locId,
    activityCode: "RC",
    status: "complete",
    isReviewed: true,
    plannedDepth,
    position: [440500 + index * 38, 404200 + index * index * 1.5, 41 + spansFromRiver * 2.5],
    start: [50 - index * 3, 8],
    strata: [
      [0.3, TOPSOIL],
      [getDepth(-2.2), TILL],
      [rockhead, GRAVEL],
      [getDepth(seamOffset), MUDSTONE],
      [getDepth(seamOffset + 0.8), COAL],
      [getDepth(seamOffset + 7), SILTSTONE],
      [plannedDepth, SANDSTONE],
    ],
    waterStrike: [getDepth(-2.2), getDepth(-3.1)],
    responseZone: index % 3 === 0 ? [25, 28] : undefined,
    entries:
      index % 4 === 0
        ? [createEntry("standingTime", { durationMinutes: 90, reason: "Access" })]
        : [],
  };
}
