import { Button } from "@rockhead/ui/button";
import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useServices } from "../../../services/app-context";
import { GPS_PROBLEM_NOTICES, type GpsProblem } from "../gps-presentation";
import { usesLocalGrid } from "../position-form";
import { useGpsController } from "../use-gps-controller";
import type { ControllerProps } from "../use-location-editor-controller";
import { GpsSheet } from "./gps-sheet";

export function GpsControl({ controller }: ControllerProps): ReactElement {
  const gps = useGpsController(controller);
  return (
    <View className="gap-2">
      <Button
        label="Use GPS"
        icon={LocateFixed}
        variant="soft"
        isBusy={gps.step === "requestingPermission"}
        onPress={gps.requestMeasurement}
      />
      {usesLocalGrid(controller.scope.project) && (
        <Text variant="secondary">On a local grid, GPS fills in only latitude and longitude.</Text>
      )}
      {gps.problem && <GpsProblemNotice problem={gps.problem} />}
      {gps.step === "confirming" && (
        <ConfirmDialog
          title="Replace the survey?"
          message="These coordinates came from a survey. This device’s GPS can be several metres out."
          confirmLabel="Replace with GPS"
          cancelLabel="Keep the survey"
          onConfirm={() => void gps.startMeasurement()}
          onClose={gps.cancelMeasurement}
        />
      )}
      {gps.step === "measuring" && (
        <GpsSheet
          onComplete={gps.applyAverage}
          onProblem={gps.reportProblem}
          onCancel={gps.cancelMeasurement}
        />
      )}
    </View>
  );
}

function GpsProblemNotice({ problem }: { readonly problem: GpsProblem }): ReactElement {
  const { openSystemSettings } = useServices();
  const { message, isFixedInSettings } = GPS_PROBLEM_NOTICES[problem];
  const actions = isFixedInSettings
    ? [{ label: "Open settings", onPress: openSystemSettings }]
    : [];
  return <Notice tone="neutral" message={message} actions={actions} />;
}
