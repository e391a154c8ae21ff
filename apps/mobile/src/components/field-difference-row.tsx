import { Text } from "@rockhead/ui/text";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import type { FieldDifference } from "../presentation/field-differences";

interface FieldDifferenceRowProps extends PropsWithChildren {
  readonly difference: FieldDifference;
}

export function FieldDifferenceRow({
  difference: { label, beforeText, afterText },
  children,
}: FieldDifferenceRowProps): ReactElement {
  return (
    <View>
      <Text variant="label">{label}</Text>
      <Text color={afterText === null ? "muted-foreground" : "foreground"}>
        {afterText ?? "Cleared"}
      </Text>
      {beforeText !== null && <Text variant="secondary">{`Was: ${beforeText}`}</Text>}
      {children}
    </View>
  );
}
