import { TextField } from "@rockhead/ui/text-field";
import { type ReactElement, useState } from "react";

interface UnitFieldProps {
  readonly unit: string | undefined;
  readonly onChange: (unit: string | undefined) => void;
}

/** Reports the trimmed text but shows it as typed, so that a space can be typed, as in "% LEL". */
export function UnitField({ unit = "", onChange }: UnitFieldProps): ReactElement {
  const [typedText, setTypedText] = useState(unit);

  function changeText(text: string): void {
    setTypedText(text);
    onChange(text.trim() || undefined);
  }

  return (
    <TextField
      label="Unit"
      placeholder="m, mm, kPa, %"
      value={typedText.trim() === unit ? typedText : unit}
      onChangeText={changeText}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
