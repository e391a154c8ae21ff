import type { LogRecord } from "@rockhead/api-client";
import { toDepthValues } from "@rockhead/domain/records";
import type { StripLogTarget } from "@rockhead/domain/strip-log";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";
import { View } from "react-native";

import { parsePrefill } from "./parse-prefill";
import { type ActivityLog, readActivityLog, toLogSource } from "./read-activity-log";
import {
  openRecordForm,
  type RecordFormRequest,
} from "../../components/record-form/open-record-form";
import { RecordEditor } from "../../components/record-form/record-editor";
import { ScreenLoader } from "../../components/screen-loader";
import { StripLog } from "../../components/strip-log/strip-log";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";

type RouteParameters = {
  locationId: string;
  tableKey: string;
  recordId?: string;
  prefill?: string;
};

interface RequestProps {
  readonly request: RecordFormRequest;
}

export function RecordFormScreen(): ReactElement {
  const { locationId, tableKey, recordId, prefill } = useLocalSearchParams<RouteParameters>();
  const request = { locationId, tableKey, recordId, prefill: parsePrefill(prefill) };
  return usePaneCount() === 1 ? (
    <RecordEditor request={request} onClose={navigateBack} />
  ) : (
    <TabletScreen request={request} />
  );
}

function TabletScreen({ request }: RequestProps): ReactElement {
  const { locationId } = request;
  const query = useLocalQuery(["activityLog", locationId], (store) =>
    readActivityLog(store, locationId),
  );
  return (
    <ScreenLoader title="Location" query={query}>
      {(log) => (
        <Screen title={log.location.locId} subtitle={log.project.name} onBack={navigateBack}>
          <FormBesideLog request={request} log={log} />
        </Screen>
      )}
    </ScreenLoader>
  );
}

function FormBesideLog({
  request,
  log,
}: RequestProps & { readonly log: ActivityLog }): ReactElement {
  const { depthUnit } = useSettings();
  const [draft, setDraft] = useState<LogRecord>();
  const deferredDraft = useDeferredValue(draft);

  function openTarget({ recordId, tableKey, top, base }: StripLogTarget): void {
    if (recordId === request.recordId) return;
    const table = log.tables.find(({ key }) => key === tableKey);
    const subject = recordId
      ? { recordId }
      : { prefill: table && toDepthValues(table, { top, base }) };
    openRecordForm({ locationId: request.locationId, tableKey, ...subject });
  }

  return (
    <View className="flex-1 flex-row gap-4 px-4 pb-safe-offset-4">
      <View className="flex-1 overflow-hidden rounded-2xl bg-card">
        <StripLog
          source={toLogSource(log, depthUnit)}
          draft={deferredDraft}
          onPressTarget={openTarget}
        />
      </View>
      <View className="w-3/5 max-w-xl overflow-hidden rounded-2xl bg-card">
        <RecordEditor isInPane request={request} onClose={navigateBack} onDraftChange={setDraft} />
      </View>
    </View>
  );
}
