import type { Location } from "@rockhead/api-client";
import { router } from "expo-router";

/** Closes the screens above Project home first, because they may show the location that was removed. */
export function openMergedLog({ id, projectId }: Location): void {
  router.dismissTo(`/projects/${projectId}`);
  router.push(`/locations/${id}`);
}
