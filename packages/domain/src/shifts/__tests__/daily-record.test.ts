import { randomUUID } from "node:crypto";

import type { LogRecord } from "@rockhead/api-client";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { buildDailyRecord, summarizeShift } from "..";
import { createUkStandardPack } from "../../pack-templates";

const LOCATION = buildLocation(randomUUID());
const SOURCE = { pack: createUkStandardPack(randomUUID), depthUnit: "m" } as const;
const SHIFT = buildShift("08:00", "16:30");

function toTimestamp(localTime: string): string {
  return new Date(`2026-03-02T${localTime}`).toISOString();
}

function buildTableRecord(
  localTime: string,
  tableKey: string,
  values: LogRecord["values"],
): LogRecord {
  return buildRecord(LOCATION, { tableKey, values, createdAt: toTimestamp(localTime) });
}

function buildShift(startTime: string, endTime?: string): LogRecord {
  return buildTableRecord(startTime, "shifts", {
    startedAt: toTimestamp(startTime),
    rig: "Rig 4",
    ...(endTime ? { endedAt: toTimestamp(endTime) } : {}),
  });
}

test("totals count the undeleted records created during the shift", () => {
  const records = [
    buildTableRecord("07:00", "samples", { top: 2 }),
    buildTableRecord("09:00", "samples", { top: 3 }),
    { ...buildTableRecord("09:10", "samples", { top: 30 }), deleted: true },
    buildTableRecord("10:00", "coreRuns", { top: 4.1, base: 5.6 }),
    buildTableRecord("11:00", "standingTime", { durationMinutes: 45 }),
    buildTableRecord("16:30:20", "standingTime", { durationMinutes: 30 }),
    buildTableRecord("17:00", "samples", { top: 9 }),
  ];
  expect(summarizeShift(SHIFT, records)).toMatchObject({
    startDepth: 2,
    endDepth: 5.6,
    drilledLength: 3.6,
    coredLength: 1.5,
    sampleCount: 1,
    standingMinutes: 75,
  });
});

test("the progress entry that opens a shift gives its start depth", () => {
  const records = [
    buildTableRecord("08:00", "progress", { top: 12 }),
    buildTableRecord("16:30", "progress", { top: 20 }),
  ];
  expect(summarizeShift(SHIFT, records).drilledLength).toBe(8);
});

test.each([
  ["08:00", 0],
  ["16:30", 12],
])("a lone progress entry of 12 m at %s means that %d m were drilled", (time, expectedLength) => {
  const records = [buildTableRecord(time, "progress", { top: 12 })];

  expect(summarizeShift(SHIFT, records).drilledLength).toBe(expectedLength);
});

test("a shift that was never ended excludes the next shift's records", () => {
  const openShift = buildShift("08:00");
  const records = [
    openShift,
    buildShift("13:00"),
    buildTableRecord("14:00", "samples", { top: 1 }),
  ];
  expect(summarizeShift(openShift, records).sampleCount).toBe(0);
});

test("the daily record states the hours and the shift's own fields", () => {
  expect(buildDailyRecord(SHIFT, { ...SOURCE, records: [] })).toMatchObject({
    hours: "08:00 – 16:30 (8 h 30 min)",
    details: [{ label: "Rig", text: "Rig 4" }],
  });
});

test("standing time is listed with its start and its reason", () => {
  const values = { durationMinutes: 45, reason: "Access", startedAt: toTimestamp("10:15") };
  const records = [buildTableRecord("11:00", "standingTime", values)];
  expect(buildDailyRecord(SHIFT, { ...SOURCE, records }).sections).toMatchObject([
    { title: "Standing time", rows: [{ label: "10:15", text: "Duration: 45 min · Access" }] },
  ]);
});
