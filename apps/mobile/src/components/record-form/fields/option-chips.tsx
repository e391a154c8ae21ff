import { Chip } from "@rockhead/ui/chip";
import { ChipGroup } from "@rockhead/ui/chip-group";
import type { ReactElement } from "react";

import { useFieldValue, useForm } from "../state/form-context";
import type { FieldProps } from "./field-props";

interface OptionChipsProps extends FieldProps {
  readonly options: readonly { readonly value: string | boolean; readonly label: string }[];
}

/** Pressing the selected chip of an optional field clears it. */
export function OptionChips({ field, options }: OptionChipsProps): ReactElement {
  const form = useForm();
  const selectedValue = useFieldValue(field);

  function toggleValue(value: string | boolean): void {
    if (value === selectedValue && !field.required) form.setValues({ [field.key]: "" });
    else form.chooseValue(field, value);
  }

  return (
    <ChipGroup role="radiogroup" label={field.label}>
      {options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          role="radio"
          label={label}
          isSelected={value === selectedValue}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipGroup>
  );
}
