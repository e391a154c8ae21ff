import type { PhotoParentType } from "@rockhead/api-client";
import { Icon } from "@rockhead/ui/icon";
import { ListTitle } from "@rockhead/ui/list-group";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { useParentPhotos } from "../../queries/use-photos";
import { ErrorNotice } from "../error-notice";
import { openCamera } from "./open-camera";
import { PhotoThumbnail } from "./photo-thumbnail";

interface PhotoStripProps {
  readonly parentType: PhotoParentType;
  readonly parentId: string;
}

/** The photos of a saved location or record, oldest first, after a tile that opens the camera. */
export function PhotoStrip({ parentType, parentId }: PhotoStripProps): ReactElement {
  const { data: photos = [], error } = useParentPhotos(parentId);
  return (
    <View className="gap-2">
      <ListTitle title="Photos" />
      <ErrorNotice error={error} />
      <FlatList
        horizontal
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item }) => <PhotoThumbnail photo={item} className="ml-2 size-24" />}
        ListHeaderComponent={<AddPhotoTile onPress={() => openCamera(parentType, parentId)} />}
        initialNumToRender={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

function AddPhotoTile({ onPress }: { readonly onPress: () => void }): ReactElement {
  return (
    <Pressable
      onPress={onPress}
      className="size-24 items-center justify-center gap-1 rounded-2xl bg-primary-soft"
    >
      <Icon glyph={Camera} color="primary" />
      <Text variant="label" color="primary" className="text-center">
        Add photo
      </Text>
    </Pressable>
  );
}
