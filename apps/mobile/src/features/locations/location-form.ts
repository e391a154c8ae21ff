import type { Location, PackDefinition } from "@rockhead/api-client";
import {
  createLocation,
  getPosition,
  hasCoordinates,
  suggestNextLocId,
} from "@rockhead/domain/locations";
import type { DepthUnit } from "@rockhead/domain/units";
import { validateLocId } from "@rockhead/domain/validation";

import type { EditorScope } from "./editor-scope";
import type { FieldErrors, FormFields, LocationDraft } from "./form-types";
import { formatNumberField, NUMBER_KEYS, type NumberKey, parseNumberField } from "./number-fields";
import { COORDINATE_KEYS, derivePositionFields, findIncompletePairs } from "./position-form";

export interface FormContext extends Pick<EditorScope, "outlines"> {
  readonly project: Pick<EditorScope["project"], "id" | "crs" | "epsgCode">;
  readonly pack: PackDefinition;
}

export interface LocationForm {
  readonly fields: FormFields;
  readonly errors: FieldErrors;
  /** What a save stores if there are no `errors`. A new location has no `id` yet. */
  readonly location: Location;
}

/** A caller can pass a memoized `initial`, because suggesting an ID reads every existing one. */
export function evaluateDraft(
  { before, edits, depthUnit }: LocationDraft,
  context: FormContext,
  initial = getInitialLocation(before, context, edits.activityCode),
): LocationForm {
  const fields = {
    ...formatFields(initial, depthUnit),
    type: getFollowingType(initial, edits.activityCode, context.pack),
    ...edits,
  };
  const { numbers, errors } = parseNumbers(fields, initial, depthUnit);
  const location = {
    ...initial,
    ...fields,
    ...numbers,
    locId: edits.locId?.trim() ?? initial.locId,
  };

  const locIdFinding = validateLocId(location.locId, context.outlines, before ?? undefined);
  if (locIdFinding && !locIdFinding.isPreexisting) errors.locId = locIdFinding.message;

  const isMoved = COORDINATE_KEYS.some((key) => location[key] !== initial[key]);
  if (!isMoved) return { fields, errors, location: clearUnusedSource(location, initial) };
  return {
    fields,
    errors: { ...findIncompletePairs(fields), ...errors },
    location: { ...location, ...derivePositionFields(location, context.project) },
  };
}

/**
 * Brings the unedited fields of `draft` up to date with `current`. An edited field keeps the value
 * that it started from, so that sync can still detect a conflict on it.
 */
export function rebaseDraft(draft: LocationDraft, current: Location | null): LocationDraft {
  const { before, edits } = draft;
  if (!before || !current) return draft;
  const editedKeys = Object.keys(edits) as (keyof FormFields)[];
  const originalValues = Object.fromEntries(editedKeys.map((key) => [key, before[key]]));
  const originalPosition = getPosition(before);
  const isPositionEdited = editedKeys.some((key) => key in originalPosition);
  return {
    ...draft,
    before: { ...current, ...originalValues, ...(isPositionEdited && originalPosition) },
  };
}

/** A pack that lists no types uses its activity codes. */
export function listLocationTypes({ locationTypes = [], profiles }: PackDefinition): string[] {
  return locationTypes.length > 0 ? locationTypes : profiles.map(({ code }) => code);
}

/** The stored location, or else a new one with the next ID for `activityCode`. */
export function getInitialLocation(
  storedLocation: Location | null,
  { project, pack, outlines }: FormContext,
  activityCode = pack.profiles[0]?.code ?? "",
): Location {
  if (storedLocation) return storedLocation;
  return createLocation({
    id: "",
    projectId: project.id,
    locId: suggestNextLocId(outlines, activityCode),
    activityCode,
    type: findActivityType(pack, activityCode) ?? pack.locationTypes?.[0] ?? "",
    updatedAt: "",
    updatedBy: "",
  });
}

/** A type that matched the old activity follows a change of activity. Any other type stays. */
function getFollowingType(
  initial: Location,
  activityCode: string | undefined,
  pack: PackDefinition,
): string {
  if (activityCode === undefined || initial.type !== initial.activityCode) return initial.type;
  return findActivityType(pack, activityCode) ?? initial.type;
}

function findActivityType(pack: PackDefinition, activityCode: string): string | undefined {
  return listLocationTypes(pack).find((type) => type === activityCode);
}

/** A coordinate that was typed and then removed leaves no source behind. */
function clearUnusedSource(location: Location, { positionSource }: Location): Location {
  return hasCoordinates(location) ? location : { ...location, positionSource };
}

function formatFields(location: Location, depthUnit: DepthUnit): FormFields {
  const { locId, activityCode, type, status, positionSource, gpsAccuracyM } = location;
  const texts = Object.fromEntries(
    NUMBER_KEYS.map((key) => [key, formatNumberField(key, location[key], depthUnit)]),
  ) as Record<NumberKey, string>;
  return { locId, activityCode, type, status, positionSource, gpsAccuracyM, ...texts };
}

function parseNumbers(
  fields: FormFields,
  initial: Location,
  depthUnit: DepthUnit,
): { numbers: Pick<Location, NumberKey>; errors: FieldErrors } {
  const numbers = {} as Pick<Location, NumberKey>;
  const errors: FieldErrors = {};
  for (const key of NUMBER_KEYS) {
    const { value, error } = parseNumberField(key, fields[key], initial[key], depthUnit);
    numbers[key] = value;
    if (error) errors[key] = error;
  }
  return { numbers, errors };
}
