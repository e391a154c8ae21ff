import { formatCount } from "@rockhead/domain/numbers";
import { formatDateValue } from "@rockhead/domain/records";
import { ActionBar } from "@rockhead/ui/action-bar";
import { type Action, Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListCell } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Screen } from "@rockhead/ui/screen";
import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import History from "lucide-react-native/icons/history";
import Plus from "lucide-react-native/icons/plus";
import Truck from "lucide-react-native/icons/truck";
import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";

import { ListDetailLayout, useHasDetailPane } from "../../components/list-detail";
import { ScreenLoader } from "../../components/screen-loader";
import { joinDetails } from "../../presentation/details";
import { readDraft } from "../../queries/use-draft";
import { navigateBack } from "../../services/navigate-back";
import { useSession } from "../../services/session-context";
import { DispatchDetail } from "./dispatch-detail-screen";
import { getDraftKey } from "./dispatch-form";
import { DISPATCH_PAGE_SIZE, type DispatchScope, useDispatchScope } from "./dispatch-scope";

const TITLE = "Dispatch samples";

interface DispatchListProps {
  readonly scope: DispatchScope;
  readonly action: Action;
  readonly onEndReached: () => void;
}

export function DispatchListScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const action = useNewDispatchAction(projectId);
  const hasDetailPane = useHasDetailPane();
  const [limit, setLimit] = useState(DISPATCH_PAGE_SIZE);
  const query = useDispatchScope(projectId, limit);

  function loadNextPage(): void {
    if (query.data?.dispatches.length === limit) setLimit(limit + DISPATCH_PAGE_SIZE);
  }

  return (
    <ScreenLoader title={TITLE} query={query}>
      {(scope) => (
        <Screen
          title={TITLE}
          subtitle={scope.project.name}
          onBack={navigateBack}
          headerActions={
            hasDetailPane &&
            scope.dispatches.length > 0 && (
              <Button {...action} variant="outline" size="compact" className="mr-2" />
            )
          }
        >
          <DispatchList scope={scope} action={action} onEndReached={loadNextPage} />
        </Screen>
      )}
    </ScreenLoader>
  );
}

function DispatchList({
  scope: { project, dispatches },
  action,
  onEndReached,
}: DispatchListProps): ReactElement {
  const hasDetailPane = useHasDetailPane();
  const [requestedRef, setRequestedRef] = useState<string | null>(null);
  // Until the user selects one, the pane follows the newest, which is the one that was just made.
  const selectedRef = (
    dispatches.find(({ dispatchRef }) => dispatchRef === requestedRef) ?? dispatches[0]
  )?.dispatchRef;

  function openDispatch(dispatchRef: string): void {
    if (hasDetailPane) return setRequestedRef(dispatchRef);
    router.push({
      pathname: "/projects/[projectId]/dispatch/detail",
      params: { projectId: project.id, dispatchRef },
    });
  }

  if (selectedRef === undefined) {
    return (
      <EmptyState
        icon={Truck}
        title="Nothing sent yet"
        message="Scan or pick the samples for a laboratory, sign, and get the chain of custody."
        action={action}
      />
    );
  }
  return (
    <View className="flex-1 md:pb-safe">
      <ListDetailLayout
        detail={
          <DispatchDetail key={selectedRef} projectId={project.id} dispatchRef={selectedRef} />
        }
      >
        <FlatList
          data={dispatches}
          keyExtractor={({ dispatchRef }) => dispatchRef}
          contentContainerClassName="px-4 pb-4"
          onEndReached={onEndReached}
          renderItem={({ item, index }) => (
            <ListCell index={index} rowCount={dispatches.length}>
              <ListRow
                title={item.laboratory || item.dispatchRef}
                subtitle={`${joinDetails(formatDateValue("date", item.dispatchedAt), formatCount(item.sampleCount, "sample"))}\n${item.dispatchRef}`}
                icon={Truck}
                isSelected={hasDetailPane && item.dispatchRef === selectedRef}
                onPress={() => openDispatch(item.dispatchRef)}
              />
            </ListCell>
          )}
        />
        {!hasDetailPane && (
          <ActionBar>
            <Button {...action} className="flex-1" />
          </ActionBar>
        )}
      </ListDetailLayout>
    </View>
  );
}

function useNewDispatchAction(projectId: string): Action {
  const { store } = useSession();
  // Saving a draft notifies no listener, so this reads it each time that the screen gains focus.
  const { data: storedDraft } = useQuery({
    queryKey: ["dispatchDraft", projectId],
    queryFn: () => readDraft(store, getDraftKey(projectId)),
    enabled: useIsFocused(),
  });
  return {
    label: storedDraft ? "Continue dispatch" : "New dispatch",
    icon: storedDraft ? History : Plus,
    onPress: () => router.push(`/projects/${projectId}/dispatch/new`),
  };
}
