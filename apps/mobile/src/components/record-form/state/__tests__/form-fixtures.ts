import { getStandardTable, STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";
import type { RecordValues } from "@rockhead/domain/tables";

import { FormStore } from "../form-store";
import { createEntries, type FormSource } from "../form-types";

export const LOCATION = buildLocation("project", { plannedDepth: 10 });

export function createForm(
  tableKey: string,
  values: RecordValues = {},
  overrides: Partial<FormSource> = {},
) {
  const source: FormSource = {
    pack: STANDARD_PACK,
    table: getStandardTable(tableKey),
    location: LOCATION,
    projectCode: "P01",
    depthUnit: "m",
    records: [],
    recentRecords: [],
    ...overrides,
  };
  return new FormStore({ source, entries: createEntries(values), dismissKeyboard: jest.fn() });
}
