import { normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";

import { createFailure, type Result } from "./failure";
import { checkFileSize } from "./file-size";

const HEAD_BYTE_COUNT = 256;
const BLOCK_BYTE_COUNT = 64;
const SAMPLE_BYTE_COUNT = 2048;
const MAX_ASCII_BYTE = 0x7f;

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
  let index = HEAD_BYTE_COUNT;
  while (index < bytes.length && sample.length < SAMPLE_BYTE_COUNT) {
    if ((bytes[index] ?? 0) <= MAX_ASCII_BYTE) {
      index += 1;
    } else {
      const blockStart = index - (index % BLOCK_BYTE_COUNT);
      index = blockStart + BLOCK_BYTE_COUNT;
      sample.push(...bytes.subarray(blockStart, index));
    }
  }
  return new Uint8Array(SAMPLE_BYTE_COUNT).map((_, offset) => sample[offset % sample.length] ?? 0);
}
