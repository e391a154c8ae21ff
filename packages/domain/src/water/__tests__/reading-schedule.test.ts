import { randomUUID } from "node:crypto";

import type { LogRecord } from "@rockhead/api-client";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { addMinutes } from "date-fns/addMinutes";

import { findNextWaterReading } from "..";

const LOCATION = buildLocation(randomUUID());
const STRUCK_AT = new Date("2027-01-08T10:00:00Z");

function buildStrike(top: number, minutesLater = 0): LogRecord {
  const struckAt = addMinutes(STRUCK_AT, minutesLater).toISOString();
  return buildRecord(LOCATION, { tableKey: "waterStrikes", values: { top, struckAt } });
}

function buildReading(top: number, elapsedMinutes: number): LogRecord {
  return buildRecord(LOCATION, { tableKey: "waterReadings", values: { top, elapsedMinutes } });
}

function findReadingAfter(minutes: number, records: LogRecord[]) {
  return findNextWaterReading(records, addMinutes(STRUCK_AT, minutes));
}

test("the first reading is due five minutes after the strike", () => {
  expect(findReadingAfter(2, [buildStrike(3.4)])).toEqual({
    strikeDepth: 3.4,
    elapsedMinutes: 5,
    remainingSeconds: 180,
  });
});

test.each([
  [9, 5],
  [10, 10],
  [24, 20],
])(
  "%i minutes after a strike without readings, the %i minute reading is due",
  (minutes, elapsedMinutes) => {
    expect(findReadingAfter(minutes, [buildStrike(3.4)])).toMatchObject({
      elapsedMinutes,
      remainingSeconds: 0,
    });
  },
);

test("a saved reading starts the countdown to the next", () => {
  expect(findReadingAfter(6, [buildStrike(3.4), buildReading(3.4, 5)])).toMatchObject({
    elapsedMinutes: 10,
    remainingSeconds: 240,
  });
});

test("a reading of another strike does not count", () => {
  expect(findReadingAfter(6, [buildStrike(3.4), buildReading(1.5, 5)])?.elapsedMinutes).toBe(5);
});

test("of two strikes, the one whose reading is due first is timed", () => {
  const records = [buildStrike(3.4), buildReading(3.4, 5), buildStrike(3.9, 3)];
  expect(findReadingAfter(6, records)?.strikeDepth).toBe(3.9);
});

test.each<[string, number, LogRecord[]]>([
  ["after the 20 minute reading", 21, [buildStrike(3.4), buildReading(3.4, 20)]],
  ["for an old strike", 25, [buildStrike(3.4)]],
  ["for a strike dated in the future", -60, [buildStrike(3.4)]],
  ["for a deleted strike", 2, [{ ...buildStrike(3.4), deleted: true }]],
])("no reading is scheduled %s", (_, minutes, records) => {
  expect(findReadingAfter(minutes, records)).toBeNull();
});

test("a strike without a time is timed from its creation", () => {
  const strike = { ...buildStrike(3.4), values: { top: 3.4 }, createdAt: STRUCK_AT.toISOString() };
  expect(findReadingAfter(1, [strike])?.remainingSeconds).toBe(240);
});
