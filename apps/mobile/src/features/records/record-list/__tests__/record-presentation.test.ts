import { randomUUID } from "node:crypto";

import type { LogRecord } from "@rockhead/api-client";
import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { describeRecord } from "../record-presentation";

const NOW = new Date(2027, 0, 8, 18);

function describeValues(tableKey: string, values: LogRecord["values"]) {
  const record = buildRecord(buildLocation(randomUUID()), { tableKey, values });
  return describeRecord(record, getStandardTable(tableKey), "m", NOW);
}

test("a core run shows its depths and its calculated recovery", () => {
  expect(describeValues("coreRuns", { top: 2, base: 3.5, recovered: 1.2 })).toEqual({
    title: "2.00 – 3.50 m",
    summary: "Recovery 80.0%",
  });
});

test("a shift shows its times once, as its title", () => {
  const startedAt = new Date(2027, 0, 8, 7, 30).toISOString();
  expect(describeValues("shifts", { startedAt, endedAt: NOW.toISOString(), rig: "Dando" })).toEqual(
    {
      title: "Today 07:30 – 18:00",
      summary: "Dando",
    },
  );
});

test("a record without a depth or a time is named by its kind", () => {
  expect(describeValues("standingTime", { durationMinutes: 45 }).title).toBe("Standing time");
});
