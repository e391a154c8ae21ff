import {
  type DispatchSummary,
  listUndispatchedSampleIds,
  saveDispatch,
} from "@rockhead/client-core/dispatch";
import { createDispatchRef } from "@rockhead/domain/dispatch";
import { formatCount } from "@rockhead/domain/numbers";
import { useToast } from "@rockhead/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useState } from "react";

import type { ValidatedForm } from "../../components/forms/use-validated-form";
import { type StoredDraft, useDraftWriter } from "../../queries/use-draft";
import { useLocalQuery } from "../../queries/use-local-query";
import { useServices } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import {
  type DispatchDraft,
  EMPTY_DRAFT,
  findDraftErrors,
  getDraftKey,
  isDraftEmpty,
  setMembership,
} from "./dispatch-form";

export interface NewDispatchController extends Pick<
  ValidatedForm<DispatchDraft>,
  "draft" | "errors" | "updateDraft"
> {
  readonly projectId: string;
  /** The chosen samples that can be sent. */
  readonly sampleCount: number;
  /** The chosen samples that were deleted or dispatched after they were chosen. */
  readonly unavailableIds: readonly string[];
  /** When the restored draft was saved. Null once it has been edited. */
  readonly restoredAt: string | null;
  readonly isSaving: boolean;
  readonly saveError: Error | null;
  readonly setSamplesChosen: (sampleIds: readonly string[], isChosen: boolean) => void;
  readonly submitDispatch: () => void;
}

type SavedDispatch = Pick<DispatchSummary, "dispatchRef" | "sampleCount">;

export interface ControllerProps {
  readonly controller: NewDispatchController;
}

export function useNewDispatchController(
  projectId: string,
  storedDraft: StoredDraft<DispatchDraft> | null,
): NewDispatchController {
  const { store } = useSession();
  const { clock, generateId, haptics } = useServices();
  const showToast = useToast();
  const draftWriter = useDraftWriter<DispatchDraft>(getDraftKey(projectId));
  const [initialDraft] = useState(storedDraft?.value ?? EMPTY_DRAFT);
  const [draft, setDraft] = useState(initialDraft);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const errors = findDraftErrors(draft);
  const { sampleIds } = draft;
  const queriedUnavailableIds = useUnavailableIds(projectId, sampleIds);

  useEffect(() => {
    if (draft === initialDraft) return;
    void (isDraftEmpty(draft) ? draftWriter.deleteDraft() : draftWriter.saveDraft(draft));
  }, [draft, initialDraft, draftWriter]);

  const saving = useMutation({
    async mutationFn(): Promise<SavedDispatch> {
      const now = clock.getCurrentTime();
      const dispatchRef = createDispatchRef(now, generateId());
      const dispatch = { ...draft, dispatchRef, dispatchedAt: now.toISOString() };
      const sampleCount = await saveDispatch(store, { projectId, sampleIds }, dispatch);
      if (sampleCount > 0) await draftWriter.deleteDraft();
      return { dispatchRef, sampleCount };
    },
    onError: () => haptics.signalFailure(),
  });

  const isSaving = saving.isPending || Boolean(saving.data?.sampleCount);
  // A save makes the draft's own samples unavailable just before the screen closes.
  const unavailableIds = isSaving ? [] : queriedUnavailableIds;

  function showSavedDispatch({ dispatchRef, sampleCount }: SavedDispatch): void {
    if (sampleCount === 0) return haptics.signalFailure();
    haptics.signalSuccess();
    showToast({ message: `${formatCount(sampleCount, "sample")} dispatched` });
    router.replace({
      pathname: "/projects/[projectId]/dispatch/detail",
      params: { projectId, dispatchRef },
    });
  }

  return {
    projectId,
    draft,
    errors: areErrorsVisible ? errors : {},
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    sampleCount: setMembership(sampleIds, unavailableIds, false).length,
    unavailableIds,
    restoredAt: storedDraft && draft === initialDraft ? storedDraft.savedAt : null,
    isSaving,
    saveError: saving.error,
    // Two labels in one camera frame call this twice between renders.
    setSamplesChosen: (changedIds, isChosen) =>
      setDraft((current) => ({
        ...current,
        sampleIds: setMembership(current.sampleIds, changedIds, isChosen),
      })),
    submitDispatch() {
      setAreErrorsVisible(true);
      if (Object.keys(errors).length === 0)
        saving.mutate(undefined, { onSuccess: showSavedDispatch });
      else haptics.signalFailure();
    },
  };
}

function useUnavailableIds(projectId: string, sampleIds: readonly string[]): readonly string[] {
  const query = useLocalQuery(
    ["unavailableSampleIds", projectId, sampleIds],
    async (store) =>
      setMembership(
        sampleIds,
        await listUndispatchedSampleIds(store, { projectId, sampleIds }),
        false,
      ),
    { keepsPreviousData: true },
  );
  return query.data ?? [];
}
