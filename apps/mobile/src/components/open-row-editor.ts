import type { Location, LogRecord, Photo } from "@rockhead/api-client";
import { router } from "expo-router";

import { openRecordForm } from "./record-form/open-record-form";

export function openRowEditor(row: Location | LogRecord | Photo): void {
  if ("locId" in row) router.push(`/locations/${row.id}/edit`);
  else if ("caption" in row) router.push(`/photos/${row.id}`);
  else openRecordForm({ locationId: row.locationId, tableKey: row.tableKey, recordId: row.id });
}
