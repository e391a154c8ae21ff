import { toDepthValues } from "@rockhead/domain/records";
import type { StripLogTarget } from "@rockhead/domain/strip-log";
import { EmptyState } from "@rockhead/ui/empty-state";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { useLocalSearchParams } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { View } from "react-native";

import {
  openRecordForm,
  type RecordFormRequest,
} from "../../components/record-form/open-record-form";
import { RecordEditor } from "../../components/record-form/record-editor";
import { StripLog } from "../../components/strip-log/strip-log";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";
import { type DraftStore, useDeferredDraft, useDraftStore } from "./draft-store";
import { parsePrefill } from "./parse-prefill";
import { readActivityLog, toLogSource } from "./read-activity-log";

type RouteParameters = {
  locationId: string;
  tableKey: string;
  recordId?: string;
  prefill?: string;
};

interface LogPaneProps {
  readonly request: RecordFormRequest;
  readonly draftStore: DraftStore;
}

/** The editor keeps its position in the tree at every width, so a rotation does not remount it. */
export function RecordFormScreen(): ReactElement {
  const { locationId, tableKey, recordId, prefill } = useLocalSearchParams<RouteParameters>();
  const request = { locationId, tableKey, recordId, prefill: parsePrefill(prefill) };
  const showsLog = usePaneCount() > 1;
  const draftStore = useDraftStore();
  return (
    <View className="flex-1 flex-row bg-background">
      {showsLog && <LogPane request={request} draftStore={draftStore} />}
      <View className={showsLog ? "w-3/5 max-w-136 border-l border-border" : "flex-1"}>
        <RecordEditor
          request={request}
          onClose={navigateBack}
          onDraftChange={(draft) => draftStore.setState({ draft })}
        />
      </View>
    </View>
  );
}

function LogPane({ request, draftStore }: LogPaneProps): ReactElement {
  const { depthUnit } = useSettings();
  const draft = useDeferredDraft(draftStore);
  // The draft of a merged location opens in the location that remains.
  const locationId = draft?.locationId ?? request.locationId;
  const { data: log } = useLocalQuery(["activityLog", locationId], (store) =>
    readActivityLog(store, locationId),
  );

  function openTarget({ recordId, tableKey, top, base }: StripLogTarget): void {
    if (recordId === draft?.id) return;
    const table = log?.tables.find(({ key }) => key === tableKey);
    const subject = recordId
      ? { recordId }
      : { prefill: table && toDepthValues(table, { top, base }) };
    openRecordForm({ locationId, tableKey, ...subject });
  }

  return (
    <View className="flex-1 bg-card pt-safe-or-2 pr-3 pb-safe pl-safe-or-2">
      {log === null && (
        <EmptyState
          icon={Layers}
          title="No log to draw"
          message="The location has been deleted or isn’t on this device."
        />
      )}
      {log && (
        <StripLog source={toLogSource(log, depthUnit)} draft={draft} onPressTarget={openTarget} />
      )}
    </View>
  );
}
