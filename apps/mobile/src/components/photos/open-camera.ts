import type { PhotoParentType } from "@rockhead/api-client";
import { router } from "expo-router";

/** The location or record `parentId` must already be saved. */
export function openCamera(parentType: PhotoParentType, parentId: string): void {
  router.push({ pathname: "/camera", params: { parentType, parentId } });
}
