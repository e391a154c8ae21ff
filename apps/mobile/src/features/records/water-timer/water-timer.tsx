import type { TableDef } from "@rockhead/api-client";
import { toDepthValues } from "@rockhead/domain/records";
import { FIELD_KEYS } from "@rockhead/domain/tables";
import { formatDepth } from "@rockhead/domain/units";
import { Button } from "@rockhead/ui/button";
import { Icon } from "@rockhead/ui/icon";
import { Text } from "@rockhead/ui/text";
import { secondsInMinute } from "date-fns/constants";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ControllerProps } from "../use-activity-log-controller";
import { useWaterTimer } from "./use-water-timer";

interface WaterTimerProps extends ControllerProps {
  readonly readingsTable: TableDef;
}

export function WaterTimer({ controller, readingsTable }: WaterTimerProps): ReactElement | null {
  const reading = useWaterTimer(controller.log.records);
  if (!reading) return null;

  const { strikeDepth, elapsedMinutes, remainingSeconds } = reading;
  const isDue = remainingSeconds === 0;
  const color = isDue ? "primary-foreground" : "primary";
  const prefill = {
    ...toDepthValues(readingsTable, { top: strikeDepth, base: null }),
    [FIELD_KEYS.waterReadings.elapsedMinutes]: elapsedMinutes,
  };
  return (
    <View
      className={`mx-4 mb-2 flex-row items-center gap-2 rounded-xl py-1.5 pr-2 pl-3 md:mx-0 ${isDue ? "bg-primary" : "bg-primary-soft"}`}
    >
      <Icon glyph={Timer} size={20} color={color} />
      <View className="flex-1">
        <Text variant="strong" color={color} aria-live={isDue ? "polite" : "off"}>
          {`${elapsedMinutes} min reading ${isDue ? "is due" : `in ${formatCountdown(remainingSeconds)}`}`}
        </Text>
        <Text variant="secondary" color={color}>
          {`Water strike at ${formatDepth(strikeDepth, controller.source.depthUnit)}`}
        </Text>
      </View>
      <Button
        label="Record"
        variant="outline"
        size="compact"
        onPress={() => controller.openForm({ tableKey: readingsTable.key, prefill })}
      />
    </View>
  );
}

/** "4:05" */
function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, "0");
  return `${Math.floor(totalSeconds / secondsInMinute)}:${seconds}`;
}
