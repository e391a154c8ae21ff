import type { Location, LogRecord } from "@rockhead/api-client";
import { findSurvivingLocation } from "@rockhead/client-core/locations";
import type { LocalStore, RowChange } from "@rockhead/client-core/storage";
import {
  createRecord,
  getSampleBarcode,
  invalidateLabel,
  updateRecord,
} from "@rockhead/domain/records";
import { addSignatureChecksums } from "@rockhead/domain/shifts";
import { findTable, TABLE_KEYS } from "@rockhead/domain/tables";
import { buildOverriddenWarnings } from "@rockhead/domain/validation";
import { listReadingMoves } from "@rockhead/domain/water";

import type { EvaluatedForm } from "../state/edit-entries";
import type { FormStore } from "../state/form-store";
import type { LoadedForm } from "./load-form";

interface Authorship {
  readonly userId: string;
  readonly now: Date;
}

/** Checks `form` against the current rows and saves it. Resolves to null if a finding blocks it. */
export async function saveForm(
  store: LocalStore,
  loadedForm: LoadedForm,
  form: FormStore,
  authorship: Authorship,
): Promise<LogRecord | null> {
  const currentRecord = await store.records.findRecord(loadedForm.recordId);
  const location = await readTargetLocation(store, loadedForm, currentRecord);
  const storedRecord = refreshPrintState(loadedForm.source.storedRecord, currentRecord);
  const records = await readRelatedRecords(store, form.state.getState(), location);
  form.updateSource({ location, storedRecord, records });
  if (!form.validateForSave()) return null;

  const state = form.state.getState();
  const formRecord = buildFormRecord(loadedForm, state, authorship);
  const record =
    formRecord.tableKey === TABLE_KEYS.shifts
      ? addSignatureChecksums(
          formRecord,
          storedRecord,
          await store.records.listLocationRecords(location.id),
        )
      : formRecord;
  await store.saveChanges([
    ...listLocationChanges(location, !storedRecord),
    { rowType: "record", before: storedRecord ?? null, after: record },
    ...listNeighborChanges(state),
    ...(await readReadingChanges(store, state, record)),
  ]);
  return record;
}

/** The record that the form's current values make. */
export function buildFormRecord(
  { project, location, recordId }: LoadedForm,
  { source, entries, evaluation }: EvaluatedForm,
  authorship: Authorship,
): LogRecord {
  const { table, storedRecord } = source;
  const input = {
    ...authorship,
    project,
    // The activity stays the one that the form was built for; the rest follows a rename or merge.
    location: { ...source.location, activityCode: location.activityCode },
    table,
    values: evaluation.values,
    overriddenWarnings: buildOverriddenWarnings(
      evaluation.findings,
      entries.reasons,
      storedRecord?.overriddenWarnings,
    ),
  };
  if (!storedRecord) return createRecord(recordId, input);
  return { ...invalidateLabel(storedRecord, updateRecord(storedRecord, input)), deleted: false };
}

/** A merge of two locations moves a stored record. A new one goes to the location that remains. */
async function readTargetLocation(
  store: LocalStore,
  loadedForm: LoadedForm,
  currentRecord: LogRecord | null,
): Promise<Location> {
  const locationId = currentRecord?.locationId ?? loadedForm.location.id;
  const location = (await store.locations.findLocation(locationId)) ?? loadedForm.location;
  return currentRecord ? location : findSurvivingLocation(store, location);
}

/** A label can print while the form is open, and its barcode must then outlive a change of ref. */
function refreshPrintState(
  record: LogRecord | undefined,
  currentRecord: LogRecord | null,
): LogRecord | undefined {
  return record && currentRecord
    ? { ...record, labelPrintedAt: currentRecord.labelPrintedAt }
    : record;
}

/** The location's records in the table, and other locations' samples with the form's barcode. */
async function readRelatedRecords(
  store: LocalStore,
  { source, evaluation }: EvaluatedForm,
  location: Location,
): Promise<LogRecord[]> {
  const tableKey = source.table.key;
  const records = await store.records.listLocationRecords(location.id, tableKey);
  const barcode = getSampleBarcode(
    { tableKey, values: evaluation.values },
    source.projectCode,
    location.locId,
  );
  const samples = barcode
    ? await store.records.listRecordsByBarcode(location.projectId, barcode)
    : [];
  return [...records, ...samples.filter(({ locationId }) => locationId !== location.id)];
}

/** A new record activates a planned `location`. Any save restores a deleted one, as the server would. */
function listLocationChanges(location: Location, isNewRecord: boolean): RowChange[] {
  const status = isNewRecord && location.status === "planned" ? "active" : location.status;
  if (status === location.status && !location.deleted) return [];
  return [
    { rowType: "location", before: location, after: { ...location, status, deleted: false } },
  ];
}

function listNeighborChanges({ source, entries, evaluation }: EvaluatedForm): RowChange[] {
  if (!entries.movesNeighbors) return [];
  return evaluation.boundaryMoves.map(({ record }) => ({
    rowType: "record",
    before: source.records.find(({ id }) => id === record.id) ?? null,
    after: record,
  }));
}

async function readReadingChanges(
  store: LocalStore,
  { source }: EvaluatedForm,
  record: LogRecord,
): Promise<RowChange[]> {
  if (record.tableKey !== TABLE_KEYS.waterStrikes) return [];
  const readingsTable = findTable(source.pack, record.activityCode, TABLE_KEYS.waterReadings);
  if (!readingsTable) return [];
  const records = await store.records.listLocationRecords(record.locationId);
  return listReadingMoves(record, records, readingsTable).map((move) => ({
    rowType: "record",
    ...move,
  }));
}
