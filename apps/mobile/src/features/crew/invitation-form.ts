import type { CreateInvitationRequest, CrewMember } from "@rockhead/api-client";

import type { FormErrors } from "../../components/forms/use-validated-form";
import { isEmailAddress, isSameText } from "../../presentation/text-checks";

export function validateInvitationDraft(
  { email }: CreateInvitationRequest,
  members: readonly CrewMember[],
): FormErrors<CreateInvitationRequest> {
  if (!isEmailAddress(email)) return { email: "Enter one e-mail address." };
  const member = members.find((candidate) => isSameText(candidate.email, email));
  if (!member) return {};
  return {
    email: member.isActive
      ? `${member.displayName} already has an account with this address.`
      : `${member.displayName} has this address. Reactivate them from Crew instead.`,
  };
}
