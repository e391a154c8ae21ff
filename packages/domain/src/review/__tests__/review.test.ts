import type { Location, LogRecord } from "@rockhead/api-client";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import {
  filterReviews,
  type LocationReviewInput,
  type RecordsReviewInput,
  type ReviewFilters,
  reviewLocation,
  reviewRecords,
  sortByLatestRecord,
} from "..";

interface Setup extends Partial<
  Omit<LocationReviewInput & RecordsReviewInput, "location" | "records" | "recordsReview">
> {
  readonly location?: Partial<Location>;
  readonly records?: readonly Partial<LogRecord>[];
}

const NO_POSITION = { lat: null, lon: null };
const REVIEWED_AT = "2026-03-03T09:00:00.000Z";

function buildReview(setup: Setup) {
  const location = buildLocation("project", { lat: 53, lon: -1, ...setup.location });
  const records = (setup.records ?? []).map((record) => buildRecord(location, record));
  const input = {
    pack: STANDARD_PACK,
    packsByVersion: new Map(),
    projectCode: "P01",
    depthUnit: "m" as const,
    duplicateSamples: [],
    hasDuplicateLocId: false,
    hasPositionConflict: false,
    hasUnreviewedEdit: false,
    ...setup,
    location,
    records,
  };
  return reviewLocation({ ...input, recordsReview: reviewRecords(input) });
}

function buildStratum(top: number, base: number, fields: Partial<LogRecord> = {}) {
  return { values: { top, base, description: "Firm CLAY" }, ...fields };
}

describe("issues", () => {
  test("touching strata at a known position have none", () => {
    expect(buildReview({ records: [buildStratum(0, 1), buildStratum(1, 2)] }).issues).toEqual([]);
  });

  test("an overlap is listed once, on the lower record", () => {
    expect(
      buildReview({ records: [buildStratum(0, 1.2), buildStratum(1, 2)] }).issues,
    ).toMatchObject([
      { kind: "overlap", message: "Overlaps the one at 0.00 – 1.20 m.", record: { top: 1 } },
    ]);
  });

  test("a gap is given in the user's units", () => {
    expect(
      buildReview({ records: [buildStratum(3.048, 4)], depthUnit: "ft" }).issues,
    ).toMatchObject([{ kind: "gap", message: "No stratum covers 0.00 – 10.00 ft." }]);
  });

  test("a warning without a reason is a broken rule", () => {
    const { issues } = buildReview({
      location: { plannedDepth: 10 },
      records: [buildStratum(0, 16)],
    });
    expect(issues).toMatchObject([{ kind: "brokenRule", severity: "warning" }]);
  });

  test("a warning with a reason is only an override", () => {
    const overriddenWarnings = [
      { ruleId: "planned-depth", message: "Too deep.", reason: "No rock yet" },
    ];
    const { issues } = buildReview({
      location: { plannedDepth: 10 },
      records: [buildStratum(0, 16, { overriddenWarnings })],
    });
    expect(issues).toMatchObject([{ kind: "override", reason: "No rock yet" }]);
  });

  test("a record is checked against the rules of its own pack version", () => {
    const rule = {
      id: "thin",
      table: "strata",
      expression: "base - top < 1",
      severity: "critical" as const,
      message: "Too thick.",
    };
    const { issues } = buildReview({
      records: [buildStratum(0, 2), buildStratum(2, 4, { packVersion: 2 })],
      pack: { ...STANDARD_PACK, rules: [rule] },
      packsByVersion: new Map([[1, STANDARD_PACK]]),
    });
    expect(issues).toMatchObject([{ message: "Too thick.", record: { packVersion: 2 } }]);
  });

  test("critical ones come first", () => {
    const { issues } = buildReview({
      location: { plannedDepth: 1 },
      records: [buildStratum(0, 2), buildStratum(1, 0.5)],
    });
    expect(issues.map(({ severity }) => severity)).toEqual(["critical", "warning"]);
  });

  test.each<[string, Setup, string[]]>([
    [
      "an active location without a position",
      { location: NO_POSITION },
      ["No position has been recorded."],
    ],
    [
      "an unstarted location without a position",
      { location: { ...NO_POSITION, status: "planned" } },
      [],
    ],
    ["a position on a local grid", { location: { ...NO_POSITION, easting: 0, northing: 0 } }, []],
    [
      "work at a planned position",
      { location: { positionSource: "planned" } },
      ["The position is still the planned one."],
    ],
    [
      "a position conflict",
      { hasPositionConflict: true },
      ["Two positions are waiting for a choice."],
    ],
  ])("of %s", (_, setup, expectedMessages) => {
    expect(buildReview(setup).issues.map(({ message }) => message)).toEqual(expectedMessages);
  });
});

test("contributions count each user's records, latest save first", () => {
  const { contributions } = buildReview({
    records: [
      { updatedBy: "erin" },
      { updatedBy: "dan" },
      { updatedBy: "dan", updatedAt: REVIEWED_AT },
    ],
  });
  expect(contributions).toMatchObject([
    { userId: "dan", editedAt: REVIEWED_AT, tableCounts: [{ tableKey: "strata", recordCount: 2 }] },
    { userId: "erin" },
  ]);
});

describe("a project's reviews", () => {
  const reviews = [
    buildReview({ location: { locId: "BH1", reviewedAt: REVIEWED_AT } }),
    buildReview({
      location: { locId: "BH2" },
      records: [buildStratum(1, 2, { updatedBy: "dan" })],
    }),
    buildReview({
      location: { locId: "TP1", ...NO_POSITION },
      records: [{ updatedAt: REVIEWED_AT }],
    }),
  ];

  test.each<[ReviewFilters, string[]]>([
    [{ status: "reviewed" }, ["BH1"]],
    [{ issueKind: "any" }, ["BH2", "TP1"]],
    [{ issueKind: "position" }, ["TP1"]],
    [{ userId: "dan" }, ["BH2"]],
    [{ status: "unreviewed", searchText: " bh" }, ["BH2"]],
  ])("filtered by %j are %j", (filters, expectedIds) => {
    expect(filterReviews(reviews, filters).map(({ location }) => location.locId)).toEqual(
      expectedIds,
    );
  });

  test("sort by their latest record, with empty locations last", () => {
    expect(sortByLatestRecord(reviews).map(({ location }) => location.locId)).toEqual([
      "TP1",
      "BH2",
      "BH1",
    ]);
  });
});
