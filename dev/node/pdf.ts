import { readFileSync } from "node:fs";

import { PDFDocument } from "@cantoo/pdf-lib";
import type { PdfFonts } from "@rockhead/formats/pdf";

export function readPdfFonts(): PdfFonts {
  return { regular: readFont("400Regular"), semibold: readFont("600SemiBold") };
}

export async function readPageTexts(bytes: Uint8Array): Promise<string[][]> {
  const document = await PDFDocument.load(new Uint8Array(bytes));
  return document
    .getPages()
    .map((page) =>
      page.extractContents().flatMap((asset) => (asset.kind === "text" ? asset.getText() : [])),
    );
}

function readFont(weight: string): Uint8Array {
  const fileName = `${weight}/SourceSans3_${weight}.ttf`;
  return new Uint8Array(
    readFileSync(require.resolve(`@expo-google-fonts/source-sans-3/${fileName}`)),
  );
}
