import type { Location, PackDefinition } from "@rockhead/api-client";
import { createLocation } from "@rockhead/domain/locations";
import { validateLocId } from "@rockhead/domain/validation";
import isEqual from "fast-deep-equal";

import { createLocationFlag } from "../project-data";
import type { ImportContext } from "./import-context";
import type { ImportedLocation } from "./imported-location";
import { listLocationDifferences } from "./location-differences";
import { planPosition } from "./plan-position";

export interface LocationPlan {
  /** The stored location itself if nothing changes. */
  readonly location: Location;
  /** The stored values that stay although the file states others. */
  readonly keptFields: Partial<Location>;
}

/** AGS location types that are logged like another one. */
const SIMILAR_ACTIVITY_CODES = new Map([
  ["WS", "WLS"],
  ["DS", "WLS"],
  ["RO", "RC"],
  ["SNC", "RC"],
  ["TT", "TP"],
  ["OP", "TP"],
  ["HA", "IP"],
]);

/** Adds the change that `imported` makes to `before`, if any, to the plan. */
export function planLocation(
  context: ImportContext,
  before: Location | null,
  imported: ImportedLocation,
): LocationPlan {
  const { builder, data, pack } = context;
  const base = before ?? createBlankLocation(context, imported);
  const position = planPosition(data.project, base, imported);
  const isPlanned = base.status === "planned";
  const statedActivityCode = findActivityCode(pack, [imported.activityCode ?? ""]);
  const proposed: Location = {
    ...base,
    ...position.fields,
    type: imported.type ?? base.type,
    activityCode: isPlanned ? (statedActivityCode ?? base.activityCode) : base.activityCode,
    status: isPlanned ? imported.status : base.status,
    plannedDepth: imported.plannedDepth ?? base.plannedDepth,
    finalDepth: imported.finalDepth ?? base.finalDepth,
  };

  const keptFields = before ? resolveDifferences(context, before, proposed) : {};
  const after = { ...proposed, ...keptFields };
  const locIdMessage = before ? undefined : validateLocId(after.locId, [])?.message;
  const isPositionUsed = !("positionSource" in keptFields);
  const activityMessage = before ? undefined : describeUnknownType(pack, imported);
  for (const message of [locIdMessage, activityMessage, isPositionUsed && position.flagMessage]) {
    if (message) builder.flags.push(createLocationFlag(after, message));
  }
  if (before && isEqual(before, after)) return { location: before, keptFields };
  builder.changes.push({ rowType: "location", before, after });
  return { location: after, keptFields };
}

/** Lists the differences in the plan, and returns the values that `differencePolicy` keeps. */
function resolveDifferences(
  { builder, differencePolicy }: ImportContext,
  stored: Location,
  proposed: Location,
): Partial<Location> {
  const differences = listLocationDifferences(stored, proposed);
  if (differences.length === 0) return {};
  const message = differences.map((difference) => difference.message).join(" ");
  builder.differences.push(createLocationFlag(stored, message));
  if (differencePolicy === "useFile") return {};
  return Object.assign({}, ...differences.map(({ storedFields }) => storedFields));
}

/** The activity that the type suggests (the last method of "CP+RC"), or else the ID's letters. */
function inferActivityCode(pack: PackDefinition, imported: ImportedLocation): string | undefined {
  const methods = (imported.type ?? "").split("+").reverse();
  const idPrefix = /^[a-z]*/i.exec(imported.locId)?.[0] ?? "";
  const candidates = [imported.activityCode ?? "", ...methods, idPrefix];
  return findActivityCode(pack, candidates);
}

/** Only a planned location is flagged, because its activity decides which forms the crew gets. */
function describeUnknownType(pack: PackDefinition, imported: ImportedLocation): string | undefined {
  const { status, type } = imported;
  const [defaultProfile] = pack.profiles;
  if (status !== "planned" || !type || inferActivityCode(pack, imported)) return undefined;
  return defaultProfile && `No activity matches “${type}”, so it is set to ${defaultProfile.name}.`;
}

function createBlankLocation(context: ImportContext, imported: ImportedLocation): Location {
  return createLocation({
    id: context.generateId(),
    projectId: context.data.project.id,
    locId: imported.locId,
    activityCode: inferActivityCode(context.pack, imported) ?? context.pack.profiles[0]?.code ?? "",
    updatedAt: context.now.toISOString(),
    updatedBy: context.userId,
  });
}

/** The profile for the first of `candidates` that is a profile's code or name. */
function findActivityCode(pack: PackDefinition, candidates: readonly string[]): string | undefined {
  return candidates
    .map((candidate) => candidate.trim().toUpperCase())
    .flatMap((text) => [text, SIMILAR_ACTIVITY_CODES.get(text)])
    .flatMap((text) =>
      pack.profiles.filter(
        ({ code, name }) => code.toUpperCase() === text || name.toUpperCase() === text,
      ),
    )[0]?.code;
}
