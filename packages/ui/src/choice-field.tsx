import { type ReactElement, useState } from "react";

import { Chip } from "./chip";
import { ChipGroup } from "./chip-group";
import { type Option, OptionSheet } from "./option-sheet";
import { SelectField } from "./select-field";

const MAX_CHIP_COUNT = 8;

interface ChoiceFieldProps<Value extends string> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
}

/** One of several options: chips for a short list, a searchable sheet for a long one. */
export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (options.length <= MAX_CHIP_COUNT) {
    return (
      <ChipGroup role="radiogroup" label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    );
  }
  return (
    <>
      <SelectField
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
