import type { LogRecord, SignatureValue } from "@rockhead/api-client";
import { millisecondsInMinute } from "date-fns/constants";

import { formatDateValue } from "../records";
import { FIELD_KEYS, getSignatureValue, getTextValue } from "../tables";

/** A document as it is now. */
export interface SignedContent {
  readonly checksum: string;
  readonly records: readonly LogRecord[];
}

/**
 * A warning in the user's words, or null if `content` is what was signed. A signature without a
 * checksum is judged by the times at which the records were last saved.
 */
export function getChangeWarning(
  signature: SignatureValue | null,
  content: SignedContent,
): string | null {
  if (!signature) return null;
  const { signerName, signedAt, contentChecksum } = signature;
  const signing = `${signerName} signed on ${formatDateValue("datetime", signedAt)}`;
  if (contentChecksum !== undefined) {
    return contentChecksum === content.checksum
      ? null
      : `Changed after ${signing}. That signature doesn’t cover the changes.`;
  }
  return content.records.some((record) => isEditedAfter(record, Date.parse(signedAt)))
    ? `May have changed after ${signing}. Part of it was saved later.`
    : null;
}

/** A save within a minute of printing, dispatching or signing the record is taken to be that event. */
function isEditedAfter(record: LogRecord, time: number): boolean {
  const { values, labelPrintedAt, createdAt, updatedAt } = record;
  const saveTime = Date.parse(updatedAt);
  const eventTimestamps = [
    labelPrintedAt,
    getTextValue(values, FIELD_KEYS.samples.dispatchedAt),
    ...Object.keys(values).map((fieldKey) => getSignatureValue(values, fieldKey)?.signedAt),
  ];
  const isSavedByEvent = eventTimestamps.some(
    (timestamp) => timestamp && Math.abs(saveTime - Date.parse(timestamp)) < millisecondsInMinute,
  );
  return (isSavedByEvent ? Date.parse(createdAt) : saveTime) > time;
}
