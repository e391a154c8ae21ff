import type { ActivityProfile, PackDefinition } from "@rockhead/api-client";

import { addStandardRules, removeOrphans } from "./table-dependents";

export function addProfile(
  pack: PackDefinition,
  profile: ActivityProfile,
  generateId: () => string,
): PackDefinition {
  const extendedPack = { ...pack, profiles: [...pack.profiles, profile] };
  return addStandardRules(removeOrphans(extendedPack), pack, generateId);
}

export function editProfile(
  pack: PackDefinition,
  profileCode: string,
  edit: (profile: ActivityProfile) => ActivityProfile,
): PackDefinition {
  const profiles = pack.profiles.map((profile) =>
    profile.code === profileCode ? edit(profile) : profile,
  );
  return { ...pack, profiles };
}

export function removeProfile(pack: PackDefinition, profileCode: string): PackDefinition {
  const profiles = pack.profiles.filter(({ code }) => code !== profileCode);
  return removeOrphans({ ...pack, profiles });
}
