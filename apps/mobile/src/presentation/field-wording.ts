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

export interface WordingContext {
  readonly pack: PackDefinition;
  readonly location: Location | null;
  readonly record: LogRecord | null;
  readonly table: TableDef | undefined;
  readonly depthUnit: DepthUnit;
}

export interface FieldWording {
  readonly path: string;
  readonly label: string;
  /** `value` must not be null. */
  readonly formatValue: (value: unknown) => string;
}

/**
 * The wording of `paths`, in form order. Metadata has none, and neither have `top` and `base`,
 * which mirror two of a record's values.
 */
export function listFieldWordings(
  paths: readonly string[],
  context: WordingContext,
): FieldWording[] {
  const wordings = [
    ...listValueWordings(paths, context),
    ...listLocationWordings(context),
    ...listChildWordings(context),
  ];
  // A record's `activityCode` only selects its form.
  const hiddenPath = context.record && "activityCode";
  return wordings.filter(({ path }) => paths.includes(path) && path !== hiddenPath);
}

function listValueWordings(
  paths: readonly string[],
  { table, depthUnit }: WordingContext,
): FieldWording[] {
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
    defineWording(VALUES_PATH_PREFIX + field.key, field.label, (value: FieldValue) =>
      formatFieldValue(field, value, depthUnit),
    ),
  );
}

function listLocationWordings({ pack, depthUnit }: WordingContext): FieldWording[] {
  const formatLength = (metres: number): string => formatDepth(metres, depthUnit);
  return [
    defineWording("locId", "Location ID", String),
    defineWording("type", "Type", String),
    defineWording("activityCode", "Activity", (code: string) => getActivityName(pack, code)),
    defineWording(
      "status",
      "Status",
      (status: LocationStatus) => LOCATION_STATUS_BADGES[status].label,
    ),
    defineWording("easting", "Easting", formatGridCoordinate),
    defineWording("northing", "Northing", formatGridCoordinate),
    defineWording("lat", "Latitude", formatDegrees),
    defineWording("lon", "Longitude", formatDegrees),
    defineWording(
      "positionSource",
      "Position source",
      (source: PositionSource) => POSITION_SOURCE_LABELS[source],
    ),
    defineWording("gpsAccuracyM", "GPS accuracy", formatAccuracy),
    defineWording("groundLevel", "Ground level", formatLength),
    defineWording("plannedDepth", "Planned depth", formatLength),
    defineWording("finalDepth", "Final depth", formatLength),
  ];
}

function listChildWordings(context: WordingContext): FieldWording[] {
  const formatParent = (parentId: string): string => getParentName(parentId, context);
  return [
    defineWording("locationId", "Location", formatParent),
    defineWording("parentId", "Photo of", formatParent),
    defineWording("caption", "Caption", String),
    defineWording("barcode", "Barcode", String),
    defineWording("labelPrintedAt", "Label printed", (time: string) =>
      formatDateValue("datetime", time),
    ),
    defineWording("overriddenWarnings", "Warnings overridden", formatOverrides),
  ];
}

/** The wire type of the row guarantees that the value at `path` is a `Value`. */
function defineWording<Value>(
  path: string,
  label: string,
  formatValue: (value: Value) => string,
): FieldWording {
  return { path, label, formatValue: (value) => formatValue(value as Value) };
}

/** A parent changes only when two locations are merged. */
function getParentName(
  parentId: string,
  { location, record, table, depthUnit }: WordingContext,
): string {
  if (parentId === record?.id) return getRowName({ record, table }, depthUnit);
  return parentId === location?.id ? location.locId : "Another location";
}

function formatOverrides(overrides: readonly OverriddenWarning[]): string {
  return overrides.map(formatOverriddenWarning).join("\n");
}
