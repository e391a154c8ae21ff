export interface SignInDraft {
  readonly email: string;
  readonly password: string;
}

export type SignInErrors = Partial<Record<keyof SignInDraft, string>>;

export function validateSignInDraft({ email, password }: SignInDraft): SignInErrors {
  const errors: SignInErrors = {};
  if (!email.includes("@")) errors.email = "Enter your e-mail address.";
  if (password === "") errors.password = "Enter your password.";
  return errors;
}
