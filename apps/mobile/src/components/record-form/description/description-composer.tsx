import { listChipGroups, resolveDescriptionTerms } from "@rockhead/domain/descriptions";
import { Button } from "@rockhead/ui/button";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { FieldProps } from "../fields/field-props";
import { useFormSlice } from "../state/form-context";
import { getInputText } from "../state/form-inputs";
import { TermChips } from "./term-chips";

const COLLAPSED_GROUP_COUNT = 5;

export function DescriptionComposer({ field }: FieldProps): ReactElement {
  const text = useFormSlice((state) => getInputText(state, field));
  const pack = useFormSlice(({ source }) => source.pack);
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = listChipGroups(text, resolveDescriptionTerms(pack));
  const visibleGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);

  return (
    <View className="gap-3">
      {visibleGroups.map((group) => (
        <TermChips key={group.slotKey} field={field} group={group} />
      ))}
      {visibleGroups.length < groups.length && (
        <Button
          variant="soft"
          size="compact"
          label="More detail"
          icon={Plus}
          className="self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
