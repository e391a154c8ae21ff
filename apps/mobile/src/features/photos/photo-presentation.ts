import type { GpsFix } from "@rockhead/domain/coordinates";
import { getSingularLabel, TABLE_KEYS } from "@rockhead/domain/tables";
import { type DepthUnit, formatDepthRange } from "@rockhead/domain/units";

import type { PhotoSubject } from "./photo-subject";
import { joinDetails } from "../../presentation/details";
import { getSampleName } from "../../presentation/sample-names";

export const MAX_CAPTION_LENGTH = 500;

/** "BH1", or "BH1 · Core run · 2.00 – 3.50 m". */
export function describePhotoSubject(subject: PhotoSubject, depthUnit: DepthUnit): string {
  if (!("record" in subject)) return subject.location.locId;
  const { location, record, table } = subject;
  return joinDetails(
    location.locId,
    table.key === TABLE_KEYS.samples ? getSampleName(record) : getSingularLabel(table),
    formatDepthRange(record.top, record.base, depthUnit),
  );
}

export function describeGpsState(fix: GpsFix | null): string {
  return fix ? `GPS ±${Math.ceil(fix.accuracyM)} m` : "No GPS position";
}
