import type { FileStore } from "@rockhead/client-core/photos";
import { File, Paths } from "expo-file-system";

export const fileStore: FileStore = {
  async moveFile(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
  },

  async writeFile(path, bytes) {
    // `write` is not atomic, but a move within one directory is.
    const partialFile = prepareDestination(`${path}.partial`);
    partialFile.write(bytes);
    await partialFile.move(new File(Paths.document, path), { overwrite: true });
  },

  readFile: async (path) => new File(Paths.document, path).bytes(),

  async findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  deleteTemporaryFile: async (uri) => new File(uri).delete(),
};

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
