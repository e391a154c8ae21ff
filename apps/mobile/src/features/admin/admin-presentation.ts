import type { Project, Role } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";

import { joinDetails } from "../../presentation/details";
import { findPublishedVersion, isPackPublished } from "../../presentation/packs";
import { ROLE_LABELS } from "../../presentation/roles";
import type { Organization } from "../../queries/organization";

const MAX_NAMED_PACK_COUNT = 2;
const ROLES = Object.keys(ROLE_LABELS) as Role[];

export interface SetupStep {
  readonly title: string;
  readonly description: string;
  readonly href: "/packs" | "/packs/new" | "/new-project" | "/crew/invite";
  readonly isComplete: boolean;
}

export function listSetupSteps(organization: Organization): SetupStep[] {
  const { packs, projects, members, invitations } = organization;
  return [
    {
      title: "Publish a pack",
      description: "Your crews’ forms and checks",
      href: packs.length === 0 ? "/packs/new" : "/packs",
      isComplete: packs.some(isPackPublished),
    },
    {
      title: "Create a project",
      description: "A job, with its pack and coordinates",
      href: "/new-project",
      isComplete: projects.length > 0,
    },
    {
      title: "Invite your crew",
      description: "They get a link by e-mail",
      href: "/crew/invite",
      isComplete: members.length + invitations.length > 1,
    },
  ];
}

/** "UK standard v2 · Rail draft", or a count of many packs. */
export function summarizePacks({ packs }: Pick<Organization, "packs">): string {
  if (packs.length === 0) return "None yet";
  if (packs.length > MAX_NAMED_PACK_COUNT) return formatCount(packs.length, "pack");
  return joinDetails(
    ...packs.map((pack) =>
      isPackPublished(pack) ? `${pack.name} v${findPublishedVersion(pack)}` : `${pack.name} draft`,
    ),
  );
}

/** "2 engineers · 1 admin · 1 invited" */
export function summarizeCrew({
  members,
  invitations,
}: Pick<Organization, "members" | "invitations">): string {
  const roleCounts = ROLES.map((role) => {
    const count = members.filter((member) => member.isActive && member.role === role).length;
    return count > 0 && formatCount(count, ROLE_LABELS[role].toLowerCase());
  });
  return joinDetails(...roleCounts, invitations.length > 0 && `${invitations.length} invited`);
}

/** "UK standard v2 · 3 people" */
export function describeProjectSetup({ packName, packVersion, memberIds }: Project): string {
  return joinDetails(
    `${packName} v${packVersion}`,
    memberIds.length === 0 ? "no crew" : formatCount(memberIds.length, "person", "people"),
  );
}
