import { findTimedReadingsTable } from "@rockhead/domain/water";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RecordEditor } from "../../../components/record-form/record-editor";
import { type DraftStore, useDeferredDraft, useDraftStore } from "../draft-store";
import type { ControllerProps } from "../use-activity-log-controller";
import { WaterTimer } from "../water-timer/water-timer";
import { OverviewPane } from "./overview-pane";
import { RecordsPane } from "./records-pane";
import { StripLogCard } from "./strip-log-card";

/** The strip log, the records and the form. Where only two fit, an open form replaces the records. */
export function LogPanes({ controller }: ControllerProps): ReactElement {
  const { paneCount, editorRequest, editorKey, closeEditor } = controller;
  const draftStore = useDraftStore();
  const readingsTable = findTimedReadingsTable(controller.log.tables);

  return (
    <View className="flex-1 flex-row gap-4 md:px-4 md:pb-safe-offset-4">
      {paneCount > 1 && (
        <View className={paneCount === 2 ? "w-2/5" : "w-1/4 min-w-76"}>
          <DraftStripLog controller={controller} draftStore={draftStore} />
        </View>
      )}
      <View className="flex-1">
        {readingsTable && <WaterTimer controller={controller} readingsTable={readingsTable} />}
        <View className="flex-1 flex-row gap-4">
          {(paneCount === 3 || !editorRequest) && <RecordsPane controller={controller} />}
          {paneCount === 3 && !editorRequest && <OverviewPane controller={controller} />}
          {editorRequest && (
            <View className="flex-6 overflow-hidden rounded-t-2xl bg-card pb-safe md:rounded-2xl md:pb-0">
              <RecordEditor
                key={editorKey}
                request={editorRequest}
                isInPane
                onClose={closeEditor}
                onDraftChange={(draft) => draftStore.setState({ draft })}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

function DraftStripLog({
  controller,
  draftStore,
}: ControllerProps & { readonly draftStore: DraftStore }): ReactElement {
  return <StripLogCard controller={controller} draft={useDeferredDraft(draftStore)} />;
}
