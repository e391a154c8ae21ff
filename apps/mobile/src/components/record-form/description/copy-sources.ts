import type { LogRecord } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { getTextValue } from "@rockhead/domain/tables";
import { type DepthUnit, formatDepthRange } from "@rockhead/domain/units";

const NEARBY_LOCATION_COUNT = 3;

export interface CopyRequest {
  readonly locationId: string;
  readonly tableKey: string;
  readonly fieldKey: string;
  /** The top of the record that is being described. */
  readonly top: number | null;
  readonly depthUnit: DepthUnit;
}

interface CopySource {
  readonly id: string;
  readonly depthText: string;
  readonly description: string;
}

interface CopySection {
  readonly key: string;
  readonly title: string;
  readonly data: readonly CopySource[];
}

/** The description above `request.top`, then those of the nearest locations. */
export async function readCopySections(
  store: LocalStore,
  request: CopyRequest,
): Promise<CopySection[]> {
  const { locationId, tableKey, top } = request;
  const location = await store.locations.findLocation(locationId);
  if (!location) return [];

  const ownRecords = await store.records.listLocationRecords(locationId, tableKey);
  const recordsAbove = ownRecords.filter((record) => top === null || (record.top ?? 0) < top);
  const sections = [
    {
      key: locationId,
      title: "Above, in this hole",
      data: toCopySources(recordsAbove, request).slice(-1),
    },
  ];
  const nearbyLocations = await store.locations.listNearestLocations(
    location,
    tableKey,
    NEARBY_LOCATION_COUNT,
  );
  for (const { id, locId } of nearbyLocations) {
    const records = await store.records.listLocationRecords(id, tableKey);
    sections.push({ key: id, title: `Nearby: ${locId}`, data: toCopySources(records, request) });
  }
  return sections.filter(({ data }) => data.length > 0);
}

function toCopySources(
  records: readonly LogRecord[],
  { fieldKey, depthUnit }: CopyRequest,
): CopySource[] {
  return records.flatMap(({ id, top, base, values }) => {
    const description = getTextValue(values, fieldKey);
    return description
      ? [{ id, description, depthText: formatDepthRange(top, base, depthUnit) }]
      : [];
  });
}
