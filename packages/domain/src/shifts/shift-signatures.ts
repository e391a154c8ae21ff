import type { LogRecord, SignatureValue } from "@rockhead/api-client";

import { calculateChecksum, getChangeWarning } from "../signatures";
import { FIELD_KEYS, getSignatureValue, mergeValues } from "../tables";
import { getOmittedKeys } from "./omitted-keys";
import { summarizeShift, type ShiftSummary } from "./shift-summary";

export interface SignatureEntry {
  readonly label: string;
  readonly signature: SignatureValue | null;
}

export interface ShiftSignature extends SignatureEntry {
  readonly fieldKey: string;
  /** Null unless the daily record changed after `signature`. */
  readonly changeWarning: string | null;
}

const SIGNATURE_FIELDS = [
  { fieldKey: FIELD_KEYS.shifts.drillerSignature, label: "Driller" },
  { fieldKey: FIELD_KEYS.shifts.supervisorSignature, label: "Supervisor" },
];

export function listShiftSignatures(shift: LogRecord, summary: ShiftSummary): ShiftSignature[] {
  const content = {
    checksum: calculateShiftChecksum(shift, summary),
    records: [shift, ...summary.records],
  };
  return SIGNATURE_FIELDS.map((field) => {
    const signature = getSignatureValue(shift.values, field.fieldKey) ?? null;
    return { ...field, signature, changeWarning: getChangeWarning(signature, content) };
  });
}

/** Returns `shift` with the checksum of its daily record in each signature that `storedShift` lacks. */
export function addSignatureChecksums(
  shift: LogRecord,
  storedShift: LogRecord | undefined,
  locationRecords: readonly LogRecord[],
): LogRecord {
  const otherRecords = locationRecords.filter(({ id }) => id !== shift.id);
  const contentChecksum = calculateShiftChecksum(shift, summarizeShift(shift, otherRecords));
  const newSignatures = SIGNATURE_FIELDS.flatMap(({ fieldKey }) => {
    const signature = getSignatureValue(shift.values, fieldKey);
    const storedSignature = getSignatureValue(storedShift?.values ?? {}, fieldKey);
    if (!signature || signature.signedAt === storedSignature?.signedAt) return [];
    return [[fieldKey, { ...signature, contentChecksum }] as const];
  });
  return { ...shift, values: mergeValues(shift.values, Object.fromEntries(newSignatures)) };
}

/** Covers stored values, so it does not depend on the device's units or time zone. */
export function calculateShiftChecksum(shift: LogRecord, summary: ShiftSummary): string {
  const entries = [shift, ...summary.records].map(({ tableKey, values }) => {
    const omittedKeys = getOmittedKeys(tableKey);
    const signedValues = Object.entries(values).filter(([key]) => !omittedKeys.includes(key));
    return [tableKey, Object.fromEntries(signedValues)];
  });
  return calculateChecksum([summary.startDepth, ...entries]);
}
