import { resolveDescriptionTerms } from "@rockhead/domain/descriptions";
import { applySuggestion, SuggestionModel, suggestText } from "@rockhead/domain/suggestions";
import { getTextValue } from "@rockhead/domain/tables";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import type { FieldProps } from "../fields/field-props";
import { useFormSlice } from "../state/form-context";

interface SuggestionChipsProps extends FieldProps {
  readonly text: string;
  readonly onChangeText: (text: string) => void;
}

/** The text size and padding are those that `suggestText` assumes when it fills three rows. */
export function SuggestionChips({ field, text, onChangeText }: SuggestionChipsProps): ReactElement {
  const pack = useFormSlice(({ source }) => source.pack);
  const recentRecords = useFormSlice(({ source }) => source.recentRecords);
  const model = useMemo(() => {
    const descriptions = recentRecords.flatMap(
      ({ values }) => getTextValue(values, field.key) ?? [],
    );
    return new SuggestionModel(resolveDescriptionTerms(pack), descriptions.reverse());
  }, [pack, recentRecords, field.key]);

  return (
    <View role="group" aria-label="Suggestions" className="flex-row flex-wrap gap-2">
      {suggestText(model, text).map((suggestion) => (
        <Pressable
          key={suggestion}
          onPress={() => onChangeText(applySuggestion(text, suggestion))}
          className="min-h-12 max-w-full min-w-12 items-center justify-center rounded-xl bg-primary-soft px-3"
        >
          <Text variant="label" color="primary">
            {suggestion}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
