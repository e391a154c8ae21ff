import { Button } from "@rockhead/ui/button";
import { Notice } from "@rockhead/ui/notice";
import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useRef } from "react";
import { type TextInput, View } from "react-native";

import { ErrorNotice } from "../../components/error-notice";
import { EmailField } from "../../components/forms/email-field";
import { AuthPage } from "./components/auth-page";
import { PasswordField } from "./components/password-field";
import { describeUnsentWork, LOCK_MESSAGES } from "./sign-in-presentation";
import { useSignInController } from "./use-sign-in-controller";

export function SignInScreen(): ReactElement {
  const controller = useSignInController();
  const { draft, errors, lockReason, updateDraft, submitDraft } = controller;
  const passwordRef = useRef<TextInput>(null);

  return (
    <AuthPage title={lockReason ? "Session expired" : "Sign in"}>
      {lockReason && <Notice icon={Lock} message={LOCK_MESSAGES[lockReason]} />}
      {controller.unsentWork.map((work) => (
        <Notice key={work.userId} icon={CloudUpload} message={describeUnsentWork(work)} />
      ))}
      <EmailField
        value={draft.email}
        error={errors.email}
        onChangeText={(email) => updateDraft({ email })}
        onSubmitEditing={() => passwordRef.current?.focus()}
        submitBehavior="submit"
        enterKeyHint="next"
        autoComplete="username"
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        value={draft.password}
        error={errors.password}
        onChangeText={(password) => updateDraft({ password })}
        onSubmitEditing={submitDraft}
        autoComplete="current-password"
      />
      <ErrorNotice error={controller.submitError} />
      <Button label="Sign in" isBusy={controller.isSubmitting} onPress={submitDraft} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          label="Forgot password"
          variant="plain"
          size="compact"
          onPress={() =>
            router.push({ pathname: "/reset-password", params: { email: draft.email } })
          }
        />
        <Button
          label="Accept invitation"
          variant="plain"
          size="compact"
          onPress={() => router.push("/accept-invitation")}
        />
      </View>
    </AuthPage>
  );
}
