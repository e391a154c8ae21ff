import { EmptyState } from "@rockhead/ui/empty-state";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import CameraOff from "lucide-react-native/icons/camera-off";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";

import { useServices } from "../services/app-context";
import { QueryBoundary } from "./query-boundary";

const QUERY_KEY = ["cameraPermission"];

interface CameraPermissionGateProps extends PropsWithChildren {
  /** Completes "To …", as in "take photos". */
  readonly purpose: string;
}

/** Requests the camera, and renders `children` once it is allowed. */
export function CameraPermissionGate({
  purpose,
  children,
}: CameraPermissionGateProps): ReactElement {
  const { camera, foregroundMonitor, openSystemSettings } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => camera.requestPermission(),
    refetchOnWindowFocus: false,
  });

  useEffect(
    () =>
      // Not requestPermission: closing its prompt is itself a return to the foreground.
      foregroundMonitor.subscribe(async (isForeground) => {
        if (isForeground && (await camera.getPermission()) === "granted")
          queryClient.setQueryData(QUERY_KEY, "granted");
      }),
    [camera, foregroundMonitor, queryClient],
  );

  return (
    <QueryBoundary query={query}>
      {(permission) =>
        permission === "granted" ? (
          children
        ) : (
          <EmptyState
            icon={CameraOff}
            title="Camera access is off"
            message={`To ${purpose}, open your device’s settings and allow Camera for Rockhead.`}
            action={{ label: "Open settings", onPress: openSystemSettings }}
          />
        )
      }
    </QueryBoundary>
  );
}
