import { findNationalGrid, formatLatLon } from "@rockhead/domain/coordinates";
import { formatNumber } from "@rockhead/domain/numbers";
import { formatDateValue } from "@rockhead/domain/records";
import { listFilledFields, selectTableRecords } from "@rockhead/domain/strip-log";
import { FIELD_KEYS, findProfile, getTextValue, TABLE_KEYS } from "@rockhead/domain/tables";
import { formatDepth } from "@rockhead/domain/units";

import type { FieldCell } from "../title-block";
import type { SheetSource } from "./sheet-source";

const { method, progress, samples } = FIELD_KEYS;

/** Creation times are not used, because for imported records they are the time of the import. */
const FIELDWORK_DATE_KEYS = [
  method.startedAt,
  method.endedAt,
  progress.recordedAt,
  samples.takenAt,
];

/** The header cells that are the same on every sheet of the location. */
export function listLocationCells(source: SheetSource): FieldCell[] {
  const { location, depthUnit } = source;
  const formatLength = (metres: number | null): string =>
    metres === null ? "" : formatDepth(metres, depthUnit);
  return [
    { label: "Method", text: formatMethods(source), weight: 4 },
    { label: "Dates", text: formatDates(source), weight: 4 },
    { ...formatPosition(source), weight: 5 },
    { label: "Ground level", text: formatLength(location.groundLevel), weight: 2 },
    { label: "Final depth", text: formatLength(location.finalDepth), weight: 2 },
  ];
}

function formatMethods(source: SheetSource): string {
  const names = selectTableRecords(source.records, TABLE_KEYS.method)
    .flatMap((record) => listFilledFields(source, record, []))
    .filter(({ field }) => field.key === method.type)
    .map(({ text }) => text);
  const profile = findProfile(source.pack, source.location.activityCode);
  return [...new Set(names)].join(", ") || (profile?.name ?? "");
}

function formatDates({ records }: SheetSource): string {
  const timestamps = records
    .flatMap(({ values }) => FIELDWORK_DATE_KEYS.flatMap((key) => getTextValue(values, key) ?? []))
    .sort();
  const dates = [...timestamps.slice(0, 1), ...timestamps.slice(-1)].map((timestamp) =>
    formatDateValue("date", timestamp),
  );
  return [...new Set(dates)].join(" – ");
}

function formatPosition({ project, location }: SheetSource): FieldCell {
  const { easting, northing, lat, lon } = location;
  if (easting !== null && northing !== null) {
    const label = findNationalGrid(project.epsgCode)?.name ?? "Coordinates";
    return { label, text: `${formatNumber(easting, 2)} E, ${formatNumber(northing, 2)} N` };
  }
  if (lat === null || lon === null) return { label: "Coordinates", text: "" };
  return { label: "Latitude, longitude", text: formatLatLon(lat, lon) };
}
