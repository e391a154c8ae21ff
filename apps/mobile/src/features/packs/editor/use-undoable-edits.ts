import type { PackEdit } from "@rockhead/domain/pack-edits";
import { useToast } from "@rockhead/ui/toast";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { applyEdit, type PackDraft } from "../pack-draft";
import type { PackDraftStore } from "../pack-draft-store";

export interface UndoableEdits {
  /** With `undoMessage`, a toast offers Undo. */
  readonly editPack: (edit: PackEdit, undoMessage?: string) => void;
  readonly discardLocalEdits: (undoMessage: string) => void;
}

interface UndoOffer {
  readonly message: string;
  readonly before: PackDraft;
  readonly after: PackDraft;
}

/** Undo restores a snapshot, so its offer ends at the next change, which it would otherwise lose. */
export function useUndoableEdits(draftStore: PackDraftStore): UndoableEdits {
  const showToast = useToast();
  const [lastOffer, setLastOffer] = useState<UndoOffer | null>(null);
  const offer = useStore(draftStore, (draft) => (draft === lastOffer?.after ? lastOffer : null));

  useEffect(() => {
    if (!offer) return;
    const undoChange = (): void => draftStore.setState(offer.before);
    showToast({ message: offer.message, action: { label: "Undo", onPress: undoChange } });
    return () => showToast(null);
  }, [offer, draftStore, showToast]);

  function changeDraft(change: (draft: PackDraft) => PackDraft, message?: string): void {
    const before = draftStore.getState();
    draftStore.setState(change);
    if (message) setLastOffer({ message, before, after: draftStore.getState() });
  }

  return {
    editPack: (edit, undoMessage) => changeDraft((draft) => applyEdit(draft, edit), undoMessage),
    discardLocalEdits: (undoMessage) =>
      changeDraft((draft) => ({ ...draft, localEdits: null }), undoMessage),
  };
}
