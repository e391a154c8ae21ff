import type { Project } from "@rockhead/api-client";
import { findDispatch, type StoredDispatch } from "@rockhead/client-core/dispatch";
import { FIELD_KEYS, getTextValue } from "@rockhead/domain/tables";
import { writeChainOfCustodyPdf } from "@rockhead/formats/pdf";
import { Badge } from "@rockhead/ui/badge";
import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListCell } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { router, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { ErrorNotice } from "../../components/error-notice";
import { DetailFrame, DetailLoader } from "../../components/list-detail";
import { TaskProgressRow } from "../../components/task-progress-row";
import { readProjectScope } from "../../queries/scopes";
import { useLocalQuery } from "../../queries/use-local-query";
import { useProgressTask } from "../../queries/use-progress-task";
import { useServices, useSettings } from "../../services/app-context";
import { navigateBack } from "../../services/navigate-back";
import { useSession } from "../../services/session-context";
import { sharePdf } from "../../services/share-file";
import { DispatchSummaryCard } from "./components/dispatch-summary-card";
import { describeSample, getSampleTitle } from "./dispatch-presentation";

const TITLE = "Chain of custody";

interface DispatchDetailProps {
  readonly projectId: string;
  readonly dispatchRef: string;
}

interface DispatchViewProps {
  readonly project: Project;
  readonly dispatch: StoredDispatch;
}

export function DispatchDetailScreen(): ReactElement {
  const { projectId, dispatchRef = "" } = useLocalSearchParams<{
    projectId: string;
    dispatchRef?: string;
  }>();
  return <DispatchDetail projectId={projectId} dispatchRef={dispatchRef} />;
}

export function DispatchDetail({ projectId, dispatchRef }: DispatchDetailProps): ReactElement {
  const query = useLocalQuery(["dispatch", projectId, dispatchRef], async (store) => {
    const scope = await readProjectScope(store, projectId);
    const dispatch = await findDispatch(store, projectId, dispatchRef);
    return scope && dispatch && { project: scope.project, dispatch };
  });
  return (
    <DetailLoader
      title={TITLE}
      query={query}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="Not on this device"
          message="No sample here is on this form. If another crew made it, sync and look again."
          action={{ label: "Go back", onPress: navigateBack }}
        />
      }
    >
      {(props) => <DispatchView {...props} />}
    </DetailLoader>
  );
}

function DispatchView({ project, dispatch }: DispatchViewProps): ReactElement {
  const services = useServices();
  const { user } = useSession();
  const { depthUnit } = useSettings();
  const { dispatchRef, samples } = dispatch;
  const sharing = useProgressTask((input: StoredDispatch, onProgress) =>
    sharePdf(services, `${project.code} chain of custody ${input.dispatchRef}`, (fonts) =>
      writeChainOfCustodyPdf(
        { ...input, project: { ...project, contractorName: user.orgName }, depthUnit },
        { fonts, onProgress },
      ),
    ),
  );
  return (
    <DetailFrame
      title={TITLE}
      subtitle={`Form ${dispatchRef}`}
      actions={
        sharing.progress ? (
          <TaskProgressRow label="Making the PDF" {...sharing.progress} />
        ) : (
          <Button
            label="Share PDF"
            icon={Share}
            onPress={() => sharing.startTask(dispatch)}
            className="flex-1"
          />
        )
      }
    >
      <FlatList
        data={samples}
        keyExtractor={({ record }) => record.id}
        contentContainerClassName="px-4 pb-4"
        ListHeaderComponent={<DispatchSummaryCard dispatch={dispatch} />}
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={samples.length}>
            <ListRow
              title={getSampleTitle(item)}
              subtitle={describeSample(
                item,
                depthUnit,
                getTextValue(item.record.values, FIELD_KEYS.samples.requestedTests),
              )}
              trailing={item.record.deleted && <Badge label="Deleted" />}
              onPress={
                item.record.deleted ? undefined : () => router.push(`/samples/${item.record.id}`)
              }
            />
          </ListCell>
        )}
      />
      {sharing.error && (
        <View className="px-4 py-2">
          <ErrorNotice error={sharing.error} />
        </View>
      )}
    </DetailFrame>
  );
}
