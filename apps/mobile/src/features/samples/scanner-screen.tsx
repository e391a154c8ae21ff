import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { BarcodeScanner } from "../../components/barcode-scanner";
import { ScreenLoader } from "../../components/screen-loader";
import { type ProjectScope, useProjectScope } from "../../queries/scopes";
import { navigateBack } from "../../services/navigate-back";
import { MatchSheet } from "./components/match-sheet";
import { useScannerController } from "./use-scanner-controller";

const TITLE = "Scan a label";

export function ScannerScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ScreenLoader title={TITLE} query={useProjectScope(projectId)}>
      {({ project }) => <Scanner project={project} />}
    </ScreenLoader>
  );
}

function Scanner({ project }: Pick<ProjectScope, "project">): ReactElement {
  const controller = useScannerController(project.id);
  const { result } = controller;
  return (
    <Screen title={TITLE} subtitle={project.name} onBack={navigateBack}>
      <View className="flex-1 gap-2 px-4 pb-safe-offset-4">
        {result?.matches.length === 0 && (
          <Notice
            tone="warning"
            message={`No sample on this device has the code ${result.barcode}. If another crew logged it, sync and scan again.`}
          />
        )}
        <BarcodeScanner onScan={controller.searchBarcode} isPaused={controller.isPaused} />
      </View>
      {result && result.matches.length > 1 && (
        <MatchSheet {...result} onSelect={controller.openMatch} onClose={controller.clearResult} />
      )}
    </Screen>
  );
}
