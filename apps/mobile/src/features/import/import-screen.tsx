import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { Notice } from "@rockhead/ui/notice";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { useLocalSearchParams } from "expo-router";
import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactElement } from "react";

import { ScreenLoader } from "../../components/screen-loader";
import { TaskProgressRow } from "../../components/task-progress-row";
import { type ProjectScope, useProjectScope } from "../../queries/scopes";
import { navigateBack } from "../../services/navigate-back";
import { FormatGuide } from "./components/format-guide";
import { FormatReference } from "./components/format-reference";
import { PlanPreview } from "./components/plan-preview";
import { type ImportController, useImportController } from "./use-import-controller";

const TITLE = "Import";

export function ImportScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ScreenLoader title={TITLE} query={useProjectScope(projectId)}>
      {(scope) => <ImportView {...scope} />}
    </ScreenLoader>
  );
}

function ImportView({ project, pack }: ProjectScope): ReactElement {
  const controller = useImportController(project);
  const { request, plan, progress, failureMessage, isSaved, saveError } = controller;
  return (
    <Screen title={TITLE} subtitle={request?.file.name ?? project.name} onBack={navigateBack}>
      {/* The key returns to the top, where the result of a read or a save is shown. */}
      <ScrollBody key={[plan !== null, failureMessage, isSaved, saveError !== null].join()}>
        {failureMessage !== null && (
          <Notice tone="critical" message={`${failureMessage} Nothing was imported.`} />
        )}
        {plan && request && <PlanPreview plan={plan} request={request} controller={controller} />}
        {!plan && !progress && (
          <>
            <FormatGuide onPickFile={controller.pickFile} />
            <FormatReference pack={pack} />
          </>
        )}
      </ScrollBody>
      <ActionBar>
        <ImportActions {...controller} />
      </ActionBar>
    </Screen>
  );
}

function ImportActions({
  request,
  progress,
  plan,
  isSaving,
  isSaved,
  pickFile,
  savePlan,
}: ImportController): ReactElement {
  if (progress) return <TaskProgressRow label="Reading the file" {...progress} />;
  if (!plan) {
    const label = request ? "Choose another file" : "Choose a file";
    return <Button label={label} icon={FolderOpen} onPress={pickFile} className="flex-1" />;
  }
  return (
    <>
      <Button
        label="Another file"
        variant="soft"
        isDisabled={isSaving}
        onPress={pickFile}
        className="flex-1 px-2"
      />
      {isSaved || plan.changes.length === 0 ? (
        <Button label="Done" onPress={navigateBack} className="flex-1 px-2" />
      ) : (
        <Button
          label="Import"
          isBusy={isSaving}
          onPress={() => savePlan(plan)}
          className="flex-1 px-2"
        />
      )}
    </>
  );
}
