import type { LogRecord } from "@rockhead/api-client";
import { saveLocation } from "@rockhead/client-core/locations";
import { useToast } from "@rockhead/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { type StoredDraft, useDraftWriter } from "../../queries/use-draft";
import { useServices, useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";
import { useSession } from "../../services/session-context";
import type { EditorScope } from "./editor-scope";
import type { FormEdits, LocationDraft } from "./form-types";
import { evaluateDraft, getInitialLocation, type LocationForm, rebaseDraft } from "./location-form";
import { describeBlockedSave } from "./location-presentation";
import { openMergedLog } from "./open-merged-log";

export interface LocationEditorProps {
  readonly scope: EditorScope;
  readonly draftKey: string;
  readonly storedDraft: StoredDraft<LocationDraft> | null;
}

interface DraftState {
  readonly draft: LocationDraft;
  /** When the draft was last written, if it was restored. */
  readonly draftSavedAt: string | undefined;
  readonly applyEdits: (edits: FormEdits) => void;
  readonly discardDraft: () => void;
}

export interface LocationEditorController extends LocationForm, DraftState {
  readonly scope: EditorScope;
  readonly saveForm: () => void;
  readonly isSaving: boolean;
  readonly saveError: Error | null;
  /** After a rename is saved, the samples whose labels show the old ID. */
  readonly outdatedSamples: readonly LogRecord[];
}

export interface ControllerProps {
  readonly controller: LocationEditorController;
}

export function useLocationEditorController(props: LocationEditorProps): LocationEditorController {
  const { scope, draftKey } = props;
  const { store } = useSession();
  const { generateId, haptics } = useServices();
  const showToast = useToast();
  const { deleteDraft } = useDraftWriter(draftKey);
  const draftState = useDraftState(props);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const { before, edits } = draftState.draft;
  const initial = useMemo(
    () => getInitialLocation(before, scope, edits.activityCode),
    [before, scope, edits.activityCode],
  );
  const form = evaluateDraft(draftState.draft, scope, initial);

  const save = useMutation({
    async mutationFn(id: string) {
      const samples = await saveLocation(store, scope.project.code, before, {
        ...form.location,
        id,
        deleted: false,
      });
      await deleteDraft();
      return samples;
    },
    onSuccess(outdatedSamples, id) {
      haptics.signalSuccess();
      if (!before) router.replace(`/locations/${id}`);
      else if (scope.isMerged) openMergedLog(before);
      else if (outdatedSamples.length === 0) navigateBack();
    },
    onError: () => haptics.signalFailure(),
  });
  const isSaving = save.isPending || save.isSuccess;

  function saveForm(): void {
    Keyboard.dismiss();
    if (Object.keys(form.errors).length === 0) return save.mutate(before?.id ?? generateId());
    setAreErrorsVisible(true);
    haptics.signalFailure();
    showToast({ message: describeBlockedSave(form.errors) });
  }

  // A half-typed number is not yet an error, and a saved location is not its own duplicate.
  const visibleErrors = areErrorsVisible
    ? form.errors
    : { locId: form.fields.locId && form.errors.locId };
  return {
    ...form,
    ...draftState,
    errors: isSaving ? {} : visibleErrors,
    scope,
    saveForm,
    isSaving,
    saveError: save.error,
    outdatedSamples: save.data ?? [],
  };
}

function useDraftState({ scope, draftKey, storedDraft }: LocationEditorProps): DraftState {
  const { depthUnit } = useSettings();
  const { saveDraft, deleteDraft } = useDraftWriter<LocationDraft>(draftKey);
  const [editedDraft, setEditedDraft] = useState(storedDraft?.value);
  const [draftSavedAt, setDraftSavedAt] = useState(storedDraft?.savedAt);
  const draft = editedDraft
    ? rebaseDraft(editedDraft, scope.location)
    : { before: scope.location, depthUnit, edits: {} };

  return {
    draft,
    draftSavedAt,
    applyEdits(edits) {
      const nextDraft = { ...draft, edits: { ...draft.edits, ...edits } };
      setEditedDraft(nextDraft);
      void saveDraft(nextDraft);
    },
    discardDraft() {
      setEditedDraft(undefined);
      setDraftSavedAt(undefined);
      void deleteDraft();
    },
  };
}
