import { getRequestedTests, type LocatedSample } from "@rockhead/domain/dispatch";
import { EmptyState } from "@rockhead/ui/empty-state";
import { IconButton } from "@rockhead/ui/icon-button";
import { ListRow } from "@rockhead/ui/list-row";
import { Text } from "@rockhead/ui/text";
import PackageOpen from "lucide-react-native/icons/package-open";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useSettings } from "../../../services/app-context";
import { describeSample, getSampleTitle } from "../dispatch-presentation";
import type { ControllerProps } from "../use-new-dispatch-controller";
import { SampleList } from "./sample-list";
import { TestsSheet } from "./tests-sheet";

interface ChosenSamplesProps extends ControllerProps {
  readonly onPick: () => void;
}

export function ChosenSamples({ controller, onPick }: ChosenSamplesProps): ReactElement {
  const { projectId, draft, updateDraft, setSamplesChosen } = controller;
  const { depthUnit } = useSettings();
  const [openSample, setOpenSample] = useState<LocatedSample | null>(null);

  function renderSample(sample: LocatedSample): ReactElement {
    const title = getSampleTitle(sample);
    return (
      <View className="flex-row items-center pr-1">
        <View className="flex-1">
          <ListRow
            title={title}
            subtitle={describeSample(sample, depthUnit, getRequestedTests(draft, sample.record.id))}
            hasChevron={false}
            onPress={() => setOpenSample(sample)}
          />
        </View>
        <IconButton
          label={`Remove ${title}`}
          icon={X}
          onPress={() => setSamplesChosen([sample.record.id], false)}
        />
      </View>
    );
  }

  return (
    <>
      <SampleList
        filter={{ projectId, sampleIds: draft.sampleIds }}
        header={
          <Text variant="secondary" className="px-1 pb-2">
            Tap a sample to give it its own tests.
          </Text>
        }
        emptyState={
          <EmptyState
            icon={PackageOpen}
            title="Nothing chosen yet"
            message="Scan the labels, or pick the samples from the list."
            action={{ label: "Pick samples", onPress: onPick }}
          />
        }
        renderRow={renderSample}
      />
      {openSample && (
        <TestsSheet
          title={getSampleTitle(openSample)}
          initialTests={getRequestedTests(draft, openSample.record.id)}
          onChange={(tests) =>
            updateDraft({
              testsBySampleId: { ...draft.testsBySampleId, [openSample.record.id]: tests },
            })
          }
          onClose={() => setOpenSample(null)}
        />
      )}
    </>
  );
}
