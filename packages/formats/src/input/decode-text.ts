import { normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { latin1toString } from "@exodus/bytes/single-byte.js";
import { detect } from "chardet";

import { createFailure, type Result } from "./failure";
import { checkFileSize } from "./file-size";

const HEAD_BYTE_COUNT = 256;
const BLOCK_BYTE_COUNT = 64;
const SAMPLE_BYTE_COUNT = 2048;

/** The text has LF line ends, no byte-order marks, and no NUL, which the server would refuse. */
export function decodeText(bytes: Uint8Array): Result<{ readonly text: string }> {
  if (bytes.length === 0) return createFailure("This file is empty.");
  const sizeFailure = checkFileSize(bytes.length);
  if (sizeFailure) return sizeFailure;

  const encoding = normalizeEncoding(detect(sampleBytes(bytes)) ?? "");
  if (encoding === null || encoding === "replacement") {
    return createFailure("The text in this file cannot be read. Save it as UTF-8 and try again.");
  }
  const text = new TextDecoder(encoding).decode(bytes);
  return {
    ok: true,
    text: text.replace(/\r\n?/g, "\n").replaceAll("\0", "").replaceAll("\uFEFF", ""),
  };
}

/**
 * chardet takes about 0.5 s per MB, so it gets a sample of fixed size: the start of the file and
 * the blocks that hold a non-ASCII byte, which are the only ones that encodings disagree on. A
 * short sample is repeated, because chardet's confidence depends on how often a sequence occurs.
 */
function sampleBytes(bytes: Uint8Array): Uint8Array {
  const sample = Array.from(bytes.subarray(0, HEAD_BYTE_COUNT));
  // The engine's search is several times as fast as a loop over `bytes`.
  const byteText = latin1toString(bytes);
  const nonAsciiPattern = /[\x80-\xff]/g;
  nonAsciiPattern.lastIndex = HEAD_BYTE_COUNT;
  while (sample.length < SAMPLE_BYTE_COUNT && nonAsciiPattern.test(byteText)) {
    const blockEnd = Math.ceil(nonAsciiPattern.lastIndex / BLOCK_BYTE_COUNT) * BLOCK_BYTE_COUNT;
    sample.push(...bytes.subarray(blockEnd - BLOCK_BYTE_COUNT, blockEnd));
    nonAsciiPattern.lastIndex = blockEnd;
  }
  return new Uint8Array(SAMPLE_BYTE_COUNT).map((_, offset) => sample[offset % sample.length] ?? 0);
}
