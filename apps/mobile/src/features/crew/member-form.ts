import type { CrewMember } from "@rockhead/api-client";

export type MemberDraft = Pick<CrewMember, "role" | "projectIds">;

export function toMemberDraft({ role, projectIds }: CrewMember): MemberDraft {
  return { role, projectIds };
}

/** The order of `projectIds` is ignored. */
export function isMemberChanged(draft: MemberDraft, member: CrewMember): boolean {
  return (
    draft.role !== member.role ||
    draft.projectIds.length !== member.projectIds.length ||
    draft.projectIds.some((projectId) => !member.projectIds.includes(projectId))
  );
}
