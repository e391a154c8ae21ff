import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

import { forEachWithProgress } from "../progress";

export type WriteChunk = (chunk: Uint8Array) => void | Promise<void>;

/** Each method resolves once its output has been written, so memory holds one entry at most. */
export interface ZipWriter {
  addCompressedFile(path: string, chunkEncoders: readonly (() => Uint8Array)[]): Promise<void>;
  addStoredFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Whether one more file of `byteCount` bytes fits in a ZIP without the ZIP64 extension. */
  hasCapacity(byteCount: number): boolean;
  close(): Promise<void>;
}

/** Both leave space below the format's 4 GiB and 65,535 entries for the files that follow. */
const MAX_BYTE_COUNT = 4_200_000_000;
const MAX_ENTRY_COUNT = 65_000;

export function createZipWriter(writeChunk: WriteChunk): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let writtenByteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    writtenByteCount += chunk.length;
  });

  const flushChunks = async (): Promise<void> => {
    for (const chunk of pendingChunks.splice(0)) await writeChunk(chunk);
  };
  const addEntry = (
    entry: ZipDeflate | ZipPassThrough,
    chunkEncoders: readonly (() => Uint8Array)[],
  ): Promise<void> => {
    zip.add(entry);
    entryCount += 1;
    return forEachWithProgress(chunkEncoders, (encodeChunk, index) => {
      entry.push(encodeChunk(), index === chunkEncoders.length - 1);
      return flushChunks();
    });
  };

  return {
    addCompressedFile: (path, chunkEncoders) => addEntry(new ZipDeflate(path), chunkEncoders),
    addStoredFile: (path, bytes) => addEntry(new ZipPassThrough(path), [() => bytes]),
    hasCapacity: (byteCount) =>
      writtenByteCount + byteCount <= MAX_BYTE_COUNT && entryCount < MAX_ENTRY_COUNT,
    close() {
      zip.end();
      return flushChunks();
    },
  };
}
