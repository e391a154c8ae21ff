import { Button } from "@rockhead/ui/button";
import { ProgressBar } from "@rockhead/ui/progress-bar";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { TaskProgress } from "../queries/use-progress-task";

interface TaskProgressRowProps extends TaskProgress {
  readonly label: string;
}

/** Replaces the buttons of an `ActionBar` while a task runs. */
export function TaskProgressRow({
  label,
  fraction,
  cancelTask,
}: TaskProgressRowProps): ReactElement {
  return (
    <>
      <View className="flex-1 justify-center gap-1.5 pr-2">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="strong" className="shrink">
            {label}
          </Text>
          <Text variant="secondary">{`${Math.round(fraction * 100)}%`}</Text>
        </View>
        <ProgressBar label={label} value={fraction} total={1} />
      </View>
      <Button label="Cancel" variant="soft" onPress={cancelTask} />
    </>
  );
}
