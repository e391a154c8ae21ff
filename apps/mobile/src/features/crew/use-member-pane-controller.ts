import type { CrewMember } from "@rockhead/api-client";
import { useToast } from "@rockhead/ui/toast";
import { useState } from "react";

import { isMemberChanged, type MemberDraft, toMemberDraft } from "./member-form";
import { useUpdateMember } from "./use-update-member";

export interface MemberPaneController {
  readonly member: CrewMember;
  readonly draft: MemberDraft;
  readonly isDirty: boolean;
  readonly isSaving: boolean;
  readonly saveError: Error | null;
  /** The member to select once the admin agrees to discard `draft`. */
  readonly blockedMemberId: string | null;
  readonly updateDraft: (changes: Partial<MemberDraft>) => void;
  readonly saveDraft: () => void;
  /** Sets `blockedMemberId` instead while `isDirty`. */
  readonly selectMember: (memberId: string) => void;
  readonly discardAndSelect: (memberId: string) => void;
  readonly cancelSelection: () => void;
}

/** The member who is edited beside the list on a tablet. Undefined if `members` has none active. */
export function useMemberPaneController(
  members: readonly CrewMember[],
): MemberPaneController | undefined {
  const showToast = useToast();
  const [memberId, setMemberId] = useState(members.find(({ isActive }) => isActive)?.id ?? "");
  const [blockedMemberId, setBlockedMemberId] = useState<string | null>(null);
  const [changes, setChanges] = useState<Partial<MemberDraft>>({});
  const update = useUpdateMember(memberId);
  const member = members.find(({ id }) => id === memberId);
  if (!member) return undefined;

  const draft = { ...toMemberDraft(member), ...changes };
  const isDirty = isMemberChanged(draft, member);

  function discardAndSelect(nextMemberId: string): void {
    setMemberId(nextMemberId);
    setBlockedMemberId(null);
    setChanges({});
    update.reset();
  }

  return {
    member,
    draft,
    isDirty,
    isSaving: update.isPending,
    saveError: update.error,
    blockedMemberId,
    updateDraft: (nextChanges) => setChanges((current) => ({ ...current, ...nextChanges })),
    saveDraft: () =>
      update.mutate(changes, {
        onSuccess() {
          // Changes made during the request stay in the draft.
          setChanges((current) => (current === changes ? {} : current));
          showToast({ message: `Saved ${member.displayName}` });
        },
      }),
    selectMember(nextMemberId) {
      if (nextMemberId === memberId) return;
      if (isDirty) setBlockedMemberId(nextMemberId);
      else discardAndSelect(nextMemberId);
    },
    discardAndSelect,
    cancelSelection: () => setBlockedMemberId(null),
  };
}
