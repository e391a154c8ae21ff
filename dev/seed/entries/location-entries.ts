import type { PackDefinition } from "@rockhead/api-client";
import { findProfile } from "@rockhead/domain/tables";

import type { LocationSpec } from "../project-spec";
import { buildConstructionEntries } from "./construction";
import { buildCoringEntries } from "./coring";
import type { Entry } from "./entry";
import { buildHandVaneEntries, buildSptEntries } from "./in-situ-tests";
import { buildSampleEntries } from "./samples";
import { buildStrataEntries } from "./strata";
import { buildWaterEntries } from "./water";

/** The location's own entries, and generated ones for the other tables of its activity. */
export function buildLocationEntries(
  location: LocationSpec,
  locationIndex: number,
  pack: PackDefinition,
): Entry[] {
  const ownEntries = location.entries ?? [];
  const tables = findProfile(pack, location.activityCode)?.tables ?? [];
  const isGenerated = ({ tableKey }: Entry): boolean =>
    tables.some(({ key }) => key === tableKey) &&
    !ownEntries.some((entry) => entry.tableKey === tableKey);
  const candidates = [
    ...buildSampleEntries(location),
    ...buildSptEntries(location),
    ...buildHandVaneEntries(location),
    ...buildCoringEntries(location),
    ...buildStrataEntries(location, locationIndex),
    ...buildWaterEntries(location),
    ...buildConstructionEntries(location),
  ];
  return [...ownEntries, ...candidates.filter(isGenerated)];
}
