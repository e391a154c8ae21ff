import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";

import { findBoundaryMoves, validateRecord } from "../validate-record";
import { buildInput, buildStratum } from "./validation-fixtures";

test("an overlap is critical and offers to start at the other base", () => {
  const input = buildInput({ top: 1, base: 2 }, { records: [buildStratum(0, 1.2)] });
  expect(validateRecord(input)).toEqual([
    {
      ruleId: "overlap",
      severity: "critical",
      fieldKey: "top",
      message: "Overlaps the stratum at 0.00 – 1.20 m.",
      isPreexisting: false,
      fix: { label: "Start at 1.20 m", values: { top: 1.2 } },
    },
  ]);
});

test("an overlap with the stratum below offers to end at its top", () => {
  const input = buildInput({ top: 1, base: 2.5 }, { records: [buildStratum(2, 3)] });
  expect(validateRecord(input)).toMatchObject([
    { fieldKey: "base", fix: { label: "End at 2.00 m", values: { base: 2 } } },
  ]);
});

test.each([
  ["a touching stratum", buildStratum(0, 0.1 + 0.2)],
  ["a deleted stratum", buildStratum(0, 1, { deleted: true })],
  ["another location's stratum", buildStratum(0, 1, { locationId: "other" })],
  ["another table's record", buildStratum(0, 1, { tableKey: "drillersLog" })],
])("%s is not an overlap", (_title, record) => {
  expect(validateRecord(buildInput({ top: 0.3, base: 2 }, { records: [record] }))).toEqual([]);
});

test("strata forbid overlaps whatever the pack says", () => {
  const table = { ...getStandardTable("strata"), forbidsOverlap: false };
  const input = buildInput({ top: 1, base: 2 }, { table, records: [buildStratum(0, 3)] });
  expect(validateRecord(input)).toMatchObject([{ ruleId: "overlap" }]);
});

test("other tables allow overlaps by default", () => {
  const records = [buildStratum(0, 3, { tableKey: "details" })];
  const input = buildInput({ top: 1, base: 2 }, { table: getStandardTable("details"), records });
  expect(validateRecord(input)).toEqual([]);
});

test.each([
  ["keeps", 1, true],
  ["shortens", 1.1, true],
  ["lengthens", 0.9, false],
])(
  "an edit that %s a stored overlap (top %d) has isPreexisting %p",
  (_title, top, isPreexisting) => {
    const storedRecord = buildStratum(1, 2);
    const records = [buildStratum(0, 1.2), storedRecord];
    expect(validateRecord(buildInput({ top, base: 3 }, { storedRecord, records }))).toMatchObject([
      { isPreexisting },
    ]);
  },
);

describe("a shared boundary", () => {
  const storedRecord = buildStratum(1, 2);
  const lowerStratum = buildStratum(2, 3);
  const edit = { storedRecord, records: [buildStratum(0, 1), storedRecord, lowerStratum] };

  test("offers to move the neighbour when it is lowered", () => {
    expect(findBoundaryMoves(buildInput({ top: 1, base: 2.5 }, edit))).toEqual([
      {
        label: "Move the top of the stratum below to 2.50 m",
        record: { ...lowerStratum, top: 2.5, values: { top: 2.5, base: 3 } },
      },
    ]);
  });

  test("offers to move the neighbour when it would leave a gap", () => {
    expect(findBoundaryMoves(buildInput({ top: 1.5, base: 2 }, edit))).toMatchObject([
      { label: "Move the base of the stratum above to 1.50 m" },
    ]);
  });

  test("is no overlap once the move is accepted", () => {
    const input = buildInput({ top: 0.5, base: 2.5 }, { ...edit, movesNeighbors: true });
    expect(validateRecord(input)).toEqual([]);
  });

  test("is not moved if the neighbour would have no thickness", () => {
    expect(findBoundaryMoves(buildInput({ top: 1, base: 3 }, edit))).toEqual([]);
  });
});

test.each([
  [2.1, 1],
  [2.5, 0],
])(
  "a base of %d offers %d moves of a 2 to 3 m core run that recovered 0.9 m",
  (base, moveCount) => {
    const storedRecord = buildStratum(1, 2, { tableKey: "coreRuns" });
    const lowerRun = buildStratum(2, 3, {
      tableKey: "coreRuns",
      values: { top: 2, base: 3, recovered: 0.9 },
    });
    const edit = { table: getStandardTable("coreRuns"), storedRecord, records: [lowerRun] };
    expect(findBoundaryMoves(buildInput({ top: 1, base }, edit))).toHaveLength(moveCount);
  },
);
