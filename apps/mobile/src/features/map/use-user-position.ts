import { type GpsFix, isValidFix } from "@rockhead/domain/coordinates";
import { useToast } from "@rockhead/ui/toast";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useCommand } from "../../queries/use-command";
import { useServices } from "../../services/app-context";
import type { PositionPermission } from "../../services/position-provider";

const PERMISSION_QUERY_KEY = ["mapPositionPermission"];

const PERMISSION_MESSAGES: Record<PositionPermission, string> = {
  granted: "Looking for satellites…",
  approximate: "Turn on precise location to see where you are.",
  denied: "Allow location access to see where you are.",
  servicesOff: "Turn on this device’s location to see where you are.",
};

export interface UserPosition {
  readonly fix: GpsFix | null;
  /** Prompts for permission, and says what is missing if it is not granted. */
  readonly requestPosition: () => void;
}

/** Follows the user while the screen is focused. Opening the map never prompts. */
export function useUserPosition(): UserPosition {
  const { positionProvider, openSystemSettings } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const [fix, setFix] = useState<GpsFix | null>(null);
  const { data: permission, dataUpdatedAt: permissionUpdatedAt } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => positionProvider.getPermission(),
    enabled: isFocused,
  });

  // `permissionUpdatedAt` lets a new request restart a watch that has failed.
  useEffect(() => {
    if (permission !== "granted" || !isFocused) return;
    return positionProvider.watchFixes(
      (nextFix) => setFix((currentFix) => (isValidFix(nextFix) ? nextFix : currentFix)),
      () => setFix(null),
    );
  }, [permission, permissionUpdatedAt, isFocused, positionProvider]);

  const request = useCommand(async () => {
    const result = await positionProvider.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, result);
    const action =
      result === "granted" ? undefined : { label: "Settings", onPress: openSystemSettings };
    showToast({ message: PERMISSION_MESSAGES[result], action });
  });

  return { fix: permission === "granted" ? fix : null, requestPosition: () => request.mutate() };
}
