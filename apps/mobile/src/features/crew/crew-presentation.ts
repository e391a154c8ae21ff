import type { CrewMember, Invitation, Project } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isAfter } from "date-fns/isAfter";

import { formatDayAndTime, lowercaseRelativeDay } from "../../presentation/dates";
import { joinDetails } from "../../presentation/details";
import { ROLE_LABELS } from "../../presentation/roles";
import { matchesSearch } from "../../presentation/text-checks";
import type { Organization } from "../../queries/organization";

const MAX_LISTED_PROJECT_COUNT = 3;

export type CrewEntry = CrewMember | Invitation;

export function isInvitation(entry: CrewEntry): entry is Invitation {
  return "expiresAt" in entry;
}

/** Invitations, then active members, then deactivated ones. */
export function listCrewEntries(
  { members, invitations }: Pick<Organization, "members" | "invitations">,
  searchText: string,
): CrewEntry[] {
  const matchingMembers = members.filter(({ displayName, email }) =>
    matchesSearch(`${displayName} ${email}`, searchText),
  );
  return [
    ...invitations.filter(({ email }) => matchesSearch(email, searchText)),
    ...matchingMembers.filter(({ isActive }) => isActive),
    ...matchingMembers.filter(({ isActive }) => !isActive),
  ];
}

/** "12 people · 1 invited" */
export function describeCrewSize({
  members,
  invitations,
}: Pick<Organization, "members" | "invitations">): string {
  return joinDetails(
    formatCount(members.filter(({ isActive }) => isActive).length, "person", "people"),
    invitations.length > 0 && `${invitations.length} invited`,
  );
}

/** "Deactivated · dan@example.com" */
export function describeAccount({ isActive, email }: CrewMember): string {
  return joinDetails(!isActive && "Deactivated", email);
}

/** "Driller · P01, P02" */
export function describeAssignment(
  { role, projectIds }: Pick<CrewEntry, "role" | "projectIds">,
  projects: readonly Project[],
): string {
  const codes = projects.filter(({ id }) => projectIds.includes(id)).map(({ code }) => code);
  const projectText =
    codes.length > MAX_LISTED_PROJECT_COUNT
      ? formatCount(codes.length, "project")
      : codes.join(", ");
  return joinDetails(
    ROLE_LABELS[role],
    role === "admin" ? "every project" : projectText || "no projects",
  );
}

export function isInvitationExpired({ expiresAt }: Invitation, now: Date): boolean {
  return isAfter(now, expiresAt);
}

export function describeDelivery(invitation: Invitation, now: Date): string {
  if (isInvitationExpired(invitation, now)) return "The code has run out. Resend for a new one.";
  if (invitation.sentAt === null) return "The e-mail is waiting to go. The server keeps trying.";
  const remainingTime = formatDistanceStrict(invitation.expiresAt, now);
  const sentTime = lowercaseRelativeDay(formatDayAndTime(invitation.sentAt, now));
  return `E-mailed ${sentTime}. The code runs out in ${remainingTime}.`;
}

/** The first letters of the first and last words. */
export function getInitials(displayName: string): string {
  const [first = "", ...others] = displayName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (first + (others.pop() ?? "")).toUpperCase();
}
