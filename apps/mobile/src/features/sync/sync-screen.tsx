import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Screen } from "@rockhead/ui/screen";
import History from "lucide-react-native/icons/history";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { ListDetailLayout } from "../../components/list-detail";
import { QueryBoundary } from "../../components/query-boundary";
import { EntryGroup } from "./components/entry-group";
import { StatusCard } from "./components/status-card";
import { PackUpdateDetail } from "./pack-update-screen";
import { PositionConflictDetail } from "./position-conflict-screen";
import { RejectionDetail } from "./rejection-screen";
import type { SyncEntry } from "./sync-entries";
import { SyncLogDetail } from "./sync-log-screen";
import { useSyncController } from "./use-sync-controller";

export function SyncScreen(): ReactElement {
  const controller = useSyncController();
  const { entries, selectedEntry } = controller;

  return (
    <Screen
      title="Sync"
      headerActions={
        <Button
          label="Sync now"
          icon={RefreshCw}
          size="compact"
          isBusy={controller.isSyncing}
          onPress={controller.startSync}
        />
      }
    >
      <ListDetailLayout
        detail={
          controller.overviewQuery.isSuccess && (
            <EntryDetail key={selectedEntry?.id} entry={selectedEntry} />
          )
        }
      >
        <QueryBoundary query={controller.overviewQuery}>
          {(overview) => (
            <ScrollView contentContainerClassName="gap-4 px-4 pb-6">
              <StatusCard overview={overview} />
              <EntryGroup
                title="Needs your attention"
                entries={entries.attention}
                controller={controller}
              />
              <EntryGroup title="Pending" entries={entries.pending} controller={controller} />
              <EntryGroup title="Packs in use" entries={entries.packs} controller={controller} />
              <EntryGroup title="History" entries={entries.history} controller={controller} />
              {overview.hasOlderSyncLogs && (
                <Button
                  label="Show more"
                  variant="outline"
                  size="compact"
                  onPress={controller.showOlderSyncLogs}
                />
              )}
            </ScrollView>
          )}
        </QueryBoundary>
      </ListDetailLayout>
    </Screen>
  );
}

function EntryDetail({ entry }: { readonly entry: SyncEntry | undefined }): ReactElement {
  switch (entry?.detailKind) {
    case "conflicts":
      return <PositionConflictDetail conflictId={entry.id} />;
    case "rejections":
      return <RejectionDetail rowId={entry.id} />;
    case "pack-updates":
      return <PackUpdateDetail projectId={entry.id} />;
    case "sync-logs":
      return <SyncLogDetail syncLogId={entry.id} />;
    case undefined:
      return (
        <EmptyState
          icon={History}
          title="No history yet"
          message="What each sync sends and receives appears here."
        />
      );
  }
}
