import type { LocationStatus, PackDefinition, Project } from "@rockhead/api-client";
import { findNationalGrid } from "@rockhead/domain/coordinates";
import { findLocationTypeName } from "@rockhead/domain/packs";
import type { Option } from "@rockhead/ui/option-sheet";

import { getActivityName, LOCATION_STATUS_BADGES } from "../../presentation/locations";
import type { EditorScope } from "./editor-scope";
import type { FieldErrors } from "./form-types";
import { listLocationTypes } from "./location-form";
import { NUMBER_FIELDS, NUMBER_KEYS } from "./number-fields";

export const LOC_ID_LABEL = "Location ID";

export const STATUS_OPTIONS = Object.entries(LOCATION_STATUS_BADGES).map(
  ([status, { label }]): Option<LocationStatus> => ({ value: status as LocationStatus, label }),
);

/** `storedCode` is listed even if the pack lacks it, as after an import or a pack update. */
export function listActivityOptions(pack: PackDefinition, storedCode?: string): Option[] {
  const codes = includeValue(
    pack.profiles.map(({ code }) => code),
    storedCode,
  );
  return codes.map((code) => ({ value: code, label: getActivityName(pack, code) }));
}

export function listTypeOptions(pack: PackDefinition, storedType?: string): Option[] {
  return includeValue(listLocationTypes(pack), storedType).map((type) => ({
    value: type,
    label: type,
    description: findLocationTypeName(pack, type),
  }));
}

export function getCoordinateSystemName({
  crs,
  epsgCode,
}: Pick<Project, "crs" | "epsgCode">): string {
  if (crs === "latlong") return "Decimal degrees, WGS 84";
  return findNationalGrid(epsgCode)?.name ?? "Local grid";
}

/** Names the fields, since they may be scrolled out of view. */
export function describeBlockedSave(errors: FieldErrors): string {
  const labels = NUMBER_KEYS.filter((key) => errors[key]).map((key) => NUMBER_FIELDS[key].label);
  return `Not saved. Check ${(errors.locId ? [LOC_ID_LABEL, ...labels] : labels).join(", ")}.`;
}

/** Undefined unless the location that the editor was opened for has been deleted. */
export function describeRemoval({ location, isMerged }: EditorScope): string | undefined {
  if (!location) return undefined;
  if (isMerged)
    return `This has been merged with another ${location.locId}. Saving changes that one.`;
  if (!location.deleted) return undefined;
  return `${location.locId} has been deleted. Saving brings it back, without its records and photos.`;
}

function includeValue(values: string[], value: string | undefined): string[] {
  return !value || values.includes(value) ? values : [...values, value];
}
