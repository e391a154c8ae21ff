import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Button } from "@rockhead/ui/button";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform, View } from "react-native";

import type { DateTimePickerProps } from "../services/date-time-picker";

export const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

/** Imperative, because the library's component resets the open dialog whenever a callback changes. */
export function AndroidPicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);
  const initialTimeMs = initialValue.getTime();

  useEffect(() => {
    function openDialog(dialogMode: "date" | "time", value: Date): void {
      // Android has no combined dialog, so a date and time is chosen in two.
      const isLastDialog = mode === "date" || dialogMode === "time";
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value,
        is24Hour: true,
        onValueChange: (_, nextValue) =>
          isLastDialog ? confirmValue(nextValue) : openDialog("time", nextValue),
        onDismiss: () => cancelPicker(),
        onError: () => cancelPicker(),
      });
    }

    openDialog("date", new Date(initialTimeMs));
    return () => {
      void Promise.allSettled([
        DateTimePickerAndroid.dismiss("date"),
        DateTimePickerAndroid.dismiss("time"),
      ]);
    };
  }, [mode, initialTimeMs]);

  return null;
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
