import { createHash, randomBytes, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import type { PhotoPlatform } from "@rockhead/client-core/photos";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
const CAMERA_EDGE_PX = 4032;

export interface NodePhotoPlatform extends PhotoPlatform {
  /** Writes a unique temporary image, and returns its URI. */
  takePicture(): Promise<string>;
}

/**
 * Real files under `directory`, with absolute paths as URIs. An image is a JPEG signature followed
 * by random bytes, and its byte count stands for the pixel count of its long edge.
 */
export function createNodePhotoPlatform(directory: string): NodePhotoPlatform {
  const resolvePath = (path: string): string => join(directory, "documents", path);

  async function writeTemporaryFile(bytes: Uint8Array): Promise<string> {
    const uri = join(directory, "cache", `${randomUUID()}.jpg`);
    await mkdir(dirname(uri), { recursive: true });
    await writeFile(uri, bytes);
    return uri;
  }

  async function moveFile(sourceUri: string, path: string): Promise<void> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    await rename(sourceUri, resolvePath(path));
  }

  return {
    fileStore: {
      moveFile,
      writeFile: async (path, bytes) => moveFile(await writeTemporaryFile(bytes), path),
      readFile: async (path) => new Uint8Array(await readFile(resolvePath(path))),
      findFileUri: async (path) => (existsSync(resolvePath(path)) ? resolvePath(path) : null),
      deleteTemporaryFile: (uri) => rm(uri),
    },
    resizeImage: async (sourceUri, maxEdgePx) =>
      writeTemporaryFile((await readFile(sourceUri)).subarray(0, maxEdgePx)),
    computeSha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    takePicture: () => writeTemporaryFile(generateImage(CAMERA_EDGE_PX)),
  };
}

export function generateImage(byteCount: number): Buffer<ArrayBuffer> {
  return Buffer.concat([JPEG_SIGNATURE, randomBytes(byteCount)], byteCount);
}
