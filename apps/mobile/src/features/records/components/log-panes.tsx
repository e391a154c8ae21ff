import type { ReactElement } from "react";
import { View } from "react-native";

import type { ControllerProps } from "../use-activity-log-controller";
import { RecordsPane } from "./records-pane";
import { StripLogCard } from "./strip-log-card";

export function LogPanes({ controller }: ControllerProps): ReactElement {
  return (
    <View className="flex-1 flex-row gap-4 md:px-4 md:pb-safe-offset-4">
      {controller.paneCount > 1 && <StripLogCard controller={controller} />}
      <RecordsPane controller={controller} />
    </View>
  );
}
