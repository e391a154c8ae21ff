import type { DispatchHeader, LocatedSample } from "@rockhead/domain/dispatch";
import { FIELD_KEYS, getTextValue } from "@rockhead/domain/tables";
import { type DepthUnit, formatDepthRange } from "@rockhead/domain/units";

import { joinDetails } from "../../presentation/details";
import { getSampleName } from "../../presentation/row-names";

const MAX_RECENT_VALUE_COUNT = 3;

/** "BH1 · Sample S3" */
export function getSampleTitle({ locId, record }: LocatedSample): string {
  return joinDetails(locId, getSampleName(record));
}

/** "2.20 – 2.65 m · U100 · Liner", with any `requestedTests` on a second line. */
export function describeSample(
  { record }: LocatedSample,
  depthUnit: DepthUnit,
  requestedTests?: string,
): string {
  const summary = joinDetails(
    formatDepthRange(record.top, record.base, depthUnit),
    getTextValue(record.values, FIELD_KEYS.samples.type),
    getTextValue(record.values, FIELD_KEYS.samples.container),
  );
  return requestedTests ? `${summary}\n${requestedTests}` : summary;
}

/** `dispatches` are newest first. */
export function listRecentValues(
  dispatches: readonly DispatchHeader[],
  key: "laboratory" | "carrier",
): string[] {
  const values = dispatches.map((dispatch) => dispatch[key]).filter(Boolean);
  return [...new Set(values)].slice(0, MAX_RECENT_VALUE_COUNT);
}
