import type { Location, LogRecord } from "@rockhead/api-client";
import type { LocalStore, RowChange } from "@rockhead/client-core/storage";
import { createRecord, getSampleBarcode, updateRecord } from "@rockhead/domain/records";
import { buildOverriddenWarnings } from "@rockhead/domain/validation";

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
  const location =
    (await store.locations.findLocation(loadedForm.location.id)) ?? loadedForm.location;
  const storedRecord = await refreshPrintState(store, loadedForm.source.storedRecord);
  const records = await readRelatedRecords(store, form.state.getState(), location);
  form.updateSource({ location, storedRecord, records });
  if (!form.validateForSave()) return null;

  const state = form.state.getState();
  const record = buildFormRecord(loadedForm, state, authorship);
  const changes: RowChange[] = [
    { rowType: "record", before: storedRecord ?? null, after: record },
    ...listNeighbourChanges(state),
  ];
  if (!storedRecord && location.status === "planned") {
    changes.push({
      rowType: "location",
      before: location,
      after: { ...location, status: "active" },
    });
  }
  await store.saveChanges(changes);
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
    // The activity stays the one that the form was built for; the barcode follows a rename.
    location: { ...location, locId: source.location.locId },
    table,
    values: evaluation.values,
    overriddenWarnings: buildOverriddenWarnings(
      evaluation.findings,
      entries.reasons,
      storedRecord?.overriddenWarnings,
    ),
  };
  return storedRecord ? updateRecord(storedRecord, input) : createRecord(recordId, input);
}

/** A label can print while the form is open, and its barcode must then outlive a change of ref. */
async function refreshPrintState(
  store: LocalStore,
  record: LogRecord | undefined,
): Promise<LogRecord | undefined> {
  const currentRecord = record && (await store.records.findRecord(record.id));
  return currentRecord ? { ...record, labelPrintedAt: currentRecord.labelPrintedAt } : record;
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

function listNeighbourChanges({ source, entries, evaluation }: EvaluatedForm): RowChange[] {
  if (!entries.movesNeighbours) return [];
  return evaluation.boundaryMoves.map(({ record }) => ({
    rowType: "record",
    before: source.records.find(({ id }) => id === record.id) ?? null,
    after: record,
  }));
}
