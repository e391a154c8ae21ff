import type { ConfigPack, PackDefinition } from "@rockhead/api-client";
import { editTables, isTableUniform, type TableEdit } from "@rockhead/domain/pack-edits";
import {
  checkPack,
  listPackChanges,
  type PackProblem,
  type TableScope,
} from "@rockhead/domain/packs";
import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import { type StoredDraft, useDraftWriter } from "../../../queries/use-draft";
import { useSession } from "../../../services/session-context";
import {
  createPackDraft,
  getDefinition,
  getLocalEditsKey,
  type LocalEdits,
  type PackDraft,
  type PackHistory,
} from "../pack-draft";
import { createPackDraftStore, type PackDraftStore } from "../pack-draft-store";
import { type UndoableEdits, useUndoableEdits } from "./use-undoable-edits";

/** The profile and table whose fields are listed. Where either is absent, the first one is. */
interface Selection {
  readonly profileCode?: string;
  readonly tableKey?: string;
}

export interface PackEditorController extends UndoableEdits {
  readonly draft: PackDraft;
  readonly draftStore: PackDraftStore;
  readonly pack: PackDefinition;
  readonly publishedVersions: readonly ConfigPack[];
  /** When the restored local edits were made. Null once they change or are saved. */
  readonly restoredAt: string | null;
  readonly problems: readonly PackProblem[];
  /** The number of changes since the newest published version. */
  readonly changeCount: number;
  readonly selection: Selection;
  readonly setSelection: (selection: Selection) => void;
  /** Whether `editTable` changes the table in every profile that has it. */
  readonly isTableShared: (tableKey: string) => boolean;
  readonly setTableShared: (tableKey: string, isShared: boolean) => void;
  readonly editTable: (scope: TableScope, edit: TableEdit, undoMessage?: string) => void;
}

export function usePackEditorController(
  history: PackHistory,
  storedEdits: StoredDraft<LocalEdits> | null,
): PackEditorController {
  const draftStore = usePersistedDraftStore(history, storedEdits?.value ?? null);
  const draft = useStore(draftStore);
  const pack = getDefinition(draft);
  const edits = useUndoableEdits(draftStore);
  const review = useDraftReview(pack, draft.publishedVersions);
  const [selection, setSelection] = useState<Selection>({});
  const [sharingByTableKey, setSharingByTableKey] = useState(new Map<string, boolean>());

  const isTableShared = (tableKey: string): boolean =>
    sharingByTableKey.get(tableKey) ?? isTableUniform(pack, tableKey);
  const setTableShared = (tableKey: string, isShared: boolean): void =>
    setSharingByTableKey((current) => new Map(current).set(tableKey, isShared));

  return {
    ...edits,
    ...review,
    draft,
    draftStore,
    pack,
    publishedVersions: draft.publishedVersions,
    restoredAt: storedEdits?.value === draft.localEdits ? storedEdits.savedAt : null,
    selection,
    setSelection,
    isTableShared,
    setTableShared,
    editTable({ profile, table }, edit, undoMessage) {
      const isShared = isTableShared(table.key);
      // Stored, so that an edit which makes the variants equal does not turn sharing on.
      setTableShared(table.key, isShared);
      const target = { tableKey: table.key, profileCode: isShared ? undefined : profile.code };
      edits.editPack((current) => editTables(current, target, edit), undoMessage);
    },
  };
}

function usePersistedDraftStore(
  history: PackHistory,
  initialEdits: LocalEdits | null,
): PackDraftStore {
  const { api } = useSession();
  const writer = useDraftWriter<LocalEdits>(getLocalEditsKey(history.latest.id));
  const [draftStore] = useState(() =>
    createPackDraftStore(api, createPackDraft(history, initialEdits)),
  );

  useEffect(() => {
    if (!draftStore.getState().localEdits) void writer.deleteDraft();
    return draftStore.subscribe(({ localEdits }) => {
      void (localEdits ? writer.saveDraft(localEdits) : writer.deleteDraft());
    });
  }, [draftStore, writer]);
  return draftStore;
}

/** Deferred, because it reads the whole pack and must not delay a key press. */
function useDraftReview(
  pack: PackDefinition,
  publishedVersions: readonly ConfigPack[],
): Pick<PackEditorController, "problems" | "changeCount"> {
  const deferredPack = useDeferredValue(pack);
  return useMemo(() => {
    const previousPack = publishedVersions.at(-1);
    return {
      problems: checkPack(deferredPack, publishedVersions),
      changeCount: previousPack ? listPackChanges(previousPack, deferredPack).length : 0,
    };
  }, [deferredPack, publishedVersions]);
}
