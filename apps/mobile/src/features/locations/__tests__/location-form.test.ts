import type { Location } from "@rockhead/api-client";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject } from "@rockhead/dev/fixtures/synced-rows";
import type { DepthUnit } from "@rockhead/domain/units";

import type { FormEdits } from "../form-types";
import { evaluateDraft, rebaseDraft } from "../location-form";

const project = buildProject();
const outlines = [
  buildLocation(project.id, { locId: "BH07" }),
  buildLocation(project.id, { locId: "TP2", activityCode: "TP" }),
];

function evaluateEdits(
  edits: FormEdits,
  before: Location | null = null,
  depthUnit: DepthUnit = "m",
) {
  return evaluateDraft({ before, edits, depthUnit }, { project, pack: STANDARD_PACK, outlines });
}

test.each([
  [{}, { locId: "BH08", type: "CP" }],
  [{ activityCode: "TP" }, { locId: "TP3", type: "TP" }],
])("the ID and type of a new location follow the activity in %j", (edits, expectedFields) => {
  expect(evaluateEdits(edits).location).toMatchObject(expectedFields);
});

test("a typed ID and a chosen type no longer follow the activity", () => {
  const edits = { locId: "BH20", type: "CP+RC", activityCode: "RC" };

  expect(evaluateEdits(edits).location).toMatchObject(edits);
});

test("a stored combined type stays when the activity changes", () => {
  const before = buildLocation(project.id, { type: "CP+RC" });

  expect(evaluateEdits({ activityCode: "RC" }, before).location).toEqual({
    ...before,
    activityCode: "RC",
  });
});

test("in feet, a typed length is converted and untouched fields are unchanged", () => {
  const before = buildLocation(project.id, {
    groundLevel: 12.345,
    lat: 53.123456789,
    lon: -1.987654321,
    gpsAccuracyM: 3.21,
    positionSource: "gps",
  });

  expect(evaluateEdits({ plannedDepth: "10" }, before, "ft").location).toEqual({
    ...before,
    plannedDepth: 3.048,
  });
});

test("a ground level may be negative and use a decimal comma", () => {
  expect(evaluateEdits({ groundLevel: "-1,25" }).location.groundLevel).toBe(-1.25);
});

test.each<[FormEdits, string, RegExp]>([
  [{ locId: " " }, "locId", /Enter an ID/],
  [{ locId: "BHÅ1" }, "locId", /barcode can’t hold/],
  [{ locId: "tp2" }, "locId", /already has a location TP2/],
  [{ plannedDepth: "abc" }, "plannedDepth", /Enter a number/],
  [{ plannedDepth: "0" }, "plannedDepth", /more than 0/],
  [{ finalDepth: "-1" }, "finalDepth", /negative/],
  [{ lat: "91", lon: "0" }, "lat", /90/],
  [{ lat: "53.8" }, "lon", /longitude too/],
])("%j is refused at %s", (edits, fieldKey, expectedMessage) => {
  expect(evaluateEdits(edits).errors).toEqual({
    [fieldKey]: expect.stringMatching(expectedMessage),
  });
});

test("problems that arrived by sync do not block an unrelated edit", () => {
  const before = buildLocation(project.id, { locId: "TP2", plannedDepth: 0, lat: 53.8 });

  expect(evaluateEdits({ groundLevel: "4" }, before).errors).toEqual({});
});

test("a draft takes unedited fields from a newer version of the location", () => {
  const before = buildLocation(project.id, { plannedDepth: 10 });
  const current = { ...before, plannedDepth: 12, groundLevel: 4, lat: 53.8, lon: -1.5 };

  const draft = rebaseDraft({ before, edits: { plannedDepth: "15" }, depthUnit: "m" }, current);

  expect(draft.before).toEqual({ ...current, plannedDepth: 10 });
});

test("a draft never combines an edited coordinate with a newer position", () => {
  const before = buildLocation(project.id, { lat: 53.1, lon: -1.1 });
  const current = { ...before, lat: 53.8, lon: -1.5 };

  const draft = rebaseDraft({ before, edits: { lat: "53.2" }, depthUnit: "m" }, current);

  expect(draft.before).toEqual(before);
});
