import { randomUUID } from "node:crypto";

import type { LogRecord } from "@rockhead/api-client";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { evaluateForm } from "../../../../components/record-form/state/evaluate-form";
import { createEntries } from "../../../../components/record-form/state/form-types";
import { createShiftSections } from "../shift-form";

const NOW = new Date("2027-01-08T08:00:00Z");
const USER = { id: randomUUID(), displayName: "Tom Hale" };

function buildEndedShift(rig: string, updatedBy: string): LogRecord {
  const values = { startedAt: "2027-01-07T08:00:00Z", endedAt: "2027-01-07T16:00:00Z", rig };
  return buildRecord(buildLocation(randomUUID()), { tableKey: "shifts", values, updatedBy });
}

function createSections(overrides: Partial<Parameters<typeof createShiftSections>[0]>) {
  return createShiftSections({
    records: [],
    recentShifts: [],
    pack: STANDARD_PACK,
    depthUnit: "m",
    activityCode: "CP",
    user: USER,
    now: NOW,
    ...overrides,
  });
}

test("the first shift of a hole takes the rig of the user's own last shift", () => {
  const recentShifts = [
    buildEndedShift("Dando 3000", USER.id),
    buildEndedShift("Comacchio", randomUUID()),
  ];
  expect(createSections({ recentShifts }).at(-1)?.initialValues).toEqual({
    startedAt: NOW.toISOString(),
    rig: "Dando 3000",
  });
});

test("a later shift takes the rig that is already on the hole", () => {
  const sections = createSections({
    recentShifts: [buildEndedShift("Dando 3000", USER.id)],
    records: [buildEndedShift("Comacchio", randomUUID())],
  });
  expect(sections.at(-1)?.initialValues.rig).toBe("Comacchio");
});

test("a new shift carries the hole and casing depths over, but not the water depth", () => {
  const values = { top: 6.5, casingDepth: 6, waterDepth: 2.7 };
  const records = [buildRecord(buildLocation(randomUUID()), { tableKey: "progress", values })];
  expect(createSections({ records })[0]?.initialValues).toEqual({
    top: 6.5,
    casingDepth: 6,
    recordedAt: NOW.toISOString(),
  });
});

test("an activity without a Progress table saves only the shift", () => {
  expect(createSections({ activityCode: "TP" }).map(({ table }) => table.key)).toEqual(["shifts"]);
});

test("the end of a shift is checked against its start", () => {
  const location = buildLocation(randomUUID());
  const shift = buildRecord(location, {
    tableKey: "shifts",
    values: { startedAt: "2027-01-08T09:00:00.000Z" },
  });
  const { table, askedFields, initialValues, ...section } = createSections({ records: [shift] }).at(
    -1,
  )!;

  const { findings } = evaluateForm({
    source: {
      ...section,
      table: { ...table, fields: askedFields },
      location,
      projectCode: "P01",
      depthUnit: "m",
      records: [],
      recentRecords: [],
    },
    entries: createEntries(initialValues),
  });

  expect(findings).toMatchObject([
    { message: "The shift can’t end before it starts.", isPreexisting: false },
  ]);
});
