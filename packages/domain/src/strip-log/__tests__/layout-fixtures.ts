import { randomUUID } from "node:crypto";

import type { LogRecord } from "@rockhead/api-client";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { layOutStripLog, type StripLogInput } from "..";

const LOCATION = buildLocation(randomUUID());
export const VIEWPORT = { width: 328, viewportHeight: 600 };

export function buildTableRecord(tableKey: string, values: LogRecord["values"]): LogRecord {
  return buildRecord(LOCATION, { tableKey, values });
}

export function buildStratum(top: number, base: number, description = "Firm CLAY."): LogRecord {
  return buildTableRecord("strata", { top, base, description });
}

export function layOutRecords(records: LogRecord[], overrides: Partial<StripLogInput> = {}) {
  return layOutStripLog({
    records,
    pack: STANDARD_PACK,
    depthUnit: "m",
    ...VIEWPORT,
    ...overrides,
  });
}
