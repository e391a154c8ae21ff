import { EmptyState } from "@rockhead/ui/empty-state";
import type { ErrorBoundaryProps } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

interface FailureScreenProps {
  readonly message: string;
  readonly onRetry: () => void;
}

export function FailureScreen({ message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background p-safe">
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message={message}
        action={{ label: "Try again", onPress: onRetry }}
      />
    </View>
  );
}

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      message="Everything you saved is still on this device, and so is any form you had started."
      onRetry={retry}
    />
  );
}
