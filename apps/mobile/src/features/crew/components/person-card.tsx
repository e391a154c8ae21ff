import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { Card } from "@rockhead/ui/card";
import { Icon } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { View } from "react-native";

interface PersonCardProps {
  readonly title: string;
  readonly subtitle: string;
  /** Undefined for someone who has only been invited. */
  readonly initials?: string;
  readonly badge?: BadgeProps;
  readonly onPress: () => void;
}

export function PersonCard({
  title,
  subtitle,
  initials,
  badge,
  onPress,
}: PersonCardProps): ReactElement {
  return (
    <Pressable onPress={() => onPress()} className="grow">
      <Card className="grow flex-row items-center gap-3 py-3">
        <View
          aria-hidden
          className={`size-12 items-center justify-center rounded-full ${initials ? "bg-primary-soft" : "bg-muted"}`}
        >
          {initials ? (
            <Text variant="subheading" color="primary" allowFontScaling={false}>
              {initials}
            </Text>
          ) : (
            <Icon glyph={Mail} size={22} color="muted-foreground" />
          )}
        </View>
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="secondary" className="max-w-full">
              {subtitle}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
        </View>
        <Icon glyph={ChevronRight} size={20} color="muted-foreground" />
      </Card>
    </Pressable>
  );
}
