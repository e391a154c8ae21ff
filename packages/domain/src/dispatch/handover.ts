import type { LogRecord, SignatureValue } from "@rockhead/api-client";

import { calculateChecksum, getChangeWarning } from "../signatures";
import { FIELD_KEYS, getFieldValue } from "../tables";

const { samples: sampleKeys } = FIELD_KEYS;

/** The values that a chain of custody shows, besides each sample's barcode and depths. */
const SIGNED_KEYS = [
  sampleKeys.dispatchedAt,
  sampleKeys.laboratory,
  sampleKeys.carrier,
  sampleKeys.requestedTests,
  sampleKeys.type,
  sampleKeys.takenAt,
  sampleKeys.container,
  sampleKeys.containerCount,
];

/** Null unless the form of `samples` changed after `signature`. A deleted sample stays on its form. */
export function getHandoverWarning(
  signature: SignatureValue | null,
  samples: readonly LogRecord[],
): string | null {
  return getChangeWarning(signature, {
    checksum: calculateHandoverChecksum(samples),
    records: samples.filter(({ deleted }) => !deleted),
  });
}

export function calculateHandoverChecksum(samples: readonly LogRecord[]): string {
  return calculateChecksum(
    samples.map(({ barcode, top, base, values }) => [
      barcode,
      top,
      base,
      ...SIGNED_KEYS.map((fieldKey) => getFieldValue(values, fieldKey)),
    ]),
  );
}
