import type { Location, LogRecord, TableDef } from "@rockhead/api-client";
import {
  FIELD_KEYS,
  getNumberValue,
  getRecordNoun,
  getSingularLabel,
  getTextValue,
  TABLE_KEYS,
} from "@rockhead/domain/tables";
import { formatDepthRange } from "@rockhead/domain/units";

import type { FormSource } from "../state/form-types";
import type { FormScope } from "./form-scope";

const PHOTOGRAPHED_TABLE_KEYS: readonly string[] = [TABLE_KEYS.samples, TABLE_KEYS.coreRuns];

export function takesPhotos(table: TableDef): boolean {
  return PHOTOGRAPHED_TABLE_KEYS.includes(table.key);
}

export function getFormTitle({ table, storedRecord }: FormSource): string {
  return `${storedRecord ? "Edit" : "New"} ${getRecordNoun(table)}`;
}

/** "Sample S3 saved at 2.20 m". A water reading gives its water depth: its `top` is the strike's. */
export function describeSavedRecord(
  { table, depthUnit }: FormSource,
  { values, top, base }: LogRecord,
): string {
  const depth =
    table.key === TABLE_KEYS.waterReadings
      ? (getNumberValue(values, FIELD_KEYS.waterReadings.waterDepth) ?? null)
      : top;
  const depthText = formatDepthRange(depth, base, depthUnit);
  const ref = getTextValue(values, FIELD_KEYS.samples.ref);
  return [getSingularLabel(table), ref, "saved", depthText && `at ${depthText}`]
    .filter(Boolean)
    .join(" ");
}

export function describeOrphanedDraft({ table, location, storedRecord }: FormScope): string {
  const noun = getRecordNoun(table);
  return storedRecord
    ? `You have unsaved changes to a deleted ${noun} in ${location.locId}.`
    : `You have an unsaved ${noun} in ${location.locId}${location.deleted ? ", which has been deleted" : ""}.`;
}

/** Undefined unless saving the form restores a deleted location or record. */
export function describeRestoration(
  location: Location,
  { table, storedRecord }: FormSource,
): string | undefined {
  const noun = getRecordNoun(table);
  if (location.deleted) {
    return `${location.locId} has been deleted. Saving brings it back with only this ${noun}.`;
  }
  return storedRecord?.deleted
    ? `This ${noun} has been deleted. Saving brings it back.`
    : undefined;
}
