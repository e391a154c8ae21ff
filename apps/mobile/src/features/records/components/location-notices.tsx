import { Notice } from "@rockhead/ui/notice";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { ControllerProps } from "../use-activity-log-controller";

export function LocationNotices({ controller }: ControllerProps): ReactElement {
  const { location, hasDuplicateLocId, positionConflictId } = controller.log;
  const openConflict = (): void => router.push(`/conflicts/${positionConflictId}`);
  return (
    <>
      {hasDuplicateLocId && (
        <Notice
          tone="critical"
          message={`Another location is also called ${location.locId}.`}
          actions={[{ label: "Rename or merge", onPress: controller.editLocation }]}
        />
      )}
      {positionConflictId !== null && (
        <Notice
          tone="warning"
          message={`${location.locId} has two positions.`}
          actions={[{ label: "Choose position", onPress: openConflict }]}
        />
      )}
    </>
  );
}
