import type { RecordValues } from "@rockhead/domain/tables";
import { router } from "expo-router";

export interface RecordFormRequest {
  readonly locationId: string;
  readonly tableKey: string;
  /** Absent for a new record. */
  readonly recordId?: string;
  /** Values, in the pack's units, that replace the defaults or the record's stored values. */
  readonly prefill?: RecordValues;
}

export function openRecordForm({
  locationId,
  tableKey,
  recordId,
  prefill,
}: RecordFormRequest): void {
  router.push({
    pathname: "/locations/[locationId]/record",
    params: {
      locationId,
      tableKey,
      ...(recordId && { recordId }),
      ...(prefill && { prefill: JSON.stringify(prefill) }),
    },
  });
}
