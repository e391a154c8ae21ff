import { unwrapResponse } from "@rockhead/api-client";
import { Button } from "@rockhead/ui/button";
import { TextField } from "@rockhead/ui/text-field";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import { ErrorNotice } from "../../components/error-notice";
import { useValidatedForm } from "../../components/forms/use-validated-form";
import { MAX_NAME_LENGTH } from "../../presentation/text-checks";
import { MIN_PASSWORD_LENGTH, validateAcceptInvitationDraft } from "./code-form";
import { CodeField } from "./components/code-field";
import { PasswordField } from "./components/password-field";
import { SignedOutGate } from "./components/signed-out-gate";
import { useCodeRedemption } from "./use-code-redemption";

export function AcceptInvitationScreen(): ReactElement {
  const { code = "" } = useLocalSearchParams<{ code?: string }>();
  // The key restarts the form when a newer link is opened.
  return <AcceptInvitationForm key={code} linkCode={code} />;
}

function AcceptInvitationForm({ linkCode }: { readonly linkCode: string }): ReactElement {
  const { draft, errors, updateDraft, validateDraft } = useValidatedForm(
    { code: linkCode, displayName: "", password: "" },
    validateAcceptInvitationDraft,
  );
  const redemption = useCodeRedemption();
  const nameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  function submitDraft(): void {
    if (redemption.isPending || !validateDraft()) return;
    redemption.mutate((api) => unwrapResponse(api.POST("/invitations/accept", { body: draft })));
  }

  return (
    <SignedOutGate title="Accept invitation" redemption={redemption}>
      <CodeField
        value={draft.code}
        error={errors.code}
        onChangeText={(code) => updateDraft({ code })}
        onSubmitEditing={() => nameRef.current?.focus()}
      />
      <TextField
        ref={nameRef}
        label="Your name"
        hint="As it should appear on logs."
        value={draft.displayName}
        error={errors.displayName}
        onChangeText={(displayName) => updateDraft({ displayName })}
        onSubmitEditing={() => passwordRef.current?.focus()}
        maxLength={MAX_NAME_LENGTH}
        submitBehavior="submit"
        enterKeyHint="next"
        autoComplete="name"
        autoCapitalize="words"
      />
      <PasswordField
        ref={passwordRef}
        label="Choose a password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        value={draft.password}
        error={errors.password}
        onChangeText={(password) => updateDraft({ password })}
        onSubmitEditing={submitDraft}
        autoComplete="new-password"
      />
      <ErrorNotice error={redemption.error} />
      <Button label="Create account" isBusy={redemption.isPending} onPress={submitDraft} />
    </SignedOutGate>
  );
}
