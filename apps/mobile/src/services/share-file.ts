import { toSafeFileName } from "@rockhead/formats/file-names";
import type { PdfFonts } from "@rockhead/formats/pdf";
import { FONT_ASSETS } from "@rockhead/ui/fonts";

import type { OutgoingFile } from "./file-exchange";
import type { Services } from "./services";

const MIME_TYPES = {
  ags: "application/octet-stream",
  pdf: "application/pdf",
  zip: "application/zip",
};

export type FileExtension = keyof typeof MIME_TYPES;

export interface FileTitle {
  /** Any text: characters that a file name cannot hold are replaced. */
  readonly title: string;
  readonly extension: FileExtension;
}

export function getFileName({ title, extension }: FileTitle): string {
  return `${toSafeFileName(title)}.${extension}`;
}

export function shareFile(
  { fileExchange }: Services,
  fileTitle: FileTitle,
  content: Uint8Array | OutgoingFile["writeContent"],
): Promise<void> {
  return fileExchange.shareFile({
    name: getFileName(fileTitle),
    mimeType: MIME_TYPES[fileTitle.extension],
    writeContent:
      typeof content === "function" ? content : async (writeChunk) => writeChunk(content),
  });
}

export async function sharePdf(
  services: Services,
  title: string,
  writePdf: (fonts: PdfFonts) => Promise<Uint8Array>,
): Promise<void> {
  const bytes = await writePdf({
    regular: await services.readAsset(FONT_ASSETS.SourceSans3_400Regular),
    semibold: await services.readAsset(FONT_ASSETS.SourceSans3_600SemiBold),
  });
  await shareFile(services, { title, extension: "pdf" }, bytes);
}
