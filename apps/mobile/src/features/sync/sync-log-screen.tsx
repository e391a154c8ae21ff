import type { SyncLog } from "@rockhead/client-core/storage";
import { formatInteger } from "@rockhead/domain/numbers";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListTitle } from "@rockhead/ui/list-group";
import { Notice } from "@rockhead/ui/notice";
import { useLocalSearchParams } from "expo-router";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { DetailFrame, DetailLoader } from "../../components/list-detail";
import { StatGrid } from "../../components/stat-grid";
import { formatDayAndTime } from "../../presentation/dates";
import { useLocalQuery } from "../../queries/use-local-query";
import { useToday } from "../../services/use-today";
import { ConflictCard } from "./components/conflict-card";
import { SyncErrorNotice } from "./components/sync-error-notice";

const TITLE = "Sync log";

export function SyncLogScreen(): ReactElement {
  const { syncLogId } = useLocalSearchParams<{ syncLogId: string }>();
  return <SyncLogDetail syncLogId={syncLogId} />;
}

export function SyncLogDetail({ syncLogId }: { readonly syncLogId: string }): ReactElement {
  const today = useToday();
  const query = useLocalQuery(["syncLog", syncLogId], (store) =>
    store.syncLogs.findSyncLog(syncLogId),
  );
  return (
    <DetailLoader
      title={TITLE}
      query={query}
      emptyState={
        <EmptyState
          icon={History}
          title="Tried again since"
          message="A newer attempt has taken this one’s place on Sync."
        />
      }
    >
      {(log) => (
        <DetailFrame title={TITLE} subtitle={formatDayAndTime(log.startedAt, today)}>
          <FlatList
            data={log.conflicts}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ConflictCard conflict={item} />}
            ListHeaderComponent={<SyncLogSummary log={log} />}
            contentContainerClassName="gap-2 px-4 pb-safe-offset-6"
          />
        </DetailFrame>
      )}
    </DetailLoader>
  );
}

function SyncLogSummary({
  log: { pushed, pulled, errors, conflicts },
}: {
  readonly log: SyncLog;
}): ReactElement {
  return (
    <View className="gap-4">
      <StatGrid
        stats={[
          { label: "Sent", text: formatInteger(pushed) },
          { label: "Received", text: formatInteger(pulled) },
        ]}
      />
      {errors.map((code) => (
        <SyncErrorNotice key={code} code={code} />
      ))}
      {conflicts.length > 0 && <ListTitle title="Changed on two devices" />}
      {conflicts.length + errors.length === 0 && (
        <Notice tone="success" message="No values were replaced." />
      )}
    </View>
  );
}
