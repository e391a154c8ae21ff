import type { ConflictSideName } from "@rockhead/client-core/storage";
import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListGroup } from "@rockhead/ui/list-group";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { useToast } from "@rockhead/ui/toast";
import { useLocalSearchParams } from "expo-router";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { DetailFrame, DetailLoader, useCloseDetail } from "../../components/list-detail";
import { joinDetails } from "../../presentation/details";
import { useCommand } from "../../queries/use-command";
import { useLocalQuery } from "../../queries/use-local-query";
import { useServices } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import { PositionOption } from "./components/position-option";
import { PositionPlan } from "./components/position-plan";
import { SIDE_LETTERS, SIDE_NAMES } from "./position-presentation";
import { type PositionConflict, readPositionConflict } from "./read-sync-overview";

export function PositionConflictScreen(): ReactElement {
  const { conflictId } = useLocalSearchParams<{ conflictId: string }>();
  return <PositionConflictDetail conflictId={conflictId} />;
}

export function PositionConflictDetail({
  conflictId,
}: {
  readonly conflictId: string;
}): ReactElement {
  const query = useLocalQuery(["positionConflict", conflictId], (store) =>
    readPositionConflict(store, conflictId),
  );
  return (
    <DetailLoader
      title="Position"
      query={query}
      emptyState={
        <EmptyState
          icon={MapPinCheck}
          title="Nothing to choose"
          message="A position has been chosen. Both are in the location’s History."
        />
      }
    >
      {(positionConflict) => <PositionChooser {...positionConflict} />}
    </DetailLoader>
  );
}

function PositionChooser({ conflict, project, location }: PositionConflict): ReactElement {
  const { store } = useSession();
  const { haptics } = useServices();
  const showToast = useToast();
  const closeDetail = useCloseDetail();
  const [selectedSide, setSelectedSide] = useState<ConflictSideName | null>(null);
  const choice = useCommand(async (sideName: ConflictSideName) => {
    await store.conflicts.choosePosition(conflict.id, sideName);
    haptics.signalSuccess();
    showToast({ message: `Position of ${location.locId} saved` });
    closeDetail();
  });

  return (
    <DetailFrame
      title={`Where is ${location.locId}?`}
      subtitle={joinDetails(project.code, "Two positions were saved")}
      actions={
        <Button
          label={selectedSide ? `Use position ${SIDE_LETTERS[selectedSide]}` : "Choose A or B"}
          isDisabled={selectedSide === null}
          isBusy={choice.isPending}
          onPress={() => selectedSide && choice.mutate(selectedSide)}
          className="flex-1"
        />
      }
    >
      <ScrollBody className="flex-row flex-wrap items-start">
        <PositionPlan conflict={conflict} selectedSide={selectedSide} />
        <View role="radiogroup" aria-label="Position" className="shrink grow basis-80">
          <ListGroup footnote="The one you don’t choose stays in History.">
            {SIDE_NAMES.map((sideName) => (
              <PositionOption
                key={sideName}
                project={project}
                side={conflict[sideName]}
                letter={SIDE_LETTERS[sideName]}
                isSelected={sideName === selectedSide}
                onSelect={() => setSelectedSide(sideName)}
              />
            ))}
          </ListGroup>
        </View>
      </ScrollBody>
    </DetailFrame>
  );
}
