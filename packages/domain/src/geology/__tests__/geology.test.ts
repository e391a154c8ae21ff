import { LEGEND_LABELS, resolveBackfillMaterial, resolveMaterial, suggestLegendCode } from "..";
import { MATERIAL_STYLES } from "../materials";

test.each([
  ["Firm dark brown slightly sandy CLAY.", "203"],
  ["Stiff gravelly sandy CLAY. Gravel is of silty sandstone.", "220"],
  ["Dense brown silty very sandy fine to coarse GRAVEL of flint.", "520"],
  ["Dense brown silty SAND and GRAVEL.", "430"],
  ["Weak sand coloured SANDSTONE.", "803"],
  ["Strong grey GRANITE.", "811"],
  ["MADE GROUND: Dark grey gravelly SAND.", "102"],
  ["Grass over soft sandy CLAY. (Topsoil)", "101"],
  ["Soft CLAY with pockets of topsoil.", "201"],
  ["stiff brown clay with gravel", "201"],
  ["Hard drilling", null],
])("%s has the legend code %s", (description, expectedCode) => {
  expect(suggestLegendCode(description)).toBe(expectedCode);
});

test("a legend code takes precedence over the description", () => {
  expect(resolveMaterial({ legendCode: "413", description: "Firm CLAY." }).key).toBe("sand");
});

test("a company's own legend code falls back to the description", () => {
  expect(resolveMaterial({ legendCode: "NR33", description: "Firm CLAY." }).key).toBe("clay");
});

test("a stratum without a code or a description is not classified", () => {
  expect(resolveMaterial({}).key).toBe("unknown");
});

test("every listed legend code has a material", () => {
  const keys = Object.keys(LEGEND_LABELS).map((legendCode) => resolveMaterial({ legendCode }).key);
  expect(keys).not.toContain("unknown");
});

test("every material has its own hatch", () => {
  const hatchPaths = Object.values(MATERIAL_STYLES).map(([, , hatchPath]) => hatchPath);
  expect(new Set(hatchPaths).size).toBe(hatchPaths.length);
});

test.each([
  ["903", "bentonite"],
  ["Cement bentonite grout", "grout"],
  ["Pea gravel", "gravel"],
  ["", "unknown"],
])("the backfill %j is %s", (text, expectedKey) => {
  expect(resolveBackfillMaterial(text).key).toBe(expectedKey);
});
