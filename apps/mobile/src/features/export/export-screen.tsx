import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { router, useLocalSearchParams } from "expo-router";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ScreenLoader } from "../../components/screen-loader";
import { TaskProgressRow } from "../../components/task-progress-row";
import { useLocalQuery } from "../../queries/use-local-query";
import { navigateBack } from "../../services/navigate-back";
import { ExportForm } from "./components/export-form";
import { ExportReport } from "./components/export-report";
import { EXPORT_LABELS } from "./export-presentation";
import { type ExportScope, readExportScope } from "./export-scope";
import { type ExportController, useExportController } from "./use-export-controller";

const TITLE = "Export";

interface ExportViewProps {
  readonly scope: ExportScope;
  readonly initialLocationId: string | undefined;
}

export function ExportScreen(): ReactElement {
  const { projectId, locationId } = useLocalSearchParams<{
    projectId: string;
    locationId?: string;
  }>();
  const query = useLocalQuery(["exportScope", projectId], (store) =>
    readExportScope(store, projectId),
  );
  return (
    <ScreenLoader title={TITLE} query={query}>
      {(scope) => (
        <Screen title={TITLE} subtitle={scope.project.name} onBack={navigateBack}>
          {scope.locations.length > 0 ? (
            <ExportView
              scope={scope}
              initialLocationId={scope.locations.find(({ id }) => id === locationId)?.id}
            />
          ) : (
            <EmptyState
              icon={Share}
              title="Nothing to export yet"
              message="Once this project has a location, you can send its logs from here."
              action={{
                label: "Add location",
                onPress: () => router.replace(`/projects/${projectId}/new-location`),
              }}
            />
          )}
        </Screen>
      )}
    </ScreenLoader>
  );
}

function ExportView({ scope, initialLocationId }: ExportViewProps): ReactElement {
  const controller = useExportController(scope.project, initialLocationId);
  const { report, errorMessage } = controller;
  return (
    <>
      {report ? (
        <ExportReport report={report} controller={controller} />
      ) : (
        <ExportForm scope={scope} controller={controller} />
      )}
      {errorMessage !== null && (
        <View className="px-4 py-2">
          <Notice tone="critical" message={errorMessage} />
        </View>
      )}
      <ActionBar>
        <ExportActions {...controller} />
      </ActionBar>
    </>
  );
}

function ExportActions({
  choice,
  progress,
  report,
  startExport,
  closeReport,
}: ExportController): ReactElement {
  if (progress) return <TaskProgressRow label="Making the file" {...progress} />;
  if (!report) {
    return (
      <Button
        label={EXPORT_LABELS[choice.extension]}
        icon={Share}
        isDisabled={!choice.isWholeProject && choice.locationIds.length === 0}
        onPress={() => startExport("ifUnflagged")}
        className="flex-1"
      />
    );
  }
  if (report.isShared) return <Button label="Done" onPress={closeReport} className="flex-1" />;
  const hasFlags = report.flags.length > 0;
  return (
    <>
      <Button label="Not now" variant="soft" onPress={closeReport} />
      <Button
        label={hasFlags ? "Export anyway" : EXPORT_LABELS.ags}
        onPress={() => startExport(hasFlags ? "always" : "ifUnflagged")}
        className="flex-1 px-2"
      />
    </>
  );
}
