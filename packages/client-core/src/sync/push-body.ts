import { Deflate } from "pako";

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
  // On JSON as repetitive as this, pako is faster than fflate and its output is smaller.
  const compressor = new Deflate({ gzip: true, level: GZIP_LEVEL });
  compressor.push(`{"projectId":${JSON.stringify(projectId)},${arrays.join(",")}`);

  return (sentAt) => {
    compressor.push(`,"sentAt":${JSON.stringify(sentAt)}}`, true);
    return compressor.result;
  };
}
