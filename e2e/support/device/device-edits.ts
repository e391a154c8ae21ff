import assert from "node:assert";

import type { Location, LogRecord } from "@rockhead/api-client";

import type { TestDevice } from "./test-device";

export async function editLocation(
  { store }: TestDevice,
  locationId: string,
  fields: Partial<Location>,
): Promise<void> {
  const before = await store.locations.findLocation(locationId);
  assert(before, `Location ${locationId} is not on the device`);
  await store.saveChanges([{ rowType: "location", before, after: { ...before, ...fields } }]);
}

export async function editRecordValues(
  { store }: TestDevice,
  recordId: string,
  values: LogRecord["values"],
): Promise<void> {
  const before = await store.records.findRecord(recordId);
  assert(before, `Record ${recordId} is not on the device`);
  const after = { ...before, values: { ...before.values, ...values } };
  await store.saveChanges([{ rowType: "record", before, after }]);
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.completeSync();
}
