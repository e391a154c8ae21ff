import { type Action, Button } from "@rockhead/ui/button";
import { Card } from "@rockhead/ui/card";
import { Icon, type IconGlyph } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

interface AreaCardProps {
  readonly icon: IconGlyph;
  readonly title: string;
  readonly summary: string;
  readonly description: string;
  readonly onPress: () => void;
  readonly action: Action;
}

export function AreaCard(props: AreaCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <Pressable onPress={() => props.onPress()} className="gap-2">
        <View className="flex-row items-center gap-3">
          <View className="size-12 items-center justify-center rounded-2xl bg-primary">
            <Icon glyph={props.icon} color="primary-foreground" />
          </View>
          <View className="flex-1">
            <Text variant="heading">{props.title}</Text>
            <Text variant="label">{props.summary}</Text>
          </View>
          <Icon glyph={ChevronRight} size={20} color="muted-foreground" />
        </View>
        <Text variant="secondary">{props.description}</Text>
      </Pressable>
      <Button {...props.action} variant="soft" size="compact" className="self-start" />
    </Card>
  );
}
