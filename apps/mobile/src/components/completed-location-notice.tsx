import type { Location } from "@rockhead/api-client";
import { Notice } from "@rockhead/ui/notice";
import type { ReactElement } from "react";

export function CompletedLocationNotice({
  location,
}: {
  readonly location: Location;
}): ReactElement | null {
  if (location.status !== "complete") return null;
  return (
    <Notice
      tone="warning"
      message={`${location.locId} is marked complete. Saving changes its finished log.`}
    />
  );
}
