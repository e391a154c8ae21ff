import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface ChipGroupProps extends PropsWithChildren {
  readonly label: string;
  readonly role?: "group" | "radiogroup";
}

export function ChipGroup({ label, role = "group", children }: ChipGroupProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </View>
  );
}
