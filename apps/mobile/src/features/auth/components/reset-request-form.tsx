import { unwrapResponse } from "@rockhead/api-client";
import { Button } from "@rockhead/ui/button";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ErrorNotice } from "../../../components/error-notice";
import { EmailField } from "../../../components/forms/email-field";
import { useValidatedForm } from "../../../components/forms/use-validated-form";
import { useSessionManager } from "../../../services/app-context";
import { validateEmailDraft } from "../sign-in-form";

interface ResetRequestFormProps {
  readonly initialEmail: string;
  readonly onSent: (email: string) => void;
  readonly onSkip: () => void;
}

export function ResetRequestForm({
  initialEmail,
  onSent,
  onSkip,
}: ResetRequestFormProps): ReactElement {
  const { anonymousApi } = useSessionManager();
  const form = useValidatedForm({ email: initialEmail }, validateEmailDraft);
  const request = useMutation({
    mutationFn: (email: string) =>
      unwrapResponse(anonymousApi.POST("/auth/password-reset", { body: { email } })),
    onSuccess: (_, email) => onSent(email),
  });

  function submitDraft(): void {
    if (!request.isPending && form.validateDraft()) request.mutate(form.draft.email.trim());
  }

  return (
    <>
      <EmailField
        hint="We’ll send you a link and a code."
        value={form.draft.email}
        error={form.errors.email}
        onChangeText={(email) => form.updateDraft({ email })}
        onSubmitEditing={submitDraft}
        enterKeyHint="send"
        autoComplete="username"
      />
      <ErrorNotice error={request.error} />
      <Button label="Send code" isBusy={request.isPending} onPress={submitDraft} />
      <Button label="I have a code" variant="soft" onPress={onSkip} />
    </>
  );
}
