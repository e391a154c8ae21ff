import type { FieldValue } from "@rockhead/api-client";

import { suggestLegendCode } from "./legend-codes";
import { getMaterial, type Material, type MaterialKey } from "./materials";

/** Inclusive ranges of legend codes. The first range that contains a code applies. */
const CODE_RANGES: readonly (readonly [first: number, last: number, key: MaterialKey])[] = [
  [101, 101, "topsoil"],
  [103, 103, "asphalt"],
  [104, 104, "concrete"],
  [102, 199, "madeGround"],
  [201, 299, "clay"],
  [301, 399, "silt"],
  [430, 430, "sandAndGravel"],
  [401, 499, "sand"],
  [501, 599, "gravel"],
  [601, 699, "peat"],
  [730, 731, "boulders"],
  [701, 799, "cobbles"],
  [801, 801, "mudstone"],
  [802, 802, "siltstone"],
  [803, 803, "sandstone"],
  [804, 804, "limestone"],
  [805, 805, "chalk"],
  [806, 806, "coal"],
  [807, 808, "conglomerate"],
  [809, 814, "crystallineRock"],
  [815, 899, "otherRock"],
  [999, 999, "void"],
];

/** The material of a stratum's `values`: by its legend code, or else by its description. */
export function resolveMaterial(values: {
  readonly legendCode?: FieldValue | null;
  readonly description?: FieldValue | null;
}): Material {
  const { legendCode, description } = values;
  const key =
    findMaterialKey(legendCode) ??
    findMaterialKey(typeof description === "string" ? suggestLegendCode(description) : null);
  return getMaterial(key ?? "unknown");
}

function findMaterialKey(legendCode: FieldValue | null | undefined): MaterialKey | undefined {
  const code = Number(legendCode);
  return CODE_RANGES.find(([first, last]) => code >= first && code <= last)?.[2];
}
