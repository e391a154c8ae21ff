import { tva } from "@gluestack-ui/utils/nativewind-utils";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconGlyph } from "./icon";
import { Pressable } from "./pressable";
import { Text, type TextColor } from "./text";

const rowStyle = tva({
  base: "min-h-16 flex-row items-center gap-3 px-4 py-2.5",
  variants: { isSelected: { true: "bg-primary-soft" } },
});

export interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconGlyph;
  readonly color?: TextColor;
  /** Text at the end of the row. */
  readonly value?: string;
  readonly trailing?: ReactNode;
  readonly isSelected?: boolean;
  readonly onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  readonly hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  value,
  trailing,
  isSelected,
  onPress,
  hasChevron,
}: ListRowProps): ReactElement {
  const showsChevron = hasChevron ?? (onPress !== undefined && !trailing);
  const content = (
    <View className={rowStyle({ isSelected })}>
      {icon && <Icon glyph={icon} color={color} />}
      <View className="flex-1">
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text color="muted-foreground" className="max-w-3/5 text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {showsChevron && <Icon glyph={ChevronRight} size={20} color="muted-foreground" />}
    </View>
  );
  return onPress ? <Pressable onPress={() => onPress()}>{content}</Pressable> : content;
}
