import type { DateTimePickerProps } from "@rockhead/mobile/src/services/date-time-picker";
import { Button } from "@rockhead/ui/button";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { TextField } from "@rockhead/ui/text-field";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { type ReactElement, useState } from "react";

const PATTERNS = { date: "dd/MM/yyyy", datetime: "dd/MM/yyyy HH:mm" };

/** Takes the date as text where the native picker is not available. */
export function TextDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}

function PickerForm({ mode, initialValue, onConfirm }: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(format(initialValue, PATTERNS[mode]));
  const value = parse(text, PATTERNS[mode], initialValue);
  return (
    <SheetBody>
      <TextField
        label={mode === "date" ? "Date" : "Date and time"}
        value={text}
        onChangeText={setText}
        isLarge
      />
      <Button label="Done" isDisabled={!isValid(value)} onPress={() => onConfirm(value)} />
    </SheetBody>
  );
}
