import { Chip } from "@rockhead/ui/chip";
import type { ReactElement } from "react";
import { View } from "react-native";

import { toggleReadingBound } from "../form-presentation";
import { useForm, useFormSlice } from "../state/form-context";
import { getInputText } from "../state/form-inputs";
import type { FieldProps } from "./field-props";

const DRY = "Dry";
const BOUNDS = ["<", ">"] as const;

/** The parts of a reading that the number pad cannot type. */
export function ReadingChips({ field }: FieldProps): ReactElement {
  const form = useForm();
  const text = useFormSlice((state) => getInputText(state, field));
  const hasLetters = useFormSlice(({ letterInputId }) => letterInputId === field.key);

  function toggleDry(): void {
    form.setValues({ [field.key]: text === DRY ? "" : DRY });
    if (text !== DRY && form.state.getState().activeInputId === field.key) form.moveFocus(1);
  }

  function toggleBound(bound: (typeof BOUNDS)[number]): void {
    form.setActiveInput(field.key);
    form.setText(field.key, toggleReadingBound(text, bound));
  }

  function toggleLetters(): void {
    form.setLetterInput(hasLetters ? null : field.key);
    form.setActiveInput(field.key);
  }

  return (
    <View
      role="group"
      aria-label={`${field.label} shortcuts`}
      className="flex-row flex-wrap justify-end gap-2"
    >
      {field.unit === "m" && (
        <Chip role="checkbox" label={DRY} isSelected={text === DRY} onPress={toggleDry} />
      )}
      {BOUNDS.map((bound) => (
        <Chip
          key={bound}
          role="checkbox"
          label={bound}
          isSelected={text.startsWith(bound)}
          onPress={() => toggleBound(bound)}
        />
      ))}
      <Chip role="checkbox" label="Letters" isSelected={hasLetters} onPress={toggleLetters} />
    </View>
  );
}
