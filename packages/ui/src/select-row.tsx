import { type ReactElement, useState } from "react";

import { ListRow, type ListRowProps } from "./list-row";
import { type Option, OptionSheet } from "./option-sheet";

interface SelectRowProps<Value extends string> extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon"
> {
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A list row that shows its value and opens a sheet of options. */
export function SelectRow<Value extends string>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
