import { EmptyState } from "@rockhead/ui/empty-state";
import CameraOff from "lucide-react-native/icons/camera-off";
import type { ReactElement } from "react";

export function CameraFailure({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon={CameraOff}
      title="The camera didn’t start"
      message="Close any other app that’s using it, then try again."
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
