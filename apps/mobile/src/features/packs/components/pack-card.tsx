import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { Button } from "@rockhead/ui/button";
import { Card } from "@rockhead/ui/card";
import { Icon } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { View } from "react-native";

import { describePackStatus, isPackPublished } from "../../../presentation/packs";
import type { ListedPack } from "../use-pack-list";

export function PackCard({ pack }: { readonly pack: ListedPack }): ReactElement {
  return (
    <Card className="grow justify-between gap-0 p-0">
      <Pressable
        onPress={() => router.push(`/packs/${pack.id}/edit`)}
        className="flex-row items-center gap-2 p-4"
      >
        <View className="flex-1">
          <Text variant="heading">{pack.name}</Text>
          <Text variant="secondary">{describePackStatus(pack)}</Text>
        </View>
        <Icon glyph={ChevronRight} size={20} color="muted-foreground" />
      </Pressable>
      <View className="flex-row flex-wrap items-center justify-between border-t border-border pl-4">
        <Badge {...getStatusBadge(pack)} />
        <Button
          label="Versions"
          icon={History}
          variant="plain"
          size="compact"
          onPress={() => router.push(`/packs/${pack.id}/versions`)}
        />
      </View>
    </Card>
  );
}

function getStatusBadge(pack: ListedPack): BadgeProps {
  if (pack.hasLocalEdits) return { label: "Unsaved changes", tone: "info", icon: Pencil };
  if (isPackPublished(pack)) return { label: "Published", tone: "success", icon: Check };
  return { label: "Draft" };
}
