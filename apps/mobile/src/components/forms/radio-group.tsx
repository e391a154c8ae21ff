import { CheckableRow } from "@rockhead/ui/checkable-row";
import { ListGroup } from "@rockhead/ui/list-group";
import type { Option } from "@rockhead/ui/option-sheet";
import type { ReactElement } from "react";
import { View } from "react-native";

interface RadioGroupProps<Value extends string> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
}

/** One of a few options that each need a line of explanation. */
export function RadioGroup<Value extends string>({
  title,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title}>
      <ListGroup title={title}>
        {options.map((option) => (
          <CheckableRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onChange={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
