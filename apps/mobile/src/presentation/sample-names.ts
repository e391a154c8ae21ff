import type { LogRecord } from "@rockhead/api-client";
import { FIELD_KEYS, getTextValue } from "@rockhead/domain/tables";

/** "Sample S3", or "Sample" without a ref. */
export function getSampleName({ values }: Pick<LogRecord, "values">): string {
  const sampleRef = getTextValue(values, FIELD_KEYS.samples.ref);
  return sampleRef ? `Sample ${sampleRef}` : "Sample";
}
