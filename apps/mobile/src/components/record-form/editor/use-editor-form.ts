import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";

import { useDraftWriter } from "../../../queries/use-draft";
import { useLocalQuery } from "../../../queries/use-local-query";
import { useServices } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import type { EvaluatedForm } from "../state/edit-entries";
import { findInitialInputId } from "../state/focus-order";
import { FormStore } from "../state/form-store";
import type { EditorFormProps } from "./editor-types";
import type { LoadedForm, RecordDraft } from "./load-form";
import { buildFormRecord } from "./save-form";

/** Creates the form's store, keeps its other records current, and stores a draft after each edit. */
export function useEditorForm({ loadedForm, onDraftChange }: EditorFormProps): FormStore {
  const { recordId, location, source, draftKey, draftSavedAt } = loadedForm;
  const { clock } = useServices();
  const { user } = useSession();
  const { saveDraft, deleteDraft } = useDraftWriter<RecordDraft>(draftKey);
  const [form] = useState(() => createForm(loadedForm));
  const { data: records } = useLocalQuery(["formRecords", location.id, source.table.key], (store) =>
    store.records.listLocationRecords(location.id, source.table.key),
  );

  const reportDraft = useEffectEvent((state?: EvaluatedForm) =>
    onDraftChange?.(
      state && buildFormRecord(loadedForm, state, { userId: user.id, now: clock.getCurrentTime() }),
    ),
  );

  useEffect(() => {
    // A new record is in `records` from its save until the form closes, and must not overlap itself.
    if (records) form.updateSource({ records: records.filter(({ id }) => id !== recordId) });
  }, [form, records, recordId]);

  useEffect(() => {
    const initialState = form.state.getState();
    reportDraft(initialState);
    const unsubscribe = form.state.subscribe((state, previous) => {
      if (state.entries === previous.entries) return;
      if (!draftSavedAt && hasSameContent(state, initialState)) void deleteDraft();
      else void saveDraft({ recordId, entries: state.entries, depthUnit: state.source.depthUnit });
      reportDraft(state);
    });
    return () => {
      unsubscribe();
      reportDraft();
    };
  }, [form, recordId, draftSavedAt, saveDraft, deleteDraft]);

  return form;
}

function createForm({ source, entries, draftSavedAt }: LoadedForm): FormStore {
  const form = new FormStore({ source, entries, dismissKeyboard: Keyboard.dismiss });
  const isNewForm = !source.storedRecord && !draftSavedAt;
  form.setActiveInput(findInitialInputId(form.state.getState().evaluation, isNewForm));
  return form;
}

/** Text that does not parse is absent from the values, but shows in the findings. */
function hasSameContent(left: EvaluatedForm, right: EvaluatedForm): boolean {
  const serializeContent = ({ evaluation }: EvaluatedForm): string =>
    JSON.stringify([evaluation.values, evaluation.findings]);
  return serializeContent(left) === serializeContent(right);
}
