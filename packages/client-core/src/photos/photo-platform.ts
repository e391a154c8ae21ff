/**
 * The app's document directory. Each `path` is relative to it, because its own location changes
 * when iOS updates the app. A write replaces the file, and never leaves part of one at `path`.
 */
export interface FileStore {
  moveFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  /** Null if `path` does not exist. The URI is valid only until the app restarts. */
  findFileUri(path: string): Promise<string | null>;
  deleteTemporaryFile(uri: string): Promise<void>;
}

/** What photos need from the device. An entry point supplies the implementations. */
export interface PhotoPlatform {
  readonly fileStore: FileStore;
  /** Writes a temporary JPEG whose long edge is at most `maxEdgePx`, and returns its URI. */
  readonly resizeImage: (sourceUri: string, maxEdgePx: number) => Promise<string>;
  /** Returns lower-case hexadecimal. */
  readonly computeSha256: (bytes: Uint8Array) => Promise<string>;
}
