import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";

import { IconButton } from "./icon-button";
import { TextField } from "./text-field";

interface SearchFieldProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== "" && (
          <IconButton label="Clear search" icon={X} onPress={() => props.onChangeText("")} />
        )
      }
      {...props}
    />
  );
}
