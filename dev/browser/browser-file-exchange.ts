import type { FileExchange } from "@rockhead/mobile/src/services/file-exchange";
import { getDocumentAsync } from "expo-document-picker";

/** Picks with a file input, and shares by downloading. */
export const browserFileExchange: FileExchange = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async shareFile({ name, mimeType, writeContent }) {
    const chunks: BlobPart[] = [];
    await writeContent((chunk) => chunks.push(new Uint8Array(chunk)));
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = name;
    link.click();
  },
};
