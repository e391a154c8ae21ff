import type { PackDefinition } from "@rockhead/api-client";
import isEqual from "fast-deep-equal";

import { applyChanges } from "./immutable-updates";

export type PackEdit = (pack: PackDefinition) => PackDefinition;

/** The editable part of `pack`, without the id, version and revision of a stored one. */
export function toPackDefinition(pack: PackDefinition): PackDefinition {
  const { name, profiles, rules, locationTypes, descriptionTerms } = pack;
  return applyChanges<PackDefinition>(
    { name, profiles, rules },
    { locationTypes, descriptionTerms },
  );
}

export function areDefinitionsEqual(left: PackDefinition, right: PackDefinition): boolean {
  return isEqual(toPackDefinition(left), toPackDefinition(right));
}
