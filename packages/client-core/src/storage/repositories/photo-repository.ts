import type { SqlValue } from "../../database";
import { queryStoredRows } from "../row-tables";
import type { PhotoFile, StoredPhoto } from "../row-types";
import type { StoreContext } from "../store-context";

/** Lists are oldest first and leave out deleted photos. */
export interface PhotoRepository {
  /** Also finds a deleted photo. */
  findPhoto(photoId: string): Promise<StoredPhoto | null>;
  /** The photos linked directly to the location or record `parentId`. */
  listParentPhotos(parentId: string): Promise<StoredPhoto[]>;
  /** The photos of a location and of its records. */
  listLocationPhotos(locationId: string): Promise<StoredPhoto[]>;
  listProjectPhotos(projectId: string): Promise<StoredPhoto[]>;
  /** Pending and failed images of visible projects whose metadata the server has acknowledged. */
  listPhotosToUpload(): Promise<StoredPhoto[]>;
  markUploaded(photoId: string, remoteId: string): Promise<void>;
  markUploadFailed(photoId: string): Promise<void>;
  markDownloaded(photoId: string, file: PhotoFile): Promise<void>;
}

export function createPhotoRepository({ database, commitChange }: StoreContext): PhotoRepository {
  function listPhotos(condition: string, parameters: SqlValue[] = []): Promise<StoredPhoto[]> {
    const clauses = `WHERE ${condition} AND NOT deleted ORDER BY taken_at, rowid`;
    return queryStoredRows(database, "photo", clauses, parameters);
  }

  function updatePhoto(
    photoId: string,
    assignments: string,
    values: SqlValue[] = [],
  ): Promise<void> {
    return commitChange("sync", (transaction) =>
      transaction.runStatement(`UPDATE photos SET ${assignments} WHERE id = ?`, [
        ...values,
        photoId,
      ]),
    );
  }

  return {
    findPhoto: async (photoId) =>
      (await queryStoredRows(database, "photo", "WHERE id = ?", [photoId]))[0] ?? null,
    listParentPhotos: (parentId) => listPhotos("parent_id = ?", [parentId]),
    listLocationPhotos: (locationId) =>
      listPhotos(
        "parent_id IN (SELECT ? UNION ALL SELECT id FROM records WHERE location_id = ? AND NOT deleted)",
        [locationId, locationId],
      ),
    listProjectPhotos: (projectId) => listPhotos("project_id = ?", [projectId]),
    listPhotosToUpload: () =>
      listPhotos(
        `project_id IN (SELECT id FROM projects WHERE NOT is_hidden)
         AND upload_state IN ('pending', 'failed')
         AND NOT EXISTS (SELECT 1 FROM unacknowledged_mutations WHERE row_id = photos.id)`,
      ),
    markUploaded: (photoId, remoteId) =>
      updatePhoto(photoId, "upload_state = 'uploaded', data = json_set(data, '$.remoteId', ?)", [
        remoteId,
      ]),
    markUploadFailed: (photoId) => updatePhoto(photoId, "upload_state = 'failed'"),
    markDownloaded: (photoId, { localUri, byteSize }) =>
      updatePhoto(photoId, "upload_state = 'uploaded', local_uri = ?, byte_size = ?", [
        localUri,
        byteSize,
      ]),
  };
}
