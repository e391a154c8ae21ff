import type { LogRecord } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { getLinkedRecordOffers } from "@rockhead/domain/records";
import { getRecordNoun } from "@rockhead/domain/tables";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { useDraftWriter } from "../../../queries/use-draft";
import { useAutoPrint } from "../../../queries/use-print-queue";
import { useServices } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import type { FormStore } from "../state/form-store";
import type { FormSource } from "../state/form-types";
import { describeSavedRecord } from "./editor-presentation";
import type { EditorFormProps, SaveReceipt } from "./editor-types";
import { saveForm } from "./save-form";

const DOUBLE_TAP_INTERVAL_MS = 600;

interface FormSave {
  /** Calls `onSaved` unless the save is blocked or fails. A form is saved at most once. */
  readonly saveRecord: (onSaved: (receipt: SaveReceipt) => void) => void;
  readonly saveError: Error | null;
}

export function useFormSave(form: FormStore, { loadedForm, step }: EditorFormProps): FormSave {
  const { source, draftKey } = loadedForm;
  const { clock, haptics } = useServices();
  const { store, user } = useSession();
  const { deleteDraft } = useDraftWriter(draftKey);
  const autoPrint = useAutoPrint();
  const isLocked = useRef(false);

  const mutation = useMutation({
    async mutationFn(): Promise<SaveReceipt | null> {
      const record = await saveForm(store, loadedForm, form, {
        userId: user.id,
        now: clock.getCurrentTime(),
      });
      if (!record) return null;
      if (!source.storedRecord && record.barcode !== null) await autoPrint(record.id);
      await deleteDraft();
      // The record is stored, so a failure to read its offers is not a failed save.
      const offers = await readOffers(store, source, record).catch(() => []);
      return {
        message: describeSavedRecord(source, record),
        savedAt: clock.getCurrentTime(),
        offers,
      };
    },
    onSettled(receipt, error) {
      if (receipt) return haptics.signalSuccess();
      isLocked.current = false;
      haptics.signalFailure();
      if (error) form.scrollToTop();
    },
  });

  /** The second half of a double tap on Save & next can land on the form that the first opened. */
  function isRepeatedTap(): boolean {
    if (!step.receipt || form.state.getState().entries !== loadedForm.entries) return false;
    const elapsedMs = clock.getCurrentTime().getTime() - step.receipt.savedAt.getTime();
    return Math.abs(elapsedMs) < DOUBLE_TAP_INTERVAL_MS;
  }

  function saveRecord(onSaved: (receipt: SaveReceipt) => void): void {
    if (isLocked.current || isRepeatedTap()) return;
    isLocked.current = true;
    mutation.mutate(undefined, { onSuccess: (receipt) => receipt && onSaved(receipt) });
  }

  return { saveRecord, saveError: mutation.error };
}

async function readOffers(
  store: LocalStore,
  { pack, table }: FormSource,
  record: LogRecord,
): Promise<SaveReceipt["offers"]> {
  if (!table.linkedRecordTemplates?.length) return [];
  const { locationId } = record;
  const offers = getLinkedRecordOffers(
    pack,
    record,
    await store.records.listLocationRecords(locationId),
  );
  return offers.map((offer) => ({
    label: `Add its ${getRecordNoun(offer.table)}`,
    request: { locationId, tableKey: offer.table.key, prefill: offer.prefilledValues },
  }));
}
