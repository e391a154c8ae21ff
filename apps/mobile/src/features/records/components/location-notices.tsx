import { Notice } from "@rockhead/ui/notice";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { ActivityLog } from "../read-activity-log";

export function LocationNotices({ log }: { readonly log: ActivityLog }): ReactElement {
  const { location, positionConflictId } = log;
  return (
    <>
      {log.hasDuplicateLocId && (
        <Notice
          tone="critical"
          message={`Another location is also called ${location.locId}.`}
          actions={[
            {
              label: "Rename or merge",
              onPress: () => router.push(`/locations/${location.id}/edit`),
            },
          ]}
        />
      )}
      {positionConflictId !== null && (
        <Notice
          tone="warning"
          message={`${location.locId} has two positions.`}
          actions={[
            {
              label: "Choose position",
              onPress: () => router.push(`/conflicts/${positionConflictId}`),
            },
          ]}
        />
      )}
    </>
  );
}
