import type { LogRecord } from "@rockhead/api-client";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { StripLog } from "../../../components/strip-log/strip-log";
import type { ControllerProps } from "../use-activity-log-controller";

interface StripLogCardProps extends ControllerProps {
  readonly draft?: LogRecord;
}

export function StripLogCard({ controller, draft }: StripLogCardProps): ReactElement {
  const isBlank = controller.log.loggedDepth === 0 && !draft;
  return (
    <View className="flex-1 rounded-2xl bg-card pt-3 pr-3 pb-1 pl-1">
      <StripLog
        source={controller.source}
        draft={draft}
        onPressTarget={({ recordId, tableKey, top, base }) => {
          if (recordId === null) controller.fillGap(tableKey, { top, base });
          else controller.openRecord({ id: recordId, tableKey });
        }}
      />
      {isBlank && (
        <View className="pointer-events-none absolute inset-0 items-center justify-center pr-6 pl-12">
          <Text color="muted-foreground" className="bg-card p-3 text-center">
            The log is drawn here as you record the hole.
          </Text>
        </View>
      )}
    </View>
  );
}
