import type { LocalStore } from "@rockhead/client-core/storage";
import { buildBarcode } from "@rockhead/domain/barcodes";
import { createDefaultValues } from "@rockhead/domain/records";
import { RECENT_DESCRIPTION_LIMIT } from "@rockhead/domain/suggestions";
import { findTable, type RecordValues } from "@rockhead/domain/tables";
import type { DepthUnit } from "@rockhead/domain/units";

import { type LocationScope, readLocationScope, readRecordScope } from "../../../queries/scopes";
import { readDraft, type StoredDraft } from "../../../queries/use-draft";
import type { RecordFormRequest } from "../open-record-form";
import {
  createEntries,
  type FormContent,
  type FormEntries,
  type FormSource,
} from "../state/form-types";

/** Enough for recent picklist codes and reasons, in a table without a description. */
const RECENT_RECORD_LIMIT = 50;

export interface RecordDraft {
  readonly recordId: string;
  readonly entries: FormEntries;
  /** The unit of the typed texts. A restored form keeps it, whatever the setting has become. */
  readonly depthUnit: DepthUnit;
}

/** A form as it was when it opened. */
export interface LoadedForm extends FormContent, Pick<LocationScope, "project" | "location"> {
  /** Differs for each load, also of the same record. */
  readonly formId: string;
  readonly recordId: string;
  readonly draftKey: string;
  /** Absent unless `entries` were restored from a draft. */
  readonly draftSavedAt?: string;
}

interface LoadOptions {
  readonly now: Date;
  readonly userName: string;
  readonly depthUnit: DepthUnit;
  readonly generateId: () => string;
}

type FormScope = LocationScope & Pick<FormSource, "table" | "storedRecord">;

/** Resolves to null if the location, the record or its table is gone. */
export async function loadForm(
  store: LocalStore,
  request: RecordFormRequest,
  options: LoadOptions,
): Promise<LoadedForm | null> {
  const scope = await readFormScope(store, request);
  if (!scope) return null;
  const { project, location, pack, table, storedRecord } = scope;
  const hasDescription = table.fields.some(({ type }) => type === "description");
  const recentLimit = hasDescription ? RECENT_DESCRIPTION_LIMIT : RECENT_RECORD_LIMIT;
  const draftKey = getDraftKey(request);
  const draft = await readUnsavedDraft(store, draftKey, request);
  const source: FormSource = {
    pack,
    table,
    location,
    storedRecord,
    projectCode: project.code,
    depthUnit: draft?.value.depthUnit ?? options.depthUnit,
    records: await store.records.listLocationRecords(location.id, table.key),
    recentRecords: await store.records.listRecentRecords(project.id, table.key, recentLimit),
  };
  const entries =
    draft?.value.entries ?? createEntries(await readDefaultValues(store, source, request, options));
  return {
    project,
    location,
    source,
    entries: { ...entries, values: { ...request.prefill, ...entries.values } },
    formId: options.generateId(),
    recordId: storedRecord?.id ?? draft?.value.recordId ?? options.generateId(),
    draftKey,
    draftSavedAt: draft?.savedAt,
  };
}

/** An existing record opens in the pack version that it was created with. */
async function readFormScope(
  store: LocalStore,
  { locationId, tableKey, recordId }: RecordFormRequest,
): Promise<FormScope | null> {
  if (recordId) {
    const scope = await readRecordScope(store, recordId);
    return scope && { ...scope, pack: scope.recordPack, storedRecord: scope.record };
  }
  const scope = await readLocationScope(store, locationId);
  const table = scope && findTable(scope.pack, scope.location.activityCode, tableKey);
  return table ? { ...scope, table } : null;
}

/** Prefilled depths give a form its own draft. Prefilled times do not, as they differ at each opening. */
function getDraftKey({ locationId, tableKey, recordId, prefill = {} }: RecordFormRequest): string {
  if (recordId) return `record/${recordId}`;
  const prefilledNumbers = Object.values(prefill).filter((value) => typeof value === "number");
  return ["new-record", locationId, tableKey, ...prefilledNumbers].join("/");
}

/** Ignores the draft of a new record that was saved just before the app was killed. */
async function readUnsavedDraft(
  store: LocalStore,
  draftKey: string,
  request: RecordFormRequest,
): Promise<StoredDraft<RecordDraft> | null> {
  const draft = await readDraft<RecordDraft>(store, draftKey);
  if (!draft || request.recordId) return draft;
  return (await store.records.findRecord(draft.value.recordId)) ? null : draft;
}

async function readDefaultValues(
  store: LocalStore,
  { table, records, location, projectCode, storedRecord }: FormSource,
  { prefill }: RecordFormRequest,
  { now, userName }: LoadOptions,
): Promise<RecordValues> {
  if (storedRecord) return {};
  const barcodePrefix = buildBarcode(projectCode, location.locId, "");
  const deletedSamples = await store.records.listDeletedSamples(location.id, barcodePrefix);
  return createDefaultValues({
    table,
    records: [...records, ...deletedSamples],
    now,
    userName,
    prefilledValues: prefill,
  });
}
