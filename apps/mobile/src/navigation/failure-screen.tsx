import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { useMutation } from "@tanstack/react-query";
import type { ErrorBoundaryProps } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { describeError } from "../presentation/error-messages";
import { useSessionManager } from "../services/app-context";

interface FailureScreenProps extends PropsWithChildren {
  readonly message: string;
  readonly onRetry: () => void;
}

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      message="Everything you saved is still on this device, and so is any form you had started."
      onRetry={retry}
    />
  );
}

/** One user's database did not open. Signing out leaves a shared device usable by the others. */
export function SessionFailureScreen({ error }: { readonly error: unknown }): ReactElement {
  const sessionManager = useSessionManager();
  const signOut = useMutation({ mutationFn: () => sessionManager.signOut() });

  return (
    <FailureScreen
      message={describeError(signOut.error ?? error)}
      onRetry={sessionManager.restoreSession}
    >
      <Button
        label="Sign in as someone else"
        variant="plain"
        isBusy={signOut.isPending}
        onPress={signOut.mutate}
        className="mb-4 self-center"
      />
    </FailureScreen>
  );
}

function FailureScreen({ message, onRetry, children }: FailureScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background p-safe">
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message={message}
        action={{ label: "Try again", onPress: onRetry }}
      />
      {children}
    </View>
  );
}
