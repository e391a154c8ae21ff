import type { LocalStore } from "@rockhead/client-core/storage";

import type { RecordFormRequest } from "../open-record-form";
import { type FormScope, readFormScope } from "./form-scope";
import { findUnsavedDraft, listDraftRequests } from "./record-draft";

interface OrphanedDraft {
  readonly key: string;
  /** Opens the form that restores the draft. */
  readonly request: RecordFormRequest;
  readonly scope: FormScope;
}

/** The project's record drafts that no activity log leads to any more. */
export async function listOrphanedDrafts(
  store: LocalStore,
  projectId: string,
): Promise<OrphanedDraft[]> {
  const draftsByKey = new Map<string, OrphanedDraft>();
  for (const request of await listDraftRequests(store)) {
    const draft = await findUnsavedDraft(store, request);
    const scope = draft && (await readFormScope(store, request, draft.value));
    if (draft && scope?.isOrphaned && scope.project.id === projectId) {
      draftsByKey.set(draft.key, { key: draft.key, request, scope });
    }
  }
  return [...draftsByKey.values()];
}
