import type { Location } from "@rockhead/api-client";

import { BLANK_POSITION } from "./location-position";

type RequiredKey = "id" | "projectId" | "updatedAt" | "updatedBy";

/** A planned location that is blank except for `fields`. */
export function createLocation(fields: Pick<Location, RequiredKey> & Partial<Location>): Location {
  return {
    locId: "",
    type: "",
    activityCode: "",
    status: "planned",
    ...BLANK_POSITION,
    groundLevel: null,
    plannedDepth: null,
    finalDepth: null,
    reviewedAt: null,
    reviewedBy: null,
    deleted: false,
    ...fields,
  };
}
