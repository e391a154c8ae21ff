import type { LogRecord } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import type { DepthUnit } from "@rockhead/domain/units";

import { readDraft, type StoredDraft } from "../../../queries/use-draft";
import type { RecordFormRequest } from "../open-record-form";
import type { FormEntries } from "../state/form-types";

const STORED_RECORD_PREFIX = "record/";
const NEW_RECORD_PREFIX = "new-record/";

/** A draft reopens with its own pack version, activity and unit, so every entry keeps its meaning. */
export interface RecordDraft extends Pick<LogRecord, "packVersion" | "activityCode"> {
  readonly recordId: string;
  readonly entries: FormEntries;
  readonly depthUnit: DepthUnit;
}

interface KeyedDraft extends StoredDraft<RecordDraft> {
  readonly key: string;
}

/** Prefilled depths give a form its own draft. Prefilled times do not, as they differ at each opening. */
export function getDraftKey({
  locationId,
  tableKey,
  recordId,
  prefill = {},
}: RecordFormRequest): string {
  if (recordId) return STORED_RECORD_PREFIX + recordId;
  const prefilledNumbers = Object.values(prefill).filter((value) => typeof value === "number");
  return NEW_RECORD_PREFIX + [locationId, tableKey, ...prefilledNumbers].join("/");
}

/** A form without `prefill` also takes the draft of a prefilled one, whose offer may not return. */
export async function findUnsavedDraft(
  store: LocalStore,
  request: RecordFormRequest,
): Promise<KeyedDraft | null> {
  const ownKey = getDraftKey(request);
  const prefilledKeys = request.prefill ? [] : await store.drafts.listDraftKeys(`${ownKey}/`);
  for (const key of [ownKey, ...prefilledKeys]) {
    const draft = await readDraft<RecordDraft>(store, key);
    if (!draft) continue;
    // The app can be killed between the save of a new record and the deletion of its draft.
    const isSaved = !request.recordId && (await store.records.findRecord(draft.value.recordId));
    if (!isSaved) return { ...draft, key };
  }
  return null;
}

/** For each record draft on the device, a request without `prefill` for its form. */
export async function listDraftRequests(store: LocalStore): Promise<RecordFormRequest[]> {
  const requests: RecordFormRequest[] = [];
  for (const key of await store.drafts.listDraftKeys(NEW_RECORD_PREFIX)) {
    const [locationId = "", tableKey = ""] = key.slice(NEW_RECORD_PREFIX.length).split("/");
    requests.push({ locationId, tableKey });
  }
  for (const key of await store.drafts.listDraftKeys(STORED_RECORD_PREFIX)) {
    const record = await store.records.findRecord(key.slice(STORED_RECORD_PREFIX.length));
    if (!record) continue;
    requests.push({
      locationId: record.locationId,
      tableKey: record.tableKey,
      recordId: record.id,
    });
  }
  return requests;
}
