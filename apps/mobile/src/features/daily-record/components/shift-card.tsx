import type { LogRecord } from "@rockhead/api-client";
import { formatDateValue, getRecordTime } from "@rockhead/domain/records";
import type { DailyRecord } from "@rockhead/domain/shifts";
import { FIELD_KEYS, getSignatureValue, getTextValue } from "@rockhead/domain/tables";
import { Card } from "@rockhead/ui/card";
import { Chip } from "@rockhead/ui/chip";
import { Notice } from "@rockhead/ui/notice";
import { type Option, OptionSheet } from "@rockhead/ui/option-sheet";
import { Text } from "@rockhead/ui/text";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { joinDetails } from "../../../presentation/details";

const { startedAt, endedAt, rig, drillerSignature } = FIELD_KEYS.shifts;

interface ShiftCardProps {
  readonly dailyRecord: DailyRecord;
  readonly shift: LogRecord;
  readonly shifts: readonly LogRecord[];
  readonly onSelect: (shiftId: string) => void;
}

export function ShiftCard({ dailyRecord, shift, shifts, onSelect }: ShiftCardProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Card>
      <View className="flex-row items-center gap-2 pb-1">
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {dailyRecord.date}
          </Text>
          <Text variant="secondary">{dailyRecord.hours}</Text>
        </View>
        {shifts.length > 1 && (
          <Chip
            label={`${shifts.length} shifts`}
            trailingIcon={ChevronDown}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </View>
      {dailyRecord.details.map(({ label, text }) => (
        <View key={label} accessible className="flex-row gap-4">
          <Text color="muted-foreground" className="max-w-2/5">
            {label}
          </Text>
          <Text variant="strong" className="flex-1 text-right">
            {text}
          </Text>
        </View>
      ))}
      {getTextValue(shift.values, endedAt) === undefined && (
        <Notice message="This shift hasn’t ended, so its totals may still change. End it before you sign." />
      )}
      {isChoosing && (
        <OptionSheet
          title="Choose a shift"
          options={shifts.map(toShiftOption)}
          selectedValue={shift.id}
          onSelect={onSelect}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}

function toShiftOption(shift: LogRecord): Option {
  return {
    value: shift.id,
    label: formatDateValue("datetime", getRecordTime(shift, startedAt).toISOString()),
    description: joinDetails(
      getTextValue(shift.values, rig),
      getSignatureValue(shift.values, drillerSignature) ? "Signed" : "Not signed",
    ),
  };
}
