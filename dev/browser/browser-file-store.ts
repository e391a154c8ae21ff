import type { FileStore } from "@rockhead/client-core/photos";
import { get, set } from "idb-keyval";

const objectUrlsByPath = new Map<string, string>();

/** Keeps each file as a Blob in IndexedDB. URIs are object URLs. */
export const browserFileStore: FileStore = {
  async moveFile(sourceUri, path) {
    await storeBlob(path, await (await fetch(sourceUri)).blob());
    URL.revokeObjectURL(sourceUri);
  },

  writeFile: (path, bytes) => storeBlob(path, new Blob([new Uint8Array(bytes)])),

  async readFile(path) {
    const blob = await get<Blob>(path);
    if (!blob) throw new Error(`No file exists at path ${path}`);
    return new Uint8Array(await blob.arrayBuffer());
  },

  async findFileUri(path) {
    const blob = await get<Blob>(path);
    if (!blob) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};

async function storeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob);
  objectUrlsByPath.delete(path);
}
