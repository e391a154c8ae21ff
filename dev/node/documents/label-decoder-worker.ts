import { readFileSync } from "node:fs";
import { json } from "node:stream/consumers";

import type { LabelSize } from "@rockhead/domain/labels";
import { PNG } from "pngjs";
import { ready as rendererReady } from "zpl-renderer-js";
import { prepareZXingModule, readBarcodes, type ReadResult } from "zxing-wasm/reader";

import type { DecodedLabel, DecodeRequest } from "./label-decoder";

const DOTS_PER_MM = 8;
const BYTES_PER_PIXEL = 4;
/** Every Code 128 start character begins with a bar of this width. */
const FIRST_BAR_MODULES = 2;

async function main(): Promise<void> {
  // Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
  const wasmBytes = readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm"));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

  const { zplLabels, size } = (await json(process.stdin)) as DecodeRequest;
  const decodedLabels: DecodedLabel[] = [];
  for (const zpl of zplLabels) decodedLabels.push(await decodeLabel(zpl, size));
  process.stdout.write(JSON.stringify(decodedLabels));
}

async function decodeLabel(zpl: string, size: LabelSize): Promise<DecodedLabel> {
  const { api } = await rendererReady;
  const pngBase64 = await api.zplToBase64Async(zpl, size.widthMm, size.heightMm, DOTS_PER_MM);
  const pngBytes = Buffer.from(pngBase64, "base64");
  const [result] = await readBarcodes(pngBytes, { formats: ["Code128"] });
  if (!result) return { barcode: null, quietZoneModules: 0, pngBase64 };
  const quietZoneModules = measureQuietZone(readScanLine(PNG.sync.read(pngBytes), result));
  return { barcode: result.text, quietZoneModules, pngBase64 };
}

/** The image's whole row or column through the barcode's centre, with "1" for each dark pixel. */
function readScanLine(image: PNG, { position, orientation }: ReadResult): string {
  const centerX = Math.round((position.topLeft.x + position.bottomRight.x) / 2);
  const centerY = Math.round((position.topLeft.y + position.bottomRight.y) / 2);
  const isHorizontal = orientation % 180 === 0;
  return Array.from({ length: isHorizontal ? image.width : image.height }, (_, offset) => {
    const pixelIndex = isHorizontal
      ? centerY * image.width + offset
      : offset * image.width + centerX;
    return image.data.readUInt8(pixelIndex * BYTES_PER_PIXEL) < 128 ? "1" : "0";
  }).join("");
}

function measureQuietZone(scanLine: string): number {
  const leadingDots = scanLine.indexOf("1");
  const trailingDots = scanLine.length - 1 - scanLine.lastIndexOf("1");
  const moduleDots = (scanLine.indexOf("0", leadingDots) - leadingDots) / FIRST_BAR_MODULES;
  return Math.min(leadingDots, trailingDots) / moduleDots;
}

void main();
