import { Notice } from "@rockhead/ui/notice";
import { router, useFocusEffect } from "expo-router";
import History from "lucide-react-native/icons/history";
import { type ReactNode, useCallback } from "react";

import { listDeletedLocationsWithDrafts } from "../../../queries/location-drafts";
import { useLocalQuery } from "../../../queries/use-local-query";

/** Leads to the drafts of locations that the list no longer has. */
export function LocationDraftNotices({ projectId }: { readonly projectId: string }): ReactNode {
  const { data: locations = [], refetch } = useLocalQuery(
    ["deletedLocationsWithDrafts", projectId],
    (store) => listDeletedLocationsWithDrafts(store, projectId),
  );
  // Deleting a draft notifies no listener.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return locations.map(({ id, locId }) => (
    <Notice
      key={id}
      icon={History}
      message={`You have an unsaved edit of ${locId}, which has been deleted or merged.`}
      actions={[{ label: "Open it", onPress: () => router.push(`/locations/${id}/edit`) }]}
    />
  ));
}
