import type { FormErrors } from "../../components/forms/use-validated-form";
import { describeErrorCode } from "../../presentation/error-messages";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

/** A mailed one-time code and the password that it sets. */
export interface CodeDraft {
  readonly code: string;
  readonly password: string;
}

export interface AcceptInvitationDraft extends CodeDraft {
  readonly displayName: string;
}

export function validateCodeDraft({ code, password }: CodeDraft): FormErrors<CodeDraft> {
  const errors: FormErrors<CodeDraft> = {};
  const passwordLength = [...password].length;
  if (code.trim() === "") errors.code = "Enter the code from the e-mail.";
  if (passwordLength < MIN_PASSWORD_LENGTH || passwordLength > MAX_PASSWORD_LENGTH) {
    errors.password = describeErrorCode("weak_password");
  }
  return errors;
}

export function validateAcceptInvitationDraft(
  draft: AcceptInvitationDraft,
): FormErrors<AcceptInvitationDraft> {
  const errors: FormErrors<AcceptInvitationDraft> = validateCodeDraft(draft);
  if (draft.displayName.trim() === "") errors.displayName = "Enter your name.";
  return errors;
}
