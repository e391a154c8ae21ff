import type { StoredPhoto } from "@rockhead/client-core/storage";
import { Icon } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Spinner } from "@rockhead/ui/spinner";
import { TONES } from "@rockhead/ui/tone";
import { Image } from "expo-image";
import { router } from "expo-router";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getUploadBadge } from "../../presentation/photos";
import { usePhotoUri } from "../../queries/use-photos";

interface PhotoThumbnailProps {
  readonly photo: StoredPhoto;
  /** Sets the size. */
  readonly className: string;
}

/** Shows the upload state, and opens the viewer. */
export function PhotoThumbnail({ photo, className }: PhotoThumbnailProps): ReactElement {
  const badge = getUploadBadge(photo);
  const { backgroundClass, color } = TONES[badge.tone];
  return (
    <Pressable
      aria-label={["Photo", photo.caption, badge.label].filter(Boolean).join(", ")}
      onPress={() => router.push(`/photos/${photo.id}`)}
      className={`items-center justify-center overflow-hidden rounded-2xl bg-muted ${className}`}
    >
      <ThumbnailImage photo={photo} />
      <View className={`absolute right-1 bottom-1 rounded-full p-1 ${backgroundClass}`}>
        <Icon glyph={badge.icon} size={16} color={color} />
      </View>
    </Pressable>
  );
}

function ThumbnailImage({ photo }: { readonly photo: StoredPhoto }): ReactElement {
  const { data: uri, isPending } = usePhotoUri(photo, "thumbnail");
  if (isPending) return <Spinner />;
  if (!uri) return <Icon glyph={ImageOff} color="muted-foreground" />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
