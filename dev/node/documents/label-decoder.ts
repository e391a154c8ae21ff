import { execFileSync } from "node:child_process";
import path from "node:path";

import { DEFAULT_LABEL_SIZE, type LabelSize } from "@rockhead/domain/labels";

export interface DecodeRequest {
  readonly zplLabels: readonly string[];
  readonly size: LabelSize;
}

export interface DecodedLabel {
  /** Null if the image has no readable Code 128 barcode. */
  readonly barcode: string | null;
  /** The narrower of the blank margins before and after the bars. */
  readonly quietZoneModules: number;
  readonly pngBase64: string;
}

const WORKER_PATH = path.join(__dirname, "label-decoder-worker.ts");
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/**
 * Renders each of `zplLabels` and reads its barcode with a decoder that shares no code with the app.
 * Both tools are WebAssembly and need Node's own globals, so they run outside Jest in a child process.
 */
export function decodeLabels(
  zplLabels: readonly string[],
  size: LabelSize = DEFAULT_LABEL_SIZE,
): DecodedLabel[] {
  const request: DecodeRequest = { zplLabels, size };
  const output = execFileSync(process.execPath, ["--import", "tsx", WORKER_PATH], {
    cwd: __dirname,
    input: JSON.stringify(request),
    encoding: "utf8",
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return JSON.parse(output) as DecodedLabel[];
}
