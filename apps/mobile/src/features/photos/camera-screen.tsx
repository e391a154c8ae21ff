import { formatCount } from "@rockhead/domain/numbers";
import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { TextField } from "@rockhead/ui/text-field";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { CameraPermissionGate } from "../../components/camera-permission-gate";
import { DiscardGuard } from "../../components/forms/discard-guard";
import { ScreenLoader } from "../../components/screen-loader";
import { getRowName } from "../../presentation/row-names";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";
import { MAX_CAPTION_LENGTH } from "./caption-limit";
import { CapturePanel } from "./components/capture-panel";
import { type PhotoParent, type PhotoSubject, readPhotoSubject } from "./photo-subject";
import { useCameraController } from "./use-camera-controller";

const STACKED_LAYOUT_MIN_HEIGHT = 500;

export function CameraScreen(): ReactElement {
  const parent = useLocalSearchParams<PhotoParent>();
  const { depthUnit } = useSettings();
  const query = useLocalQuery(["photoSubject", parent.parentId], (store) =>
    readPhotoSubject(store, parent),
  );

  return (
    <ScreenLoader title="Camera" query={query}>
      {(subject) => (
        <Screen title="Camera" subtitle={getRowName(subject, depthUnit)} onBack={navigateBack}>
          <CameraPermissionGate purpose="take photos">
            <CameraBody subject={subject} />
          </CameraPermissionGate>
        </Screen>
      )}
    </ScreenLoader>
  );
}

function CameraBody({ subject }: { readonly subject: PhotoSubject }): ReactElement {
  const controller = useCameraController(subject);
  const { width, height } = useWindowDimensions();
  // iOS crops a picture to the viewfinder's shape, so the caption must not flatten the viewfinder.
  const isStacked = height >= Math.min(width, STACKED_LAYOUT_MIN_HEIGHT);
  return (
    <View className={`flex-1 ${isStacked ? "" : "flex-row"}`}>
      <View className={`gap-2 px-4 pb-3 ${isStacked ? "" : "w-56"}`}>
        <TextField
          label="Caption"
          value={controller.caption}
          onChangeText={controller.setCaption}
          maxLength={MAX_CAPTION_LENGTH}
          returnKeyType="done"
        />
        {controller.failedSaveCount > 0 && (
          <Notice
            tone="critical"
            message={`${formatCount(controller.failedSaveCount, "photo")} not saved. Free some storage, then save again before you leave this screen.`}
            actions={[{ label: "Save again", onPress: controller.retryFailedSaves }]}
          />
        )}
      </View>
      <CapturePanel controller={controller} />
      <DiscardGuard isActive={controller.failedSaveCount > 0} />
    </View>
  );
}
