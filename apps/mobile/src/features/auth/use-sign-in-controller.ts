import type { LockReason, UnsentWork } from "@rockhead/client-core/session";
import { useMutation } from "@tanstack/react-query";

import { useValidatedForm, type ValidatedForm } from "../../components/forms/use-validated-form";
import { useSessionManager, useSessionState } from "../../services/app-context";
import { type SignInDraft, validateSignInDraft } from "./sign-in-form";

interface SignInController extends ValidatedForm<SignInDraft> {
  readonly lockReason: LockReason | null;
  readonly unsentWork: readonly UnsentWork[];
  readonly isSubmitting: boolean;
  readonly submitError: Error | null;
  readonly submitDraft: () => void;
}

export function useSignInController(): SignInController {
  const sessionManager = useSessionManager();
  const state = useSessionState();
  const lock = state.status === "signedOut" ? state.lock : null;
  const form = useValidatedForm<SignInDraft>(
    { email: lock?.email ?? "", password: "" },
    validateSignInDraft,
  );
  const signIn = useMutation({
    mutationFn: ({ email, password }: SignInDraft) => sessionManager.signIn(email, password),
  });

  return {
    ...form,
    lockReason: lock?.reason ?? null,
    unsentWork: state.status === "signedOut" ? state.unsentWork : [],
    isSubmitting: signIn.isPending,
    submitError: signIn.error,
    submitDraft() {
      if (!signIn.isPending && form.validateDraft()) signIn.mutate(form.draft);
    },
  };
}
