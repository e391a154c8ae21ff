import "./install-text-decoder";

import * as fontkit from "@cantoo/fontkit";
import { PDFDocument, PDFName, type PDFOperator, type PDFPage, type PDFRef } from "@cantoo/pdf-lib";
import type { Material } from "@rockhead/domain/geology";

import { forEachWithProgress, scaleProgress, type ProgressListener } from "../progress";
import { EmbeddedFont } from "./embedded-font";
import { PAGE_HEIGHT, PAGE_WIDTH, type PageShape } from "./page";
import {
  drawHatch,
  drawHatchTile,
  drawPath,
  drawSignature,
  drawText,
  TILE_SIZE,
} from "./shape-operators";
import type { TextMeasurer } from "./text-layout";

/** The bytes of two TrueType files. */
export interface PdfFonts {
  readonly regular: Uint8Array;
  readonly semibold: Uint8Array;
}

export interface PdfOptions {
  readonly fonts: PdfFonts;
  readonly onProgress?: ProgressListener;
}

/** Returns the shapes of each page of one part of a document. */
export type SectionLayout = (measureText: TextMeasurer) => PageShape[][];

interface Resources {
  readonly document: PDFDocument;
  readonly fonts: Readonly<Record<keyof PdfFonts, EmbeddedFont>>;
  readonly tilesByMaterial: Map<string, PDFRef>;
}

/** The rest of the progress is serialization. */
const DRAWING_FRACTION = 0.95;

export async function writePdf(
  title: string,
  sections: readonly SectionLayout[],
  { fonts, onProgress }: PdfOptions,
): Promise<Uint8Array> {
  const resources = await createResources(title, fonts);
  const measureText: TextMeasurer = (text, { fontSize, isBold }) =>
    resources.fonts[isBold ? "semibold" : "regular"].measureText(text, fontSize);
  await forEachWithProgress(
    sections,
    (layOutSection) =>
      forEachWithProgress(layOutSection(measureText), (shapes) => addPage(resources, shapes)),
    scaleProgress(onProgress, 0, DRAWING_FRACTION),
  );
  const bytes = await resources.document.save();
  onProgress?.(1);
  return bytes;
}

async function createResources(title: string, fonts: PdfFonts): Promise<Resources> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(title);
  document.setCreator("Rockhead");
  document.setLanguage("en-GB");
  const embedFont = async (bytes: Uint8Array): Promise<EmbeddedFont> =>
    new EmbeddedFont(await document.embedFont(bytes, { subset: true }));
  return {
    document,
    fonts: { regular: await embedFont(fonts.regular), semibold: await embedFont(fonts.semibold) },
    tilesByMaterial: new Map(),
  };
}

/** Compresses the page at once, so that a long document does not keep its operators in memory. */
function addPage(resources: Resources, shapes: readonly PageShape[]): void {
  const { context } = resources.document;
  const page = resources.document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  const operators = shapes.flatMap((shape) => drawShape(resources, page, shape));
  page.node.addContentStream(context.register(context.flateStream(operators.join("\n"))));
}

function drawShape(resources: Resources, page: PDFPage, shape: PageShape): PDFOperator[] {
  switch (shape.kind) {
    case "text": {
      const fontName = shape.isBold ? "semibold" : "regular";
      const font = resources.fonts[fontName];
      page.node.setFontDictionary(PDFName.of(fontName), font.pdfFont.ref);
      return drawText(shape, fontName, font);
    }
    case "signature":
      return drawSignature(shape);
    case "hatch":
      page.node.setXObject(PDFName.of(shape.material.key), getTile(resources, shape.material));
      return drawHatch(shape, shape.material.key);
    case "path": {
      if (shape.opacity === undefined) return drawPath(shape);
      const graphicsState = resources.document.context.obj({ ca: shape.opacity });
      return drawPath(shape, page.node.newExtGState("opacity", graphicsState));
    }
  }
}

function getTile(
  { document: { context }, tilesByMaterial }: Resources,
  material: Material,
): PDFRef {
  const tile =
    tilesByMaterial.get(material.key) ??
    context.register(
      context.formXObject(drawHatchTile(material), {
        BBox: [0, 0, TILE_SIZE, TILE_SIZE],
        Resources: {},
      }),
    );
  tilesByMaterial.set(material.key, tile);
  return tile;
}
