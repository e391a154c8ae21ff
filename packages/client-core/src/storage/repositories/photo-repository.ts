import type { Photo } from "@rockhead/api-client";

import type { SqlExecutor, SqlValue } from "../../database";
import { queryStoredRows } from "../row-tables";
import type { PhotoFile, StoredPhoto } from "../row-types";
import type { StoreContext } from "../store-context";

const IS_UNCONFIRMED_UPLOAD = "upload_state = 'uploaded' AND NOT is_upload_confirmed";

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
  /** The uploaded images whose `remoteId` no pull has returned yet. */
  listUnconfirmedUploadIds(projectId: string): Promise<string[]>;
  /** Queues those of `photoIds` that are still unconfirmed for another upload. */
  requeueUnconfirmedUploads(photoIds: readonly string[]): Promise<void>;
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
    async listUnconfirmedUploadIds(projectId) {
      const rows = await database.queryRows<{ id: string }>(
        `SELECT id FROM photos WHERE project_id = ? AND ${IS_UNCONFIRMED_UPLOAD}`,
        [projectId],
      );
      return rows.map(({ id }) => id);
    },
    requeueUnconfirmedUploads: (photoIds) =>
      commitChange("sync", (transaction) =>
        transaction.runStatement(
          `UPDATE photos SET upload_state = 'pending'
           WHERE id IN (SELECT value FROM json_each(?)) AND ${IS_UNCONFIRMED_UPLOAD}`,
          [JSON.stringify(photoIds)],
        ),
      ),
  };
}

/** Call it in the transaction that stores the checkpoint of the page that holds `pulledPhotos`. */
export async function confirmUploads(
  executor: SqlExecutor,
  pulledPhotos: readonly Photo[],
): Promise<void> {
  if (pulledPhotos.length === 0) return;
  const confirmations = pulledPhotos.map(({ id, remoteId }) => [id, remoteId !== null]);
  await executor.runStatement(
    `UPDATE photos SET is_upload_confirmed = confirmation.value
     FROM json_each(?) AS confirmation WHERE photos.id = confirmation.key`,
    [JSON.stringify(Object.fromEntries(confirmations))],
  );
}
