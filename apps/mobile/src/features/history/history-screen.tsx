import type { Conflict, RowType } from "@rockhead/api-client";
import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { useLocalSearchParams } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { ErrorNotice } from "../../components/error-notice";
import { QueryBoundary } from "../../components/query-boundary";
import { ScreenLoader } from "../../components/screen-loader";
import { getRowName } from "../../presentation/row-names";
import { readRowSubject, type RowSubject } from "../../queries/row-subject";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";
import { EntryCard } from "./components/entry-card";
import { useHistoryQuery } from "./use-history-query";

interface RowHistoryProps {
  readonly subject: RowSubject;
  readonly conflicts: readonly Conflict[];
}

export function HistoryScreen(): ReactElement {
  const { rowType, rowId } = useLocalSearchParams<{ rowType: RowType; rowId: string }>();
  const { depthUnit } = useSettings();
  const query = useLocalQuery(["historySubject", rowType, rowId], async (store) => {
    const subject = await readRowSubject(store, rowType, rowId);
    const conflicts = await store.conflicts.listRowConflicts(rowId);
    return subject && { subject, conflicts, isPending: await store.outbox.isRowPending(rowId) };
  });

  return (
    <ScreenLoader title="History" query={query}>
      {({ subject, conflicts, isPending }) => (
        <Screen title="History" subtitle={getRowName(subject, depthUnit)} onBack={navigateBack}>
          {isPending && (
            <View className="px-4 pb-2">
              <Notice
                icon={CloudUpload}
                message="Your latest changes are saved on this device. They appear here once they’re sent."
              />
            </View>
          )}
          <RowHistory subject={subject} conflicts={conflicts} />
        </Screen>
      )}
    </ScreenLoader>
  );
}

function RowHistory({ subject, conflicts }: RowHistoryProps): ReactElement {
  const query = useHistoryQuery(subject.row);
  const footer = (
    <View className="gap-2 pt-2">
      <ErrorNotice error={query.error} />
      <Button
        label="Show older changes"
        variant="outline"
        size="compact"
        isBusy={query.isFetching}
        onPress={() => void query.fetchNextPage()}
        className="self-center"
      />
    </View>
  );

  return (
    <QueryBoundary query={query}>
      {(entries) =>
        entries.length > 0 ? (
          <FlatList
            tabIndex={0}
            data={entries}
            keyExtractor={({ mutationId }) => mutationId}
            renderItem={({ item }) => (
              <EntryCard entry={item} subject={subject} conflicts={conflicts} />
            )}
            ListFooterComponent={query.hasNextPage ? footer : null}
            contentContainerClassName="gap-2 px-4 pb-safe-offset-6"
          />
        ) : (
          <EmptyState
            icon={History}
            title="No history yet"
            message="History starts when this first reaches the server."
          />
        )
      }
    </QueryBoundary>
  );
}
