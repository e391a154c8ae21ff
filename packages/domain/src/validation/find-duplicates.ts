import type { Location, LogRecord } from "@rockhead/api-client";

import { normalizeBarcode } from "../barcodes";
import { normalizeLocId } from "../locations";
import { groupLiveRows } from "./group-rows";

/** Groups of one project's undeleted `records` that share a barcode. */
export function findDuplicateBarcodes<Row extends Pick<LogRecord, "barcode" | "deleted">>(
  records: readonly Row[],
): Row[][] {
  const groups = groupLiveRows(records, (record) => normalizeBarcode(record.barcode));
  return groups.filter((group) => group.length > 1);
}

/** Groups of one project's undeleted `locations` that share an ID. */
export function findDuplicateLocIds<Row extends Pick<Location, "locId" | "deleted">>(
  locations: readonly Row[],
): Row[][] {
  const groups = groupLiveRows(locations, (location) => normalizeLocId(location.locId));
  return groups.filter((group) => group.length > 1);
}
