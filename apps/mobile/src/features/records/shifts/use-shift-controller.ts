import type { DepthUnit } from "@rockhead/domain/units";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { FormStore } from "../../../components/record-form/state/form-store";
import { createEntries, type FormEntries } from "../../../components/record-form/state/form-types";
import type { LocationScope } from "../../../queries/scopes";
import { useDraftWriter } from "../../../queries/use-draft";
import { useServices, useSettings } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import { listShiftChanges, type SectionForm } from "./shift-changes";
import type { ShiftSection } from "./shift-form";

/** By table key. It omits untouched values, so a restored form has the current time and depths. */
export type ShiftDraft = Readonly<Record<string, FormEntries>>;

export interface ShiftControllerInput {
  readonly scope: LocationScope;
  readonly sections: readonly ShiftSection[];
  readonly draftKey: string;
  readonly draft: ShiftDraft | undefined;
  readonly onSaved: () => void;
}

interface ShiftController {
  readonly sectionForms: readonly SectionForm[];
  readonly isSaving: boolean;
  readonly saveError: Error | null;
  readonly submitForms: () => void;
}

export function useShiftController(input: ShiftControllerInput): ShiftController {
  const { project, location } = input.scope;
  const { store, user } = useSession();
  const { generateId, haptics } = useServices();
  const { depthUnit } = useSettings();
  const { saveDraft, deleteDraft } = useDraftWriter<ShiftDraft>(input.draftKey);
  const [sectionForms] = useState(() =>
    input.sections.map((section) => createSectionForm(section, input, depthUnit)),
  );
  const save = useMutation({
    mutationFn: () =>
      store.saveChanges(
        listShiftChanges(sectionForms, { project, location, userId: user.id, generateId }),
      ),
    onSuccess() {
      void deleteDraft();
      haptics.signalSuccess();
      input.onSaved();
    },
  });

  useEffect(() => {
    const unsubscribes = sectionForms.map(({ form }) =>
      form.state.subscribe(({ entries }, previous) => {
        if (entries !== previous.entries) void saveDraft(createDraft(sectionForms));
      }),
    );
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [sectionForms, saveDraft]);

  return {
    sectionForms,
    isSaving: save.isPending,
    saveError: save.error,
    submitForms() {
      if (sectionForms.every(({ form }) => form.validateForSave())) save.mutate();
      else haptics.signalFailure();
    },
  };
}

function createSectionForm(
  section: ShiftSection,
  { scope: { project, location }, draft }: ShiftControllerInput,
  depthUnit: DepthUnit,
): SectionForm {
  const { pack, table, askedFields, storedRecord, initialValues } = section;
  const draftEntries = draft?.[table.key] ?? createEntries({});
  const form = new FormStore({
    source: {
      pack,
      table: { ...table, fields: askedFields },
      storedRecord,
      location,
      projectCode: project.code,
      depthUnit,
      records: [],
      recentRecords: [],
    },
    entries: { ...draftEntries, values: { ...initialValues, ...draftEntries.values } },
    dismissKeyboard: Keyboard.dismiss,
  });
  return { ...section, form };
}

function createDraft(sectionForms: readonly SectionForm[]): ShiftDraft {
  return Object.fromEntries(
    sectionForms.map(({ table, form, initialValues }) => {
      const { entries } = form.state.getState();
      const changedValues = Object.entries(entries.values).filter(
        ([key, value]) => value !== initialValues[key],
      );
      return [table.key, { ...entries, values: Object.fromEntries(changedValues) }];
    }),
  );
}
