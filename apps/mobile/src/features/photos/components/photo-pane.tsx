import type { StoredPhoto } from "@rockhead/client-core/storage";
import { EmptyState } from "@rockhead/ui/empty-state";
import { OverlayButton } from "@rockhead/ui/overlay-button";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { QueryBoundary } from "../../../components/query-boundary";
import { usePhotoUri } from "../../../queries/use-photos";
import { PinchZoomPhoto } from "./pinch-zoom-photo";

interface PhotoPaneProps {
  readonly photo: StoredPhoto;
  readonly previousPhoto: StoredPhoto | undefined;
  readonly nextPhoto: StoredPhoto | undefined;
}

/** The full image, downloaded if necessary, with buttons that lead to its neighbours. */
export function PhotoPane({ photo, previousPhoto, nextPhoto }: PhotoPaneProps): ReactElement {
  const query = usePhotoUri(photo, "full");
  const hasMessage = query.isError || query.data === null;
  return (
    <View className={`flex-1 overflow-hidden rounded-2xl ${hasMessage ? "bg-card" : "bg-ink"}`}>
      <QueryBoundary query={query}>
        {(uri) =>
          uri ? (
            <PinchZoomPhoto key={photo.id} uri={uri} label={photo.caption || "Photo"} />
          ) : (
            <EmptyState
              icon={Clock}
              title="Not uploaded yet"
              message="It will show here once the device that took it has synced."
            />
          )
        }
      </QueryBoundary>
      {previousPhoto && (
        <View className="absolute bottom-3 left-3">
          <OverlayButton
            label="Previous photo"
            icon={ChevronLeft}
            onPress={() => router.setParams({ photoId: previousPhoto.id })}
          />
        </View>
      )}
      {nextPhoto && (
        <View className="absolute right-3 bottom-3">
          <OverlayButton
            label="Next photo"
            icon={ChevronRight}
            onPress={() => router.setParams({ photoId: nextPhoto.id })}
          />
        </View>
      )}
    </View>
  );
}
