import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { FieldProps } from "../fields/field-props";
import { useFormSlice } from "../state/form-context";
import { getInputText } from "../state/form-inputs";

/** Repeats the sentence above the composer's chips once its input has scrolled out of view. */
export function PinnedDescription({ field }: FieldProps): ReactElement | null {
  const text = useFormSlice((state) => getInputText(state, field));
  if (text === "") return null;
  return (
    <View
      aria-hidden
      className="absolute top-0 right-0 left-0 border-b border-primary bg-primary-soft px-4 py-2.5"
    >
      <Text variant="strong" numberOfLines={4}>
        {text}
      </Text>
    </View>
  );
}
