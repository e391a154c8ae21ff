import type { LogRecord } from "@rockhead/api-client";
import { buildDispatch, HANDOVER_SIGNATURE } from "@rockhead/dev/fixtures/dispatches";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { addSignatureChecksums, buildDailyRecord } from "..";
import { applyDispatch } from "../../dispatch";
import { mergeValues } from "../../tables";

const NEXT_DAY = "2026-03-03T09:00:00.000Z";
const LOCATION = buildLocation("project");
const SAMPLE = buildRecord(LOCATION, { tableKey: "samples", values: { top: 2, ref: "S1" } });
const STANDING_TIME = buildRecord(LOCATION, {
  tableKey: "standingTime",
  values: { durationMinutes: 45 },
});
const RECORDS = [SAMPLE, STANDING_TIME];
const SHIFT = buildRecord(LOCATION, {
  tableKey: "shifts",
  values: { startedAt: "2026-03-02T08:00:00.000Z", endedAt: "2026-03-02T16:00:00.000Z" },
});
const SIGNED_SHIFT = signShift(SHIFT, "drillerSignature", RECORDS);

function editRecord(record: LogRecord, values: LogRecord["values"]): LogRecord {
  return { ...record, values: mergeValues(record.values, values) };
}

function signShift(shift: LogRecord, fieldKey: string, records: LogRecord[]): LogRecord {
  const signedShift = editRecord(shift, { [fieldKey]: HANDOVER_SIGNATURE });
  return addSignatureChecksums(signedShift, shift, records);
}

function listOutdatedSigners(shift: LogRecord, records: LogRecord[]): string[] {
  const { signatures } = buildDailyRecord(shift, { records, pack: STANDARD_PACK, depthUnit: "m" });
  return signatures.filter(({ changeWarning }) => changeWarning).map(({ label }) => label);
}

test.each<[string, LogRecord[]]>([
  ["editing a record", [SAMPLE, editRecord(STANDING_TIME, { durationMinutes: 90 })]],
  ["deleting a record", [SAMPLE, { ...STANDING_TIME, deleted: true }]],
  ["receiving another device's record of the shift", [...RECORDS, buildRecord(LOCATION)]],
  [
    "deepening an earlier shift",
    [...RECORDS, buildRecord(LOCATION, { createdAt: "2026-03-01T09:00:00.000Z" })],
  ],
])("%s is a change after signing", (_, records) => {
  expect(listOutdatedSigners(SIGNED_SHIFT, records)).toEqual(["Driller"]);
});

test("moving the end of the shift is a change after signing", () => {
  const shift = editRecord(SIGNED_SHIFT, { endedAt: "2026-03-02T18:00:00.000Z" });

  expect(listOutdatedSigners(shift, RECORDS)).toEqual(["Driller"]);
});

test.each<[string, LogRecord[]]>([
  [
    "printing a label",
    [{ ...SAMPLE, labelPrintedAt: NEXT_DAY, updatedAt: NEXT_DAY }, STANDING_TIME],
  ],
  ["dispatching a sample", [...applyDispatch([SAMPLE], buildDispatch()), STANDING_TIME]],
  ["renaming the location", [{ ...SAMPLE, barcode: "P01-BH1A-S1" }, STANDING_TIME]],
  ["logging on the next day", [...RECORDS, buildRecord(LOCATION, { createdAt: NEXT_DAY })]],
])("%s is no change to the shift's work", (_, records) => {
  expect(listOutdatedSigners(SIGNED_SHIFT, records)).toEqual([]);
});

test("a second signature is no change to the shift's work", () => {
  const shift = signShift(SIGNED_SHIFT, "supervisorSignature", RECORDS);

  expect(listOutdatedSigners(shift, RECORDS)).toEqual([]);
});

test("signing after a change leaves the warning on the earlier signature", () => {
  const shift = signShift(SIGNED_SHIFT, "supervisorSignature", [SAMPLE]);

  expect(listOutdatedSigners(shift, [SAMPLE])).toEqual(["Driller"]);
});

test("the checksum that signatures have stored does not change", () => {
  expect(SIGNED_SHIFT.values.drillerSignature).toMatchObject({ contentChecksum: "afb264d0" });
});
