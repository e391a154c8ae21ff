import { buildDispatch } from "@rockhead/dev/fixtures/dispatches";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { EMPTY_DRAFT, findDraftErrors, setMembership } from "../dispatch-form";
import { listRecentValues } from "../dispatch-presentation";
import { resolveScan } from "../resolve-scan";
import { formatTests, parseTests } from "../tests-form";

const sample = buildRecord(buildLocation("project"), { tableKey: "samples", values: {} });

test("a dispatch needs a laboratory and a signature", () => {
  expect(Object.keys(findDraftErrors({ ...EMPTY_DRAFT, laboratory: " " }))).toEqual([
    "laboratory",
    "signature",
  ]);
});

test("choosing a sample twice lists it once", () => {
  expect(setMembership(["a"], ["a", "b"], true)).toEqual(["a", "b"]);
});

test("recent laboratories are offered once each, newest first", () => {
  const dispatches = ["B", "A", "B", ""].map((laboratory) => buildDispatch({ laboratory }));
  expect(listRecentValues(dispatches, "laboratory")).toEqual(["B", "A"]);
});

test("chosen and typed tests read back as they were entered", () => {
  const draft = { commonTests: ["TPH", "CBR"], otherText: "Suite E, 1,2-DCE" };
  expect(parseTests(formatTests(draft))).toEqual(draft);
});

test.each([
  ["No sample", [], []],
  ["2 samples", [sample, { ...sample, id: "other" }], []],
  ["sent, on form D1", [{ ...sample, values: { dispatchRef: "D1" } }], []],
  ["already chosen", [sample], [sample.id]],
])("a scan that reports %j adds nothing", (message, matches, chosenIds) => {
  expect(resolveScan("P01-BH1-S1", matches, chosenIds)).toEqual({
    tone: expect.any(String),
    message: expect.stringContaining(message),
  });
});
