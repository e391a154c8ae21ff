import type { FileExchange, PickedFile } from "@rockhead/mobile/src/services/file-exchange";

interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Buffer;
}

export interface FakeFileExchange extends FileExchange {
  readonly sharedFiles: readonly SharedFile[];
  /** Until this is called, the picker is cancelled. */
  setPickedFile(name: string, bytes: Uint8Array): void;
}

export function createFakeFileExchange(): FakeFileExchange {
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;
  return {
    sharedFiles,
    setPickedFile(name, bytes) {
      pickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
    },
    pickFile: async () => pickedFile,
    async shareFile({ name, mimeType, writeContent }) {
      const chunks: Uint8Array[] = [];
      await writeContent((chunk) => chunks.push(chunk));
      sharedFiles.push({ name, mimeType, bytes: Buffer.concat(chunks) });
    },
  };
}
