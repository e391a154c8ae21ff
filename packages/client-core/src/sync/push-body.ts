import { Gzip, strToU8 } from "fflate";

import { type MutationBatch, ROW_TYPES, TABLE_NAMES } from "../storage";

const GZIP_LEVEL = 3;

/** Appends `sentAt` and returns the gzipped `PushRequest`. Call it once. */
export type FinishPushBody = (sentAt: Date) => Uint8Array;

/**
 * Compresses the stored JSON of each mutation without parsing it. `sentAt` is added last, because
 * the server reads any delay between it and the request's arrival as clock skew.
 */
export function startPushBody({ projectId, mutations }: MutationBatch): FinishPushBody {
  const arrays = ROW_TYPES.map((rowType) => {
    const payloads = mutations
      .filter((mutation) => mutation.rowType === rowType)
      .map(({ payload }) => payload);
    return `"${TABLE_NAMES[rowType]}":[${payloads.join(",")}]`;
  });
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: GZIP_LEVEL }, (chunk) => chunks.push(chunk));
  gzip.push(strToU8(`{"projectId":${JSON.stringify(projectId)},${arrays.join(",")}`));

  return (sentAt) => {
    gzip.push(strToU8(`,"sentAt":${JSON.stringify(sentAt)}}`), true);
    return concatenateChunks(chunks);
  };
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
