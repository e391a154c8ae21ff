import { formatCount } from "@rockhead/domain/numbers";
import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { TabStrip } from "@rockhead/ui/tab-strip";
import { useLocalSearchParams } from "expo-router";
import Truck from "lucide-react-native/icons/truck";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { QueryBoundary } from "../../components/query-boundary";
import { ScreenLoader } from "../../components/screen-loader";
import { type StoredDraft, useStoredDraft } from "../../queries/use-draft";
import { navigateBack } from "../../services/navigate-back";
import { ChosenSamples } from "./components/chosen-samples";
import { DraftNotices } from "./components/draft-notices";
import { HandoverForm } from "./components/handover-form";
import { SamplePicker } from "./components/sample-picker";
import { SampleScanner } from "./components/sample-scanner";
import { type DispatchDraft, getDraftKey } from "./dispatch-form";
import { type DispatchScope, useDispatchScope } from "./dispatch-scope";
import { useNewDispatchController } from "./use-new-dispatch-controller";

const TITLE = "New dispatch";

interface NewDispatchViewProps {
  readonly scope: DispatchScope;
  readonly storedDraft: StoredDraft<DispatchDraft> | null;
}

export function NewDispatchScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const draftQuery = useStoredDraft<DispatchDraft>(getDraftKey(projectId));
  return (
    <ScreenLoader title={TITLE} query={useDispatchScope(projectId)}>
      {(scope) => (
        <Screen isForm title={TITLE} subtitle={scope.project.name} onBack={navigateBack}>
          <QueryBoundary query={draftQuery}>
            {(storedDraft) => <NewDispatchView scope={scope} storedDraft={storedDraft} />}
          </QueryBoundary>
        </Screen>
      )}
    </ScreenLoader>
  );
}

/** The handover form is a tab on a phone, and a pane beside the other tabs on a tablet. */
function NewDispatchView({ scope, storedDraft }: NewDispatchViewProps): ReactElement {
  const controller = useNewDispatchController(scope.project.id, storedDraft);
  const { sampleCount } = controller;
  const hasFormPane = usePaneCount() > 1;
  const [requestedTabKey, setRequestedTabKey] = useState("pick");
  const tabKey = hasFormPane && requestedTabKey === "form" ? "chosen" : requestedTabKey;
  const isFormVisible = hasFormPane || tabKey === "form";
  const tabs = [
    { key: "pick", label: "Pick" },
    { key: "scan", label: "Scan" },
    { key: "chosen", label: "Chosen", count: sampleCount },
    ...(hasFormPane ? [] : [{ key: "form", label: "Sign" }]),
  ];
  const countText = formatCount(sampleCount, "sample");
  const actionLabel = isFormVisible ? `Dispatch ${countText}` : `Continue with ${countText}`;

  return (
    <>
      <DraftNotices controller={controller} />
      <View className="flex-1 md:flex-row">
        <View className={`gap-2 ${tabKey === "form" ? "pb-3" : "flex-1"}`}>
          <View>
            <TabStrip
              tabs={tabs}
              selectedKey={tabKey}
              onSelect={setRequestedTabKey}
              contentClassName="px-4"
            />
          </View>
          {tabKey === "pick" && <SamplePicker controller={controller} />}
          {tabKey === "scan" && <SampleScanner controller={controller} />}
          {tabKey === "chosen" && (
            <ChosenSamples controller={controller} onPick={() => setRequestedTabKey("pick")} />
          )}
        </View>
        {isFormVisible && (
          <View className="flex-1">
            <HandoverForm controller={controller} dispatches={scope.dispatches} />
          </View>
        )}
      </View>
      <ActionBar>
        <Button
          label={sampleCount > 0 ? actionLabel : "No samples chosen"}
          icon={isFormVisible ? Truck : undefined}
          isDisabled={sampleCount === 0}
          isBusy={controller.isSaving}
          onPress={isFormVisible ? controller.submitDispatch : () => setRequestedTabKey("form")}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
