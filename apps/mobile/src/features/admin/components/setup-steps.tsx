import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { ProgressBar } from "@rockhead/ui/progress-bar";
import { Text } from "@rockhead/ui/text";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { SetupStep } from "../admin-presentation";

export function SetupSteps({ steps }: { readonly steps: readonly SetupStep[] }): ReactElement {
  const completeCount = steps.filter((step) => step.isComplete).length;
  return (
    <ListGroup>
      <View className="gap-2 p-4">
        <Text role="heading" variant="heading">
          Get your crew logging
        </Text>
        <ProgressBar label="Set-up steps done" value={completeCount} total={steps.length} />
        <Text variant="secondary">{`${completeCount} of ${steps.length} steps done`}</Text>
      </View>
      {steps.map(({ title, description, href, isComplete }) =>
        isComplete ? (
          <ListRow key={title} icon={CircleCheck} color="success" title={title} value="Done" />
        ) : (
          <ListRow
            key={title}
            icon={CircleDashed}
            color="primary"
            title={title}
            subtitle={description}
            onPress={() => router.push(href)}
          />
        ),
      )}
    </ListGroup>
  );
}
