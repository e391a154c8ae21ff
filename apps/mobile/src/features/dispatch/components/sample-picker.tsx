import { listUndispatchedSampleIds } from "@rockhead/client-core/dispatch";
import { formatCount } from "@rockhead/domain/numbers";
import { Button } from "@rockhead/ui/button";
import { CheckableRow } from "@rockhead/ui/checkable-row";
import { EmptyState } from "@rockhead/ui/empty-state";
import { SearchField } from "@rockhead/ui/search-field";
import { useToast } from "@rockhead/ui/toast";
import SearchX from "lucide-react-native/icons/search-x";
import Truck from "lucide-react-native/icons/truck";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useCommand } from "../../../queries/use-command";
import { useSettings } from "../../../services/app-context";
import { navigateBack } from "../../../services/navigate-back";
import { useSession } from "../../../services/session-context";
import { describeSample, getSampleTitle } from "../dispatch-presentation";
import type { ControllerProps } from "../use-new-dispatch-controller";
import { SampleList } from "./sample-list";

export function SamplePicker({ controller }: ControllerProps): ReactElement {
  const { store } = useSession();
  const { depthUnit } = useSettings();
  const showToast = useToast();
  const [searchText, setSearchText] = useState("");
  const filter = { projectId: controller.projectId, searchText };
  const { sampleIds } = controller.draft;
  const chosenIds = new Set(sampleIds);
  const chooseMatches = useCommand(async () => {
    const matchingIds = await listUndispatchedSampleIds(store, filter);
    controller.setSamplesChosen(matchingIds, true);
    showToast({
      message: `${formatCount(matchingIds.length, "sample")} chosen`,
      action: { label: "Undo", onPress: () => controller.updateDraft({ sampleIds }) },
    });
  });

  return (
    <>
      <View className="flex-row gap-2 px-4">
        <View className="flex-1">
          <SearchField label="Hole, ref or type" value={searchText} onChangeText={setSearchText} />
        </View>
        <Button label="Pick all" variant="soft" onPress={() => chooseMatches.mutate()} />
      </View>
      <SampleList
        filter={filter}
        emptyState={
          searchText.trim() === "" ? (
            <EmptyState
              icon={Truck}
              title="No samples waiting"
              message="Samples are listed here from when they’re logged until they’re sent."
              action={{ label: "Go back", onPress: navigateBack }}
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title="Nothing matches"
              message="Samples that have already been sent aren’t listed."
              action={{ label: "Show all", onPress: () => setSearchText("") }}
            />
          )
        }
        renderRow={(sample) => (
          <CheckableRow
            role="checkbox"
            title={getSampleTitle(sample)}
            subtitle={describeSample(sample, depthUnit)}
            isChecked={chosenIds.has(sample.record.id)}
            onChange={(isChosen) => controller.setSamplesChosen([sample.record.id], isChosen)}
          />
        )}
      />
    </>
  );
}
