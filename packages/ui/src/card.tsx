import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

const cardStyle = tva({ base: "gap-2 rounded-2xl bg-card p-4" });

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={cardStyle({ class: className })} {...props} />;
}
