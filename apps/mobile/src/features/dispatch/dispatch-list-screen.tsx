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
import { FlatList } from "react-native";

import { ListDetailLayout, useHasDetailPane } from "../../components/list-detail";
import { ScreenLoader } from "../../components/screen-loader";
import { joinDetails } from "../../presentation/details";
import { readDraft } from "../../queries/use-draft";
import { navigateBack } from "../../services/navigate-back";
import { useSession } from "../../services/session-context";
import { DispatchDetail } from "./dispatch-detail-screen";
import { getDraftKey } from "./dispatch-form";
import { type DispatchScope, useDispatchScope } from "./dispatch-scope";

const TITLE = "Sample dispatch";

interface DispatchListProps {
  readonly scope: DispatchScope;
  readonly action: Action;
}

export function DispatchListScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const action = useNewDispatchAction(projectId);
  const hasDetailPane = useHasDetailPane();
  return (
    <ScreenLoader title={TITLE} query={useDispatchScope(projectId)}>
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
          <DispatchList scope={scope} action={action} />
        </Screen>
      )}
    </ScreenLoader>
  );
}

function DispatchList({ scope: { project, dispatches }, action }: DispatchListProps): ReactElement {
  const hasDetailPane = useHasDetailPane();
  const [requestedRef, setRequestedRef] = useState<string | null>(null);
  const selectedDispatch =
    dispatches.find(({ dispatchRef }) => dispatchRef === requestedRef) ?? dispatches[0];

  function openDispatch(dispatchRef: string): void {
    if (hasDetailPane) return setRequestedRef(dispatchRef);
    router.push({
      pathname: "/projects/[projectId]/dispatch/detail",
      params: { projectId: project.id, dispatchRef },
    });
  }

  if (!selectedDispatch) {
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
    <ListDetailLayout
      detail={
        <DispatchDetail
          key={selectedDispatch.dispatchRef}
          projectId={project.id}
          dispatchRef={selectedDispatch.dispatchRef}
        />
      }
    >
      <FlatList
        data={dispatches}
        keyExtractor={({ dispatchRef }) => dispatchRef}
        contentContainerClassName="px-4 pb-4"
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={dispatches.length}>
            <ListRow
              title={item.laboratory || item.dispatchRef}
              subtitle={`${joinDetails(formatDateValue("date", item.dispatchedAt), formatCount(item.sampleCount, "sample"))}\n${item.dispatchRef}`}
              icon={Truck}
              isSelected={hasDetailPane && item === selectedDispatch}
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
