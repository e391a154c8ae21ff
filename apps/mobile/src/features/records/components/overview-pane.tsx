import { Button } from "@rockhead/ui/button";
import { Card } from "@rockhead/ui/card";
import { ListTitle } from "@rockhead/ui/list-group";
import { ProgressBar } from "@rockhead/ui/progress-bar";
import { Text } from "@rockhead/ui/text";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { PhotoStrip } from "../../../components/photos/photo-strip";
import { describeDepthProgress } from "../../../presentation/locations";
import { Checklist } from "../completion/checklist";
import type { ControllerProps } from "../use-activity-log-controller";

/** Fills the third pane while no form is open. */
export function OverviewPane({ controller }: ControllerProps): ReactElement {
  const { location, loggedDepth } = controller.log;
  const isComplete = location.status === "complete";
  return (
    <View className="flex-6 gap-2">
      <ScrollView contentContainerClassName="gap-4">
        <Card>
          <Text variant="label">Depth logged</Text>
          <Text variant="title">
            {describeDepthProgress(loggedDepth, location.plannedDepth, controller.source.depthUnit)}
          </Text>
          {location.plannedDepth !== null && (
            <ProgressBar
              label="Planned depth reached"
              value={loggedDepth}
              total={location.plannedDepth}
            />
          )}
        </Card>
        <Card>
          <PhotoStrip parentType="location" parentId={location.id} />
        </Card>
        <View className="gap-2">
          <ListTitle title={isComplete ? "Checks" : "Before you leave site"} />
          <Checklist controller={controller} />
        </View>
      </ScrollView>
      {!isComplete && (
        <Button
          label={`Complete ${location.locId}`}
          icon={CircleCheck}
          variant="soft"
          onPress={() => controller.openSheet("completion")}
        />
      )}
    </View>
  );
}
