import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";

import { groupSampleDetails } from "../sample-presentation";

const TABLE = getStandardTable("samples");

test("details leave out blank fields, the ref and the depths", () => {
  const values = { top: 2.2, base: 2.65, ref: "S3", container: "Liner", blowCount: 0 };

  expect(groupSampleDetails(TABLE, { values }, "m").general).toMatchObject([
    { label: "Container", text: "Liner" },
    { label: "Blows", text: "0" },
  ]);
});

test("the values of a dispatch form a group of their own", () => {
  const values = { dispatchRef: "D1", laboratory: "Northern Soils" };

  expect(groupSampleDetails(TABLE, { values }, "m")).toMatchObject({
    general: [],
    dispatch: [{ text: "D1" }, { text: "Northern Soils" }],
  });
});

test("a dispatch is shown when the pack has no fields for it", () => {
  const values = { carrier: "Site van" };

  expect(groupSampleDetails({ ...TABLE, fields: [] }, { values }, "m").dispatch).toMatchObject([
    { label: "Carrier", text: "Site van" },
  ]);
});
