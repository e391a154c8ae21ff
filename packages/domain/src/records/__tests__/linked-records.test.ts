import { getStandardTable, STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { createSptValue } from "../../spt";
import { getLinkedRecordOffers } from "../linked-records";

const LOCATION = buildLocation("project");
const SPOON_TEST = buildRecord(LOCATION, { tableKey: "spt", values: { top: 2.2, type: "S" } });

test("an SPT with a spoon offers its sample", () => {
  expect(getLinkedRecordOffers(STANDARD_PACK, SPOON_TEST, [])).toEqual([
    { table: getStandardTable("samples"), prefilledValues: { top: 2.2, base: 2.65, type: "D" } },
  ]);
});

test("an SPT with a cone offers nothing", () => {
  const coneTest = { ...SPOON_TEST, values: { top: 2.2, type: "C" } };
  expect(getLinkedRecordOffers(STANDARD_PACK, coneTest, [])).toEqual([]);
});

test("a sample that is already logged is not offered again", () => {
  const sample = buildRecord(LOCATION, { tableKey: "samples", values: { top: 2.2, base: 2.65 } });
  expect(getLinkedRecordOffers(STANDARD_PACK, SPOON_TEST, [sample])).toEqual([]);
});

describe("after a refusal at 260 mm", () => {
  const spt = createSptValue([8, 12, 30, 20], [75, 75, 75, 35]);
  const refusedTest = { ...SPOON_TEST, values: { ...SPOON_TEST.values, spt } };

  test("the offered sample ends at the penetration", () => {
    expect(getLinkedRecordOffers(STANDARD_PACK, refusedTest, [])).toMatchObject([
      { prefilledValues: { top: 2.2, base: 2.46 } },
    ]);
  });

  test.each([2.46, 2.65])("a sample that is logged to %d m is not offered again", (base) => {
    const sample = buildRecord(LOCATION, { tableKey: "samples", values: { top: 2.2, base } });
    expect(getLinkedRecordOffers(STANDARD_PACK, refusedTest, [sample])).toEqual([]);
  });
});
