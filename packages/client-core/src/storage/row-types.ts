import type { Location, LogRecord, Photo, RowType } from "@rockhead/api-client";

export type SyncState = "local" | "synced" | "conflict";
export type UploadState = "pending" | "uploaded" | "failed";

/** Both fields are null while this device does not hold the image. */
export interface PhotoFile {
  /** Relative to the document directory. */
  readonly localUri: string | null;
  readonly byteSize: number | null;
}

export type StoredLocation = Location & { readonly syncState: SyncState };
export type StoredRecord = LogRecord & { readonly syncState: SyncState };
export type StoredPhoto = Photo &
  PhotoFile & { readonly syncState: SyncState; readonly uploadState: UploadState };

export type SyncedRow = Location | LogRecord | Photo;

interface Change<Type extends RowType, Row> {
  readonly rowType: Type;
  /** The row as it was when the form opened, or null for a new row. */
  readonly before: Row | null;
  readonly after: Row;
}

export type RowChange =
  | Change<"location", Location>
  | Change<"record", LogRecord>
  | Change<"photo", Photo & Partial<PhotoFile>>;

/** A `RowChange` for code that treats the three row types alike. */
export interface GenericRowChange extends Change<RowType, SyncedRow & Partial<PhotoFile>> {
  /** The open position conflict that this change closes. */
  readonly resolvedConflictId?: string;
}

export interface RowReference {
  readonly rowType: RowType;
  readonly rowId: string;
}
