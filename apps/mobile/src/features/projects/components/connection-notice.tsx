import { formatCount } from "@rockhead/domain/numbers";
import { Notice } from "@rockhead/ui/notice";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useSessionState } from "../../../services/app-context";
import { useIsOnline } from "../../../services/use-is-online";

export function ConnectionNotice(): ReactElement | null {
  const state = useSessionState();
  const isOnline = useIsOnline();
  const daysRemaining = state.status === "signedIn" ? state.offlineDaysRemaining : null;

  if (isOnline && daysRemaining === null) return null;
  return (
    <View className="px-4 pb-1">
      {daysRemaining === null ? (
        <Notice
          tone="neutral"
          icon={CloudOff}
          message="Offline. Your work is saved on this device."
        />
      ) : (
        <Notice
          tone="warning"
          message={`Sync within ${formatCount(daysRemaining, "day")} to stay signed in. Your work is kept either way.`}
        />
      )}
    </View>
  );
}
