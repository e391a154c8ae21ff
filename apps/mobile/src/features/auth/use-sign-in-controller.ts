import type { LockReason, UnsentWork } from "@rockhead/client-core/session";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useSessionManager, useSessionState } from "../../services/app-context";
import { type SignInDraft, type SignInErrors, validateSignInDraft } from "./sign-in-form";

interface SignInController {
  readonly draft: SignInDraft;
  readonly errors: SignInErrors;
  readonly lockReason: LockReason | null;
  readonly unsentWork: readonly UnsentWork[];
  readonly isSubmitting: boolean;
  readonly submitError: Error | null;
  readonly updateDraft: (changes: Partial<SignInDraft>) => void;
  readonly submitDraft: () => void;
}

export function useSignInController(): SignInController {
  const sessionManager = useSessionManager();
  const state = useSessionState();
  const [draft, setDraft] = useState<SignInDraft>({ email: "", password: "" });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const signIn = useMutation({
    mutationFn: ({ email, password }: SignInDraft) => sessionManager.signIn(email, password),
  });
  const errors = validateSignInDraft(draft);

  return {
    draft,
    errors: hasSubmitted ? errors : {},
    lockReason: state.status === "signedOut" ? state.lockReason : null,
    unsentWork: state.status === "signedOut" ? state.unsentWork : [],
    isSubmitting: signIn.isPending,
    submitError: signIn.error,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    submitDraft() {
      setHasSubmitted(true);
      if (Object.keys(errors).length === 0) signIn.mutate(draft);
    },
  };
}
