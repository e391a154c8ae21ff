export interface PickedFile {
  readonly name: string;
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  /** A file name without a directory. */
  readonly name: string;
  readonly mimeType: string;
  /** Produces the content in chunks, so that a large file is never whole in memory. */
  writeContent(writeChunk: (chunk: Uint8Array) => void): Promise<void>;
}

/** The system's file picker and share sheet. */
export interface FileExchange {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: OutgoingFile): Promise<void>;
}
