import NativePicker from "@react-native-community/datetimepicker";
import { Button } from "@rockhead/ui/button";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { type ReactElement, useState } from "react";
import { Platform, View } from "react-native";

import type { DateTimePickerProps } from "../services/date-time-picker";

export const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

/** Android has no combined dialog, so a date and time is chosen in two. */
function AndroidPicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [step, setStep] = useState<{ mode: "date" | "time"; value: Date }>({
    mode: "date",
    value: initialValue,
  });
  const isLastStep = mode === "date" || step.mode === "time";
  return (
    <NativePicker
      key={step.mode}
      mode={step.mode}
      value={step.value}
      is24Hour
      onValueChange={(_, value) =>
        isLastStep ? onConfirm(value) : setStep({ mode: "time", value })
      }
      onDismiss={onCancel}
    />
  );
}

function IosPicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={title} onClose={onCancel}>
      <SheetBody>
        <View className="items-center">
          <NativePicker
            mode={mode}
            display="spinner"
            locale="en-GB"
            value={value}
            onValueChange={(_, nextValue) => setValue(nextValue)}
          />
        </View>
        <Button label="Done" onPress={() => onConfirm(value)} />
      </SheetBody>
    </Sheet>
  );
}
