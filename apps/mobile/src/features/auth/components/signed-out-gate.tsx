import { Button } from "@rockhead/ui/button";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import { useMutation } from "@tanstack/react-query";
import { Redirect, router } from "expo-router";
import UserRound from "lucide-react-native/icons/user-round";
import type { PropsWithChildren, ReactElement } from "react";

import { ErrorNotice } from "../../../components/error-notice";
import { useSessionManager, useSessionState } from "../../../services/app-context";
import { navigateBack } from "../../../services/navigate-back";
import type { CodeRedemption } from "../use-code-redemption";
import { AuthPage } from "./auth-page";

interface SignedOutGateProps extends PropsWithChildren {
  readonly title: string;
  readonly redemption: CodeRedemption;
}

/** The page of a mailed link, which can be opened while someone is signed in. */
export function SignedOutGate({ title, redemption, children }: SignedOutGateProps): ReactElement {
  const state = useSessionState();
  const sessionManager = useSessionManager();
  const signOut = useMutation({ mutationFn: () => sessionManager.signOut() });

  if (state.status !== "signedIn") {
    return (
      <AuthPage title={title}>
        {children}
        <Button
          label="Back to sign in"
          variant="plain"
          size="compact"
          onPress={() => router.dismissTo("/sign-in")}
        />
      </AuthPage>
    );
  }
  if (redemption.isPending || redemption.isSuccess) return <Redirect href="/" />;

  const { displayName, email } = state.session.user;
  return (
    <AuthPage title={title}>
      <Notice icon={UserRound} message={`${displayName} is signed in here as ${email}.`} />
      <Text>
        Sign out to use this link. Their work stays on this device, and anything unsent goes when
        they next sign in.
      </Text>
      <ErrorNotice error={signOut.error} />
      <Button label="Sign out and continue" isBusy={signOut.isPending} onPress={signOut.mutate} />
      <Button label="Stay signed in" variant="plain" size="compact" onPress={navigateBack} />
    </AuthPage>
  );
}
