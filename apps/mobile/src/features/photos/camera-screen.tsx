import { formatCount } from "@rockhead/domain/numbers";
import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { TextField } from "@rockhead/ui/text-field";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CapturePanel } from "./components/capture-panel";
import { describePhotoSubject, MAX_CAPTION_LENGTH } from "./photo-presentation";
import { type PhotoParent, type PhotoSubject, readPhotoSubject } from "./photo-subject";
import { useCameraController } from "./use-camera-controller";
import { CameraPermissionGate } from "../../components/camera-permission-gate";
import { ScreenLoader } from "../../components/screen-loader";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";

export function CameraScreen(): ReactElement {
  const parent = useLocalSearchParams<PhotoParent>();
  const { depthUnit } = useSettings();
  const query = useLocalQuery(["photoSubject", parent.parentId], (store) =>
    readPhotoSubject(store, parent),
  );

  return (
    <ScreenLoader title="Camera" query={query}>
      {(subject) => (
        <Screen
          title="Camera"
          subtitle={describePhotoSubject(subject, depthUnit)}
          onBack={navigateBack}
        >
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
  return (
    <>
      <View className="gap-2 px-4 pb-3">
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
    </>
  );
}
