import {
  type DateFieldType,
  formatDateValue,
  parseDateValue,
  toDateValue,
} from "@rockhead/domain/records";
import { Button } from "@rockhead/ui/button";
import { IconButton } from "@rockhead/ui/icon-button";
import { SelectField } from "@rockhead/ui/select-field";
import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { useServices } from "../../services/app-context";

interface DateFieldProps {
  readonly label: string;
  readonly mode: DateFieldType;
  /** In the stored form that `toDateValue` gives. */
  readonly value: string | undefined;
  readonly onChange: (value: string | undefined) => void;
}

export function DateField({ label, mode, value, onChange }: DateFieldProps): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(parseDateValue(value ?? "") ?? clock.getCurrentTime());
  }

  function selectDate(date: Date): void {
    setPickerDate(null);
    onChange(toDateValue(mode, date));
  }

  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <SelectField
          label={label}
          valueText={value ? formatDateValue(mode, value) : undefined}
          icon={Calendar}
          onPress={openPicker}
        />
      </View>
      {value ? (
        <IconButton
          variant="soft"
          label={`Clear ${label}`}
          icon={X}
          onPress={() => onChange(undefined)}
        />
      ) : (
        <Button
          variant="soft"
          label={mode === "date" ? "Today" : "Now"}
          onPress={() => selectDate(clock.getCurrentTime())}
        />
      )}
      {pickerDate && (
        <DateTimePicker
          title={label}
          mode={mode}
          initialValue={pickerDate}
          onConfirm={selectDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </View>
  );
}
