import { unwrapResponse } from "@rockhead/api-client";
import { Button } from "@rockhead/ui/button";
import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import { ErrorNotice } from "../../../components/error-notice";
import { useValidatedForm } from "../../../components/forms/use-validated-form";
import { MIN_PASSWORD_LENGTH, validateCodeDraft } from "../code-form";
import type { CodeRedemption } from "../use-code-redemption";
import { CodeField } from "./code-field";
import { PasswordField } from "./password-field";

interface NewPasswordFormProps {
  readonly initialCode: string;
  readonly redemption: CodeRedemption;
}

export function NewPasswordForm({ initialCode, redemption }: NewPasswordFormProps): ReactElement {
  const { draft, errors, updateDraft, validateDraft } = useValidatedForm(
    { code: initialCode, password: "" },
    validateCodeDraft,
  );
  const passwordRef = useRef<TextInput>(null);

  function submitDraft(): void {
    if (redemption.isPending || !validateDraft()) return;
    redemption.mutate((api) =>
      unwrapResponse(api.POST("/auth/password-reset/confirm", { body: draft })),
    );
  }

  return (
    <>
      <CodeField
        value={draft.code}
        error={errors.code}
        onChangeText={(code) => updateDraft({ code })}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Signs out other devices.`}
        value={draft.password}
        error={errors.password}
        onChangeText={(password) => updateDraft({ password })}
        onSubmitEditing={submitDraft}
        autoComplete="new-password"
      />
      <ErrorNotice error={redemption.error} />
      <Button label="Set password" isBusy={redemption.isPending} onPress={submitDraft} />
    </>
  );
}
