import { Notice } from "@rockhead/ui/notice";
import { useFocusEffect } from "expo-router";
import History from "lucide-react-native/icons/history";
import { type ReactElement, useCallback } from "react";

import { useLocalQuery } from "../../queries/use-local-query";
import { describeOrphanedDraft } from "./editor/editor-presentation";
import { listOrphanedDrafts } from "./editor/orphaned-drafts";
import { openRecordForm } from "./open-record-form";

/** Leads to each unsaved record whose location, stored record or table is gone. */
export function OrphanedDraftNotices({
  projectId,
}: {
  readonly projectId: string;
}): ReactElement[] {
  const { data: drafts = [], refetch } = useLocalQuery(["orphanedDrafts", projectId], (store) =>
    listOrphanedDrafts(store, projectId),
  );
  // Discarding a draft notifies no listener of the store.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return drafts.map(({ key, request, scope }) => (
    <Notice
      key={key}
      icon={History}
      message={describeOrphanedDraft(scope)}
      actions={[{ label: "Open it", onPress: () => openRecordForm(request) }]}
    />
  ));
}
