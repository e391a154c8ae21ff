import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";

const badgeStyle = tva({ base: "min-w-5 items-center rounded-full bg-primary px-1.5 py-px" });

interface CountBadgeProps {
  readonly count: number;
  readonly className?: string;
}

/** The number of items that wait behind a control. Renders nothing for zero. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className={badgeStyle({ class: className })}>
      <Text variant="caption" color="primary-foreground">
        {count}
      </Text>
    </View>
  );
}
