import type { Location, LogRecord } from "@rockhead/api-client";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { editLocation, listProjectRecords, type TestDevice } from "../../support/device";
import type { SimulationState } from "./simulation-state";

export type Action = (state: SimulationState, device: TestDevice) => Promise<unknown>;

/** Few rows and fields, so that devices often edit the same one. */
const MAX_LOCATION_COUNT = 2;
const MAX_RECORD_COUNT = 4;
const FIELD_COUNT = 2;

export const createLocation: Action = async (state, { store }) => {
  if ((await store.locations.listLocations(state.projectId)).length >= MAX_LOCATION_COUNT) return;
  const plannedDepth = state.createValue();
  await saveNewRows(store, [
    buildLocation(state.projectId, { locId: `BH${plannedDepth}`, plannedDepth }),
  ]);
};

export const createRecord: Action = async (state, device) => {
  const location = await pickLocation(state, device);
  const records = await listProjectRecords(device.store, state.projectId);
  if (!location || records.length >= MAX_RECORD_COUNT) return;
  await saveNewRows(device.store, [
    buildRecord(location, { values: { ordinal: state.createValue() } }),
  ]);
};

const openForm: Action = async (state, device) => {
  const record = await pickRecord(state, device);
  if (record) state.openForms.set(device, record);
};

const editField: Action = (state, device) =>
  saveForm(state, device, ({ values }) => {
    const key = `field${state.drawInteger(FIELD_COUNT)}`;
    return { values: { ...values, [key]: state.createValue(values[key]) } };
  });

const editDepth: Action = (state, device) =>
  saveForm(state, device, (record) => {
    const key = state.drawInteger(2) === 0 ? "top" : "base";
    const depth = state.createValue(record[key]);
    return { [key]: depth, values: { ...record.values, [key]: depth } };
  });

const moveLocation: Action = async (state, device) => {
  const location = await pickLocation(state, device);
  if (location)
    await editLocation(device, location.id, { easting: state.createValue(location.easting) });
};

const choosePosition: Action = async (state, { store }) => {
  const conflict = state.pickItem(await store.conflicts.listOpenConflicts());
  if (!conflict) return;
  state.replacedValues.add(conflict.winner.fields.easting);
  state.replacedValues.add((await store.locations.findLocation(conflict.rowId))?.easting);
  await store.conflicts.choosePosition(
    conflict.id,
    state.drawInteger(2) === 0 ? "winner" : "loser",
  );
};

const deleteRow: Action = async (state, device) => {
  const rowType = state.drawInteger(3) === 0 ? "location" : "record";
  const row = await (rowType === "location" ? pickLocation : pickRecord)(state, device);
  if (row) state.lastDeletions.set(device, await device.store.deleteRow(rowType, row.id));
};

const undoDeletion: Action = async (state, device) => {
  await device.store.undoDeletion(state.lastDeletions.get(device) ?? []);
  state.lastDeletions.delete(device);
};

/** An action that is listed more than once is chosen more often. */
export const USER_ACTIONS = [
  createLocation,
  createRecord,
  openForm,
  editField,
  editField,
  editField,
  editDepth,
  moveLocation,
  choosePosition,
  deleteRow,
  undoDeletion,
];

/** Saves the form that the device has open, however stale, or else a newly opened one. */
async function saveForm(
  state: SimulationState,
  device: TestDevice,
  editFields: (record: LogRecord) => Partial<LogRecord>,
): Promise<void> {
  const before = state.openForms.get(device) ?? (await pickRecord(state, device));
  if (!before) return;
  state.openForms.delete(device);
  await device.store.saveChanges([
    { rowType: "record", before, after: { ...before, ...editFields(before) } },
  ]);
}

async function pickLocation(
  state: SimulationState,
  { store }: TestDevice,
): Promise<Location | undefined> {
  return state.pickItem(await store.locations.listLocations(state.projectId));
}

async function pickRecord(
  state: SimulationState,
  { store }: TestDevice,
): Promise<LogRecord | undefined> {
  const records = await listProjectRecords(store, state.projectId);
  // The store's order depends on random ids, which the seed does not control.
  records.sort((left, right) => Number(left.values.ordinal) - Number(right.values.ordinal));
  return state.pickItem(records);
}
