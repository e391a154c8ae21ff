import { formatCount } from "@rockhead/domain/numbers";
import { Notice } from "@rockhead/ui/notice";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ErrorNotice } from "../../../components/error-notice";
import { RestoredDraftNotice } from "../../../components/forms/restored-draft-notice";
import { EMPTY_DRAFT } from "../dispatch-form";
import type { ControllerProps } from "../use-new-dispatch-controller";

export function DraftNotices({ controller }: ControllerProps): ReactElement | null {
  const { restoredAt, unavailableIds, saveError } = controller;
  const hasUnavailableSamples = unavailableIds.length > 0;
  if (restoredAt === null && !hasUnavailableSamples && !saveError) return null;
  return (
    <View className="gap-2 px-4 pb-2">
      {restoredAt !== null && (
        <RestoredDraftNotice
          savedAt={restoredAt}
          onDiscard={() => controller.updateDraft(EMPTY_DRAFT)}
        />
      )}
      {hasUnavailableSamples && (
        <Notice
          tone="warning"
          message={`${formatCount(unavailableIds.length, "sample")} that you chose will be left out: deleted, or sent from another device.`}
          actions={[
            { label: "Dismiss", onPress: () => controller.setSamplesChosen(unavailableIds, false) },
          ]}
        />
      )}
      <ErrorNotice error={saveError} />
    </View>
  );
}
