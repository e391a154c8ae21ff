import type { LocalStore } from "@rockhead/client-core/storage";
import { buildBarcode } from "@rockhead/domain/barcodes";
import { createDefaultValues } from "@rockhead/domain/records";
import { RECENT_DESCRIPTION_LIMIT } from "@rockhead/domain/suggestions";
import type { RecordValues } from "@rockhead/domain/tables";
import type { DepthUnit } from "@rockhead/domain/units";

import type { RecordFormRequest } from "../open-record-form";
import { createEntries, type FormContent, type FormSource } from "../state/form-types";
import { type FormScope, readFormScope } from "./form-scope";
import { findUnsavedDraft, getDraftKey } from "./record-draft";

/** Enough for recent picklist codes and reasons, in a table without a description. */
const RECENT_RECORD_LIMIT = 50;

/** A form as it was when it opened. */
export interface LoadedForm
  extends FormContent, Pick<FormScope, "project" | "location" | "isOrphaned"> {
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

/** Resolves to null if the location, the record or its table is gone and there is no draft. */
export async function loadForm(
  store: LocalStore,
  request: RecordFormRequest,
  options: LoadOptions,
): Promise<LoadedForm | null> {
  const draft = await findUnsavedDraft(store, request);
  const scope = await readFormScope(store, request, draft?.value);
  if (!scope) return null;
  const { project, location, pack, table, storedRecord, isOrphaned } = scope;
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
    isOrphaned,
    source,
    entries: { ...entries, values: { ...request.prefill, ...entries.values } },
    formId: options.generateId(),
    recordId: storedRecord?.id ?? draft?.value.recordId ?? options.generateId(),
    draftKey: draft?.key ?? getDraftKey(request),
    draftSavedAt: draft?.savedAt,
  };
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
