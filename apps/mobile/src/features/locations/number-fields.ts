import type { FieldDef } from "@rockhead/api-client";
import { formatFieldText, parseFieldText } from "@rockhead/domain/records";
import { DEPTH_DECIMALS, type DepthUnit } from "@rockhead/domain/units";

export type CoordinateKey = "easting" | "northing" | "lat" | "lon";
export type LengthKey = "groundLevel" | "plannedDepth" | "finalDepth";
export type NumberKey = CoordinateKey | LengthKey;

interface NumberFieldSpec extends Pick<FieldDef, "label" | "unit" | "decimals"> {
  readonly check?: { readonly isValid: (value: number) => boolean; readonly message: string };
}

interface ParsedNumber {
  readonly value: number | null;
  readonly error?: string;
}

const LENGTH_FORMAT = { unit: "m", decimals: DEPTH_DECIMALS };

/** Coordinates have no `unit`, so they never follow the setting for feet. */
export const NUMBER_FIELDS: Record<NumberKey, NumberFieldSpec> = {
  plannedDepth: {
    ...LENGTH_FORMAT,
    label: "Planned depth",
    check: { isValid: (depth) => depth > 0, message: "Enter more than 0, or leave it blank." },
  },
  finalDepth: {
    ...LENGTH_FORMAT,
    label: "Final depth",
    check: { isValid: (depth) => depth >= 0, message: "A depth can’t be negative." },
  },
  easting: { label: "Easting" },
  northing: { label: "Northing" },
  lat: {
    label: "Latitude",
    check: {
      isValid: (lat) => Math.abs(lat) <= 90,
      message: "Enter −90 to 90. South is negative.",
    },
  },
  lon: {
    label: "Longitude",
    check: {
      isValid: (lon) => Math.abs(lon) <= 180,
      message: "Enter −180 to 180. West is negative.",
    },
  },
  groundLevel: { ...LENGTH_FORMAT, label: "Ground level" },
};

export const NUMBER_KEYS = Object.keys(NUMBER_FIELDS) as NumberKey[];

export function formatNumberField(
  key: NumberKey,
  value: number | null,
  depthUnit: DepthUnit,
): string {
  return formatFieldText(buildFieldDef(key), value ?? undefined, depthUnit);
}

/** While `text` is the text of `initialValue`, that exact value is returned unchecked. */
export function parseNumberField(
  key: NumberKey,
  text: string,
  initialValue: number | null,
  depthUnit: DepthUnit,
): ParsedNumber {
  const { value, error } = parseFieldText(
    buildFieldDef(key),
    text,
    depthUnit,
    initialValue ?? undefined,
  );
  if (typeof value !== "number") return { value: null, error };
  const { check } = NUMBER_FIELDS[key];
  const isRefused = check && value !== initialValue && !check.isValid(value);
  return isRefused ? { value: null, error: check.message } : { value };
}

function buildFieldDef(key: NumberKey): FieldDef {
  const { label, unit, decimals } = NUMBER_FIELDS[key];
  return { key, label, unit, decimals, type: "number", required: false, order: 0 };
}
