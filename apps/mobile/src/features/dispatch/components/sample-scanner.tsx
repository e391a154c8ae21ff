import { Notice } from "@rockhead/ui/notice";
import type { ReactElement } from "react";
import { View } from "react-native";

import { BarcodeScanner } from "../../../components/barcode-scanner";
import { useCommand } from "../../../queries/use-command";
import { useServices } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import { resolveScan } from "../resolve-scan";
import type { ControllerProps } from "../use-new-dispatch-controller";

export function SampleScanner({ controller }: ControllerProps): ReactElement {
  const { store } = useSession();
  const { haptics } = useServices();
  const scan = useCommand(async (barcode: string) => {
    const matches = await store.records.listRecordsByBarcode(controller.projectId, barcode);
    const result = resolveScan(barcode, matches, controller.draft.sampleIds);
    if (result.sampleId !== undefined) controller.setSamplesChosen([result.sampleId], true);
    if (result.tone === "warning") haptics.signalFailure();
    else haptics.signalSuccess();
    return result;
  });
  return (
    <View className="flex-1 gap-2 px-4 pb-3">
      <Notice
        tone={scan.data?.tone ?? "neutral"}
        message={scan.data?.message ?? "Scan each label as you pack it."}
      />
      <BarcodeScanner onScan={scan.mutate} />
    </View>
  );
}
