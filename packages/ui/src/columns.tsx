import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

interface ColumnsProps {
  readonly start: ReactNode;
  readonly end: ReactNode;
}

/** Stacked on a phone, side by side on a tablet. */
export function Columns({ start, end }: ColumnsProps): ReactElement {
  return (
    <View className="gap-4 md:flex-row md:gap-6">
      <View className="gap-4 md:flex-1">{start}</View>
      <View className="gap-4 md:flex-1">{end}</View>
    </View>
  );
}
