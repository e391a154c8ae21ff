import { readFileSync } from "node:fs";

import { PDFDocument } from "@cantoo/pdf-lib";
import type { PdfFonts } from "@rockhead/formats/pdf";

const REGULAR_FONT_PATH =
  require.resolve("@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf");
const SEMIBOLD_FONT_PATH =
  require.resolve("@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf");

export function readPdfFonts(): PdfFonts {
  return {
    regular: new Uint8Array(readFileSync(REGULAR_FONT_PATH)),
    semibold: new Uint8Array(readFileSync(SEMIBOLD_FONT_PATH)),
  };
}

export async function readPageTexts(bytes: Uint8Array): Promise<string[][]> {
  const document = await PDFDocument.load(new Uint8Array(bytes));
  return document
    .getPages()
    .map((page) =>
      page.extractContents().flatMap((asset) => (asset.kind === "text" ? asset.getText() : [])),
    );
}
