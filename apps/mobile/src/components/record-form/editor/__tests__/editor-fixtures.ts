import { randomUUID } from "node:crypto";

import type { ConfigPack } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { openMemoryStore, saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import type { RecordValues } from "@rockhead/domain/tables";

import { FormStore } from "../../state/form-store";
import { loadForm } from "../load-form";
import type { RecordDraft } from "../record-draft";
import { saveForm } from "../save-form";

export const NOW = new Date("2027-01-09T10:00:00Z");
export const PROJECT = buildProject();
export const LOCATION = buildLocation(PROJECT.id, { status: "planned" });
export const PACK: ConfigPack = {
  ...STANDARD_PACK,
  id: PROJECT.packId,
  orgId: PROJECT.orgId,
  version: 1,
  revision: 1,
  status: "published",
  publishedAt: null,
};
export const SAMPLE = buildRecord(LOCATION, {
  tableKey: "samples",
  values: { top: 1, type: "B", ref: "S1" },
  barcode: "P01-BH1-S1",
});
export async function openSeededStore(): Promise<LocalStore> {
  const store = await openMemoryStore();
  await store.projects.saveProject(PROJECT);
  await store.packs.savePack(PACK);
  await saveNewRows(store, [LOCATION, SAMPLE]);
  return store;
}

export async function openSampleForm(store: LocalStore, recordId?: string, prefill?: RecordValues) {
  const request = { locationId: LOCATION.id, tableKey: "samples", recordId, prefill };
  const loadedForm = (await loadForm(store, request, {
    now: NOW,
    userName: "Erin",
    depthUnit: "m",
    generateId: randomUUID,
  }))!;
  const form = new FormStore({ ...loadedForm, dismissKeyboard: jest.fn() });
  function saveValues(values: RecordValues) {
    form.setValues(values);
    return saveForm(store, loadedForm, form, { userId: randomUUID(), now: NOW });
  }
  function saveDraft(texts: Record<string, string>) {
    const value: RecordDraft = {
      recordId: loadedForm.recordId,
      packVersion: PROJECT.packVersion,
      activityCode: LOCATION.activityCode,
      entries: { ...loadedForm.entries, texts },
      depthUnit: "m",
    };
    return store.drafts.saveDraft(loadedForm.draftKey, { value, savedAt: NOW });
  }
  return { ...loadedForm, saveValues, saveDraft };
}
