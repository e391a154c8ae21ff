import type { LocationOutline } from "@rockhead/client-core/locations";
import { Button } from "@rockhead/ui/button";
import { IconButton } from "@rockhead/ui/icon-button";
import { router } from "expo-router";
import MapPinPen from "lucide-react-native/icons/map-pin-pen";
import type { ReactElement } from "react";
import { View } from "react-native";

export function SelectionActions({
  location: { id, locId },
}: {
  readonly location: LocationOutline;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2 border-t border-border bg-card px-4 pt-3 pb-safe-offset-3 md:border-t-0 md:bg-background md:pb-safe-offset-4">
      <IconButton
        variant="soft"
        label={`Edit the position of ${locId}`}
        icon={MapPinPen}
        onPress={() => router.push(`/locations/${id}/edit`)}
      />
      <Button
        label={`Open ${locId}`}
        onPress={() => router.push(`/locations/${id}`)}
        className="flex-1"
      />
    </View>
  );
}
