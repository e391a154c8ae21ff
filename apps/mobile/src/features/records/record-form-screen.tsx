import type { LogRecord } from "@rockhead/api-client";
import { toDepthValues } from "@rockhead/domain/records";
import type { StripLogTarget } from "@rockhead/domain/strip-log";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

import {
  openRecordForm,
  type RecordFormRequest,
} from "../../components/record-form/open-record-form";
import { RecordEditor } from "../../components/record-form/record-editor";
import { StripLog } from "../../components/strip-log/strip-log";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";
import { parsePrefill } from "./parse-prefill";
import { readActivityLog, toLogSource } from "./read-activity-log";

type RouteParameters = {
  locationId: string;
  tableKey: string;
  recordId?: string;
  prefill?: string;
};

/** Holds the record as it is typed, so that a keystroke renders the log and not the whole screen. */
type DraftStore = StoreApi<{ readonly draft?: LogRecord }>;

interface LogPaneProps {
  readonly request: RecordFormRequest;
  readonly draftStore: DraftStore;
}

/** The editor keeps its position in the tree at every width, so a rotation does not remount it. */
export function RecordFormScreen(): ReactElement {
  const { locationId, tableKey, recordId, prefill } = useLocalSearchParams<RouteParameters>();
  const request = { locationId, tableKey, recordId, prefill: parsePrefill(prefill) };
  const showsLog = usePaneCount() > 1;
  const [draftStore] = useState<DraftStore>(() => createStore(() => ({})));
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
  const { locationId } = request;
  const { depthUnit } = useSettings();
  const draft = useDeferredValue(useStore(draftStore).draft);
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
    <View className="flex-1 bg-card pt-safe-or-2 pb-safe pl-safe-or-2">
      {log && (
        <StripLog source={toLogSource(log, depthUnit)} draft={draft} onPressTarget={openTarget} />
      )}
    </View>
  );
}
