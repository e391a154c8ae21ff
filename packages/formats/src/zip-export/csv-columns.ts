import type {
  FieldDef,
  FieldValue,
  Location,
  LogRecord,
  SptValue,
  TableDef,
} from "@rockhead/api-client";
import { roundNumber } from "@rockhead/domain/numbers";
import { calculateSptResult, isSptValue, SPT_INCREMENT_COUNT } from "@rockhead/domain/spt";
import { getFieldValue, type RecordValues, TABLE_KEYS } from "@rockhead/domain/tables";

import {
  formatLocalTime,
  formatOverriddenWarnings,
  formatStructuredValue,
  POSITION_SOURCE_LABELS,
} from "../project-data";
import type { PhotoEntry } from "./photo-entries";
import type { CsvCell, CsvColumn } from "./write-csv";

export interface RecordEntry {
  readonly location: Location;
  readonly record: LogRecord;
  /** Includes the calculated values. */
  readonly values: RecordValues;
}

const COORDINATE_DECIMALS = 3;

export const LOCATION_COLUMNS: readonly CsvColumn<Location>[] = [
  ["Location ID", (location) => location.locId],
  ["Type", (location) => location.type],
  ["Activity", (location) => location.activityCode],
  ["Status", (location) => location.status],
  ["Easting (m)", ({ easting }) => easting && roundNumber(easting, COORDINATE_DECIMALS)],
  ["Northing (m)", ({ northing }) => northing && roundNumber(northing, COORDINATE_DECIMALS)],
  ["Latitude", (location) => location.lat],
  ["Longitude", (location) => location.lon],
  ["Position source", ({ positionSource: source }) => source && POSITION_SOURCE_LABELS[source]],
  ["GPS accuracy (m)", (location) => location.gpsAccuracyM],
  ["Ground level (m)", (location) => location.groundLevel],
  ["Planned depth (m)", (location) => location.plannedDepth],
  ["Final depth (m)", (location) => location.finalDepth],
  ["Reviewed", ({ reviewedAt }) => reviewedAt && formatLocalTime(reviewedAt)],
];

export const PHOTO_COLUMNS: readonly CsvColumn<PhotoEntry>[] = [
  ["Location ID", ({ location }) => location.locId],
  ["Subject", ({ subject }) => subject],
  ["Top (m)", ({ record }) => record?.top],
  ["Base (m)", ({ record }) => record?.base],
  ["Caption", ({ photo }) => photo.caption],
  ["Taken", ({ photo }) => formatLocalTime(photo.takenAt)],
  ["Latitude", ({ photo }) => photo.lat],
  ["Longitude", ({ photo }) => photo.lon],
  ["File", ({ path }) => path],
];

export function buildRecordColumns(table: TableDef): CsvColumn<RecordEntry>[] {
  const barcodeColumn: CsvColumn<RecordEntry> = ["Barcode", ({ record }) => record.barcode];
  return [
    ["Location ID", ({ location }) => location.locId],
    ...table.fields.flatMap(buildFieldColumns),
    ...(table.key === TABLE_KEYS.samples ? [barcodeColumn] : []),
    ["Overridden warnings", ({ record }) => formatOverriddenWarnings(record)],
  ];
}

function buildFieldColumns(field: FieldDef): CsvColumn<RecordEntry>[] {
  const header = field.unit ? `${field.label} (${field.unit})` : field.label;
  return [
    [header, ({ values }) => toCsvCell(field, getFieldValue(values, field.key))],
    ...(field.type === "spt" ? buildSptColumns(field.key) : []),
  ];
}

function buildSptColumns(fieldKey: string): CsvColumn<RecordEntry>[] {
  const getSpt = ({ values }: RecordEntry): SptValue => {
    const value = getFieldValue(values, fieldKey);
    return isSptValue(value) ? value : { increments: [] };
  };
  const buildIncrementColumns = (index: number): CsvColumn<RecordEntry>[] => [
    [`Blows ${index + 1}`, (entry) => getSpt(entry).increments[index]?.blows],
    [`Penetration ${index + 1} (mm)`, (entry) => getSpt(entry).increments[index]?.penetrationMm],
  ];
  return [
    ["N value", (entry) => calculateSptResult(getSpt(entry)).nValue],
    ["Total penetration (mm)", (entry) => calculateSptResult(getSpt(entry)).totalPenetrationMm],
    ...Array.from({ length: SPT_INCREMENT_COUNT }).flatMap((_, index) =>
      buildIncrementColumns(index),
    ),
  ];
}

function toCsvCell(field: FieldDef, value: FieldValue | undefined): CsvCell {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value === "object") return formatStructuredValue(value);
  return field.type === "datetime" && typeof value === "string" ? formatLocalTime(value) : value;
}
