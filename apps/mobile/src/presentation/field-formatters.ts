import type {
  FieldDef,
  FieldValue,
  LocationStatus,
  OverriddenWarning,
  PackDefinition,
  PositionSource,
  Location,
  LogRecord,
  TableDef,
} from "@rockhead/api-client";
import { addDispatchFields } from "@rockhead/domain/dispatch";
import { formatDateValue, formatFieldValue } from "@rockhead/domain/records";
import { getOrderedFields, VALUES_PATH_PREFIX } from "@rockhead/domain/tables";
import { type DepthUnit, formatDepth } from "@rockhead/domain/units";
import { formatOverriddenWarning } from "@rockhead/domain/validation";

import { formatAccuracy } from "./distances";
import { getActivityName, LOCATION_STATUS_BADGES } from "./locations";
import { formatDegrees, formatGridCoordinate, POSITION_SOURCE_LABELS } from "./positions";
import { getRowName } from "./row-names";

export interface FormatContext {
  readonly pack: PackDefinition;
  readonly location: Location | null;
  readonly record: LogRecord | null;
  readonly table: TableDef | undefined;
  readonly depthUnit: DepthUnit;
}

export interface FieldFormatter {
  readonly path: string;
  readonly label: string;
  /** `value` must not be null. */
  readonly formatValue: (value: unknown) => string;
}

/**
 * The formatters of `paths`, in form order. Metadata has none, and neither have `top` and `base`,
 * which mirror two of a record's values.
 */
export function listFieldFormatters(
  paths: readonly string[],
  context: FormatContext,
): FieldFormatter[] {
  const formatters = [
    ...listValueFormatters(paths, context),
    ...listLocationFormatters(context),
    ...listChildFormatters(context),
  ];
  // A record's `activityCode` only selects its form.
  const hiddenPath = context.record && "activityCode";
  return formatters.filter(({ path }) => paths.includes(path) && path !== hiddenPath);
}

function listValueFormatters(
  paths: readonly string[],
  { table, depthUnit }: FormatContext,
): FieldFormatter[] {
  const tableFields = table ? getOrderedFields(addDispatchFields(table)) : [];
  const unknownFields = paths
    .filter((path) => path.startsWith(VALUES_PATH_PREFIX))
    .map((path) => path.slice(VALUES_PATH_PREFIX.length))
    .filter((key) => !tableFields.some((field) => field.key === key))
    .map((key): FieldDef => ({
      key,
      label: "Other value",
      type: "text",
      required: false,
      order: 0,
    }));
  return [...tableFields, ...unknownFields].map((field) =>
    defineFormatter(VALUES_PATH_PREFIX + field.key, field.label, (value: FieldValue) =>
      formatFieldValue(field, value, depthUnit),
    ),
  );
}

function listLocationFormatters({ pack, depthUnit }: FormatContext): FieldFormatter[] {
  const formatLength = (metres: number): string => formatDepth(metres, depthUnit);
  return [
    defineFormatter("locId", "Location ID", String),
    defineFormatter("type", "Type", String),
    defineFormatter("activityCode", "Activity", (code: string) => getActivityName(pack, code)),
    defineFormatter(
      "status",
      "Status",
      (status: LocationStatus) => LOCATION_STATUS_BADGES[status].label,
    ),
    defineFormatter("easting", "Easting", formatGridCoordinate),
    defineFormatter("northing", "Northing", formatGridCoordinate),
    defineFormatter("lat", "Latitude", formatDegrees),
    defineFormatter("lon", "Longitude", formatDegrees),
    defineFormatter(
      "positionSource",
      "Position source",
      (source: PositionSource) => POSITION_SOURCE_LABELS[source],
    ),
    defineFormatter("gpsAccuracyM", "GPS accuracy", formatAccuracy),
    defineFormatter("groundLevel", "Ground level", formatLength),
    defineFormatter("plannedDepth", "Planned depth", formatLength),
    defineFormatter("finalDepth", "Final depth", formatLength),
  ];
}

function listChildFormatters(context: FormatContext): FieldFormatter[] {
  const formatParent = (parentId: string): string => getParentName(parentId, context);
  return [
    defineFormatter("locationId", "Location", formatParent),
    defineFormatter("parentId", "Photo of", formatParent),
    defineFormatter("caption", "Caption", String),
    defineFormatter("barcode", "Barcode", String),
    defineFormatter("labelPrintedAt", "Label printed", (time: string) =>
      formatDateValue("datetime", time),
    ),
    defineFormatter("overriddenWarnings", "Warnings overridden", formatOverrides),
  ];
}

/** The wire type of the row guarantees that the value at `path` is a `Value`. */
function defineFormatter<Value>(
  path: string,
  label: string,
  formatValue: (value: Value) => string,
): FieldFormatter {
  return { path, label, formatValue: (value) => formatValue(value as Value) };
}

/** A parent changes only when two locations are merged. */
function getParentName(
  parentId: string,
  { location, record, table, depthUnit }: FormatContext,
): string {
  if (parentId === record?.id) return getRowName({ record, table }, depthUnit);
  return parentId === location?.id ? location.locId : "Another location";
}

function formatOverrides(overrides: readonly OverriddenWarning[]): string {
  return overrides.map(formatOverriddenWarning).join("\n");
}
