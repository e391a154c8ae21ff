import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileExchange } from "../services/file-exchange";

export const fileExchange: FileExchange = {
  async pickFile() {
    // No type filter: .ags has no registered MIME type.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, writeContent }) {
    const file = new File(Paths.cache, "exports", name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    try {
      await writeContent((chunk) => handle.writeBytes(chunk));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
