import type { Location, LogRecord, Photo, TableDef } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";

import { readLocationScope, readRecordScope } from "../../queries/scopes";

export type PhotoParent = Pick<Photo, "parentType" | "parentId">;

/** The location or record that a photo is linked to. */
export type PhotoSubject =
  | { readonly location: Location }
  | { readonly location: Location; readonly record: LogRecord; readonly table: TableDef };

export function readPhotoSubject(
  store: LocalStore,
  { parentType, parentId }: PhotoParent,
): Promise<PhotoSubject | null> {
  return parentType === "record"
    ? readRecordScope(store, parentId)
    : readLocationScope(store, parentId);
}

export function getPhotoParent(subject: PhotoSubject): PhotoParent {
  return "record" in subject
    ? { parentType: "record", parentId: subject.record.id }
    : { parentType: "location", parentId: subject.location.id };
}
