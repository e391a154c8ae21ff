import type { LocalStore } from "@rockhead/client-core/storage";
import { buildBarcode } from "@rockhead/domain/barcodes";
import { createDefaultValues } from "@rockhead/domain/records";
import { RECENT_DESCRIPTION_LIMIT } from "@rockhead/domain/suggestions";
import { findTable, type RecordValues } from "@rockhead/domain/tables";
import type { DepthUnit } from "@rockhead/domain/units";

import { type LocationScope, readLocationScope, readRecordScope } from "../../../queries/scopes";
import type { RecordFormRequest } from "../open-record-form";
import { createEntries, type FormContent, type FormSource } from "../state/form-types";
import { findUnsavedDraft, getDraftKey, type RecordDraft } from "./record-draft";

/** Enough for recent picklist codes and reasons, in a table without a description. */
const RECENT_RECORD_LIMIT = 50;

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
  const draft = await findUnsavedDraft(store, request);
  const scope = await readFormScope(store, request, draft?.value);
  if (!scope) return null;
  const { project, location, pack, table, storedRecord } = scope;
  const hasDescription = table.fields.some(({ type }) => type === "description");
  const recentLimit = hasDescription ? RECENT_DESCRIPTION_LIMIT : RECENT_RECORD_LIMIT;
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
    draftKey: draft?.key ?? getDraftKey(request),
    draftSavedAt: draft?.savedAt,
  };
}

/** An existing record or a draft opens in the pack version that it was created with. */
async function readFormScope(
  store: LocalStore,
  { locationId, tableKey, recordId }: RecordFormRequest,
  draft: RecordDraft | undefined,
): Promise<FormScope | null> {
  if (recordId) {
    const scope = await readRecordScope(store, recordId);
    return scope && { ...scope, pack: scope.recordPack, storedRecord: scope.record };
  }
  const currentScope = await readLocationScope(store, locationId);
  const scope =
    currentScope && draft ? await readDraftScope(store, currentScope, draft) : currentScope;
  const table = scope && findTable(scope.pack, scope.location.activityCode, tableKey);
  return table ? { ...scope, table } : null;
}

async function readDraftScope(
  store: LocalStore,
  { project, location }: LocationScope,
  { packVersion, activityCode }: RecordDraft,
): Promise<LocationScope | null> {
  const pack = await store.packs.findPack(project.packId, packVersion);
  return (
    pack && { pack, project: { ...project, packVersion }, location: { ...location, activityCode } }
  );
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
