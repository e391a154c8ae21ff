import { getSingularLabel } from "@rockhead/domain/tables";
import type { Action } from "@rockhead/ui/button";
import { useToast } from "@rockhead/ui/toast";
import { useState } from "react";

import { useDeleteRow } from "../../../queries/use-delete-row";
import { useDraftWriter } from "../../../queries/use-draft";
import { openCamera } from "../../photos/open-camera";
import { openRecordForm, type RecordFormRequest } from "../open-record-form";
import type { FormStore } from "../state/form-store";
import type { EditorFormProps, SaveReceipt } from "./editor-types";
import { useEditorForm } from "./use-editor-form";
import { useFormSave } from "./use-form-save";

export interface EditorController {
  readonly form: FormStore;
  readonly saveError: Error | null;
  /** Open the linked records that the previous save offered. */
  readonly offerActions: readonly Action[];
  readonly saveAndClose: () => void;
  readonly saveAndContinue: () => void;
  readonly takePhoto: () => void;
  readonly discardDraft: () => void;
  readonly deleteRecord: () => void;
  readonly closeForm: () => void;
}

export function useEditorController(props: EditorFormProps): EditorController {
  const { loadedForm, step, onAdvance, onClose } = props;
  const { recordId, source, draftKey, isOrphaned } = loadedForm;
  const form = useEditorForm(props);
  const { saveRecord, saveError } = useFormSave(form, props);
  const { deleteDraft } = useDraftWriter(draftKey);
  const deleteRow = useDeleteRow();
  const showToast = useToast();
  const [pendingOffers, setPendingOffers] = useState(step.receipt?.offers ?? []);

  function closeForm(): void {
    form.clearFocus();
    onClose();
  }

  /** The location is read after the save, which follows a merge. */
  function createNewRequest(): RecordFormRequest {
    return { locationId: form.state.getState().source.location.id, tableKey: source.table.key };
  }

  function discardDraft(): void {
    void deleteDraft().then(() =>
      isOrphaned ? closeForm() : onAdvance({ request: step.request }),
    );
  }

  function createOfferAction(offer: SaveReceipt["offers"][number]): Action {
    return {
      label: offer.label,
      onPress() {
        setPendingOffers((offers) => offers.filter((other) => other !== offer));
        form.clearFocus();
        openRecordForm(offer.request);
      },
    };
  }

  return {
    form,
    saveError,
    closeForm,
    offerActions: pendingOffers.map(createOfferAction),
    saveAndClose: () =>
      saveRecord(({ message, offers: [offer] }) => {
        closeForm();
        showToast({ message, action: offer && createOfferAction(offer) });
      }),
    saveAndContinue: () =>
      saveRecord((receipt) => onAdvance({ request: createNewRequest(), receipt })),
    takePhoto() {
      form.clearFocus();
      if (source.storedRecord && !isOrphaned) return openCamera("record", recordId);
      saveRecord(() => {
        onAdvance({ request: { ...createNewRequest(), recordId } });
        openCamera("record", recordId);
      });
    },
    discardDraft,
    deleteRecord: () =>
      deleteRow.mutate(
        { rowType: "record", rowId: recordId, name: getSingularLabel(source.table) },
        { onSuccess: () => void deleteDraft().then(closeForm) },
      ),
  };
}
