import { getRecordTime } from "@rockhead/domain/records";
import { findOpenShift } from "@rockhead/domain/shifts";
import { FIELD_KEYS } from "@rockhead/domain/tables";
import { Button } from "@rockhead/ui/button";
import { Icon } from "@rockhead/ui/icon";
import { Text } from "@rockhead/ui/text";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import HardHat from "lucide-react-native/icons/hard-hat";
import type { ReactElement } from "react";
import { View } from "react-native";

import { formatTime } from "../../../presentation/dates";
import { useSession } from "../../../services/session-context";
import { useToday } from "../../../services/use-today";
import type { ControllerProps } from "../use-activity-log-controller";

/** The open shift, or for a driller at an unfinished hole, the reminder to start one. */
export function ShiftStatus({
  controller: { log, shiftAction },
}: ControllerProps): ReactElement | null {
  const { user } = useSession();
  const today = useToday();
  const openShift = findOpenShift(log.records);
  const needsShift = user.role === "driller" && log.location.status !== "complete";
  if (!shiftAction || !(openShift || needsShift)) return null;

  const startedAt = openShift && getRecordTime(openShift, FIELD_KEYS.shifts.startedAt);
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-muted pl-3">
      <Icon glyph={HardHat} size={20} />
      <Text variant="label" color="foreground" className="flex-1">
        {startedAt ? describeOpenShift(startedAt, today) : "Not on shift"}
      </Text>
      <Button
        label={shiftAction.label}
        variant="plain"
        size="compact"
        onPress={shiftAction.onPress}
      />
    </View>
  );
}

function describeOpenShift(startedAt: Date, now: Date): string {
  const dayText = isSameDay(startedAt, now) ? "" : format(startedAt, "d MMM ");
  return `On shift since ${dayText}${formatTime(startedAt)}`;
}
