import type { LocalStore, StoredPhoto } from "@rockhead/client-core/storage";
import { IconButton } from "@rockhead/ui/icon-button";
import { Screen } from "@rockhead/ui/screen";
import { Stack, useLocalSearchParams } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { ScreenLoader } from "../../components/screen-loader";
import { getRowName } from "../../presentation/row-names";
import { useDeleteRow } from "../../queries/use-delete-row";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";
import { PhotoDetails } from "./components/photo-details";
import { PhotoPane } from "./components/photo-pane";
import { type PhotoSubject, readPhotoSubject } from "./photo-subject";

interface PhotoScope {
  readonly photo: StoredPhoto;
  readonly subject: PhotoSubject;
  /** Every photo of `subject`, including `photo`. */
  readonly photos: readonly StoredPhoto[];
}

export function PhotoViewerScreen(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const query = useLocalQuery(["photoScope", photoId], (store) => readPhotoScope(store, photoId), {
    keepsPreviousData: true,
  });
  return (
    <ScreenLoader title="Photo" query={query}>
      {(scope) => <PhotoViewer {...scope} />}
    </ScreenLoader>
  );
}

function PhotoViewer({ photo, subject, photos }: PhotoScope): ReactElement {
  const { depthUnit } = useSettings();
  const deleteRow = useDeleteRow();
  const index = photos.findIndex(({ id }) => id === photo.id);

  function deletePhoto(): void {
    navigateBack();
    deleteRow.mutate({ rowType: "photo", rowId: photo.id, name: "Photo" });
  }

  return (
    <Screen
      title={photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : "Photo"}
      subtitle={getRowName(subject, depthUnit)}
      onBack={navigateBack}
      headerActions={<IconButton label="Delete photo" icon={Trash} onPress={deletePhoto} />}
    >
      {/* On iOS, panning a zoomed photo to the right would otherwise go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View className="flex-1 gap-3 px-4 pb-safe-offset-4 landscape:flex-row">
        <PhotoPane photo={photo} previousPhoto={photos[index - 1]} nextPhoto={photos[index + 1]} />
        <View className="max-h-1/2 landscape:max-h-full landscape:w-84">
          <ScrollView contentContainerClassName="gap-2">
            <PhotoDetails photo={photo} />
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

async function readPhotoScope(store: LocalStore, photoId: string): Promise<PhotoScope | null> {
  const photo = await store.photos.findPhoto(photoId);
  if (!photo || photo.deleted) return null;
  const subject = await readPhotoSubject(store, photo);
  return subject && { photo, subject, photos: await store.photos.listParentPhotos(photo.parentId) };
}
