import type { Location } from "@rockhead/api-client";
import type { DepthUnit } from "@rockhead/domain/units";

import type { NumberKey } from "./number-fields";

/** What the form shows. Numbers are text. */
export type FormFields = Record<NumberKey, string> &
  Pick<Location, "locId" | "activityCode" | "type" | "status" | "positionSource" | "gpsAccuracyM">;

export type FormEdits = Partial<FormFields>;
export type FieldErrors = Partial<Record<NumberKey | "locId", string>>;

/** Everything that is needed to resume an edit. */
export interface LocationDraft {
  /** The location that `edits` apply to, or null for a new one. */
  readonly before: Location | null;
  /** The unit of the lengths in `edits`. */
  readonly depthUnit: DepthUnit;
  readonly edits: FormEdits;
}
