import type { LogRecord, PositionSource, SignatureValue, SptValue } from "@rockhead/api-client";
import { parseDateValue } from "@rockhead/domain/records";
import { calculateSptResult, isSptValue } from "@rockhead/domain/spt";
import { formatOverriddenWarning } from "@rockhead/domain/validation";
import { lightFormat } from "date-fns/lightFormat";

export const POSITION_SOURCE_LABELS: Readonly<Record<PositionSource, string>> = {
  planned: "Planned",
  gps: "Device GPS",
  manual: "Entered by hand",
  survey: "Surveyed",
};

/** Writes a stored date or instant in local time. Text that is not ISO 8601 is returned as it is. */
export function formatLocalTime(value: string, pattern = "yyyy-MM-dd HH:mm"): string {
  const date = parseDateValue(value);
  return date ? lightFormat(date, pattern) : value;
}

export function formatStructuredValue(value: SptValue | SignatureValue): string {
  if (isSptValue(value)) return calculateSptResult(value).reportText ?? "";
  return `Signed ${formatLocalTime(value.signedAt)}${value.signerName && ` by ${value.signerName}`}`;
}

export function formatOverriddenWarnings({ overriddenWarnings }: LogRecord): string {
  return overriddenWarnings.map(formatOverriddenWarning).join("; ");
}
