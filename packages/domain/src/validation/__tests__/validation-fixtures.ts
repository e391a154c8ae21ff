import type { LogRecord } from "@rockhead/api-client";
import { getStandardTable, STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import type { RecordValues } from "../../tables";
import type { ValidationInput } from "../validation-context";

export const LOCATION = buildLocation("project", { plannedDepth: 10 });

export function buildStratum(
  top: number,
  base: number,
  overrides: Partial<LogRecord> = {},
): LogRecord {
  return buildRecord(LOCATION, { values: { top, base }, ...overrides });
}

/** A new stratum in an empty location by default. */
export function buildInput(
  values: RecordValues,
  overrides: Partial<ValidationInput> = {},
): ValidationInput {
  return {
    table: getStandardTable("strata"),
    rules: STANDARD_PACK.rules,
    values,
    records: [],
    location: LOCATION,
    projectCode: "P01",
    depthUnit: "m",
    ...overrides,
  };
}
