import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";

import { useDraftWriter } from "../../../queries/use-draft";
import { useLocalQuery } from "../../../queries/use-local-query";
import { useServices } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import type { EvaluatedForm } from "../state/edit-entries";
import { findInitialInputId } from "../state/focus-order";
import { FormStore } from "../state/form-store";
import { getRefreshedTimes } from "../state/time-defaults";
import type { EditorFormProps } from "./editor-types";
import type { LoadedForm } from "./load-form";
import type { RecordDraft } from "./record-draft";
import { buildFormRecord } from "./save-form";

/** Creates the form's store, keeps its other records current, and stores a draft after each edit. */
export function useEditorForm({ loadedForm, step, onDraftChange }: EditorFormProps): FormStore {
  const { recordId, location, source, draftKey, draftSavedAt } = loadedForm;
  const { packVersion } = loadedForm.project;
  const { activityCode } = location;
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
      const {
        entries,
        source: { depthUnit },
      } = state;
      if (!draftSavedAt && hasSameContent(state, initialState)) void deleteDraft();
      else void saveDraft({ recordId, packVersion, activityCode, entries, depthUnit });
      reportDraft(state);
    });
    return () => {
      unsubscribe();
      reportDraft();
    };
  }, [form, recordId, packVersion, activityCode, draftSavedAt, saveDraft, deleteDraft]);

  useEffect(() => {
    // Save & next opens a form long before its sample is taken, so its times date from the first edit.
    if (!step.receipt || draftSavedAt) return;
    const unsubscribe = form.state.subscribe((state, { entries }) => {
      if (state.entries === entries) return;
      unsubscribe();
      form.replaceDefaults(getRefreshedTimes(state, entries.values, clock.getCurrentTime()));
    });
    return unsubscribe;
  }, [form, step.receipt, draftSavedAt, clock]);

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
