import { EmptyState } from "@rockhead/ui/empty-state";
import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useSessionState } from "../services/app-context";

export function NotFoundScreen(): ReactElement {
  const isSignedIn = useSessionState().status === "signedIn";
  return (
    <View className="flex-1 bg-background p-safe">
      <EmptyState
        icon={Signpost}
        title="That link leads nowhere"
        message="It may be incomplete or out of date."
        action={{
          label: "Open Rockhead",
          onPress: () => router.replace(isSignedIn ? "/" : "/sign-in"),
        }}
      />
    </View>
  );
}
