import type { FormErrors } from "../../components/forms/use-validated-form";
import { isEmailAddress } from "../../presentation/text-checks";

export interface EmailDraft {
  readonly email: string;
}

export interface SignInDraft extends EmailDraft {
  readonly password: string;
}

export function validateEmailDraft({ email }: EmailDraft): FormErrors<EmailDraft> {
  return isEmailAddress(email) ? {} : { email: "Enter your e-mail address." };
}

export function validateSignInDraft(draft: SignInDraft): FormErrors<SignInDraft> {
  const errors: FormErrors<SignInDraft> = validateEmailDraft(draft);
  if (draft.password === "") errors.password = "Enter your password.";
  return errors;
}
