import { CountBadge } from "@rockhead/ui/count-badge";
import { Icon } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import FolderOpen from "lucide-react-native/icons/folder-open";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Settings from "lucide-react-native/icons/settings";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useAttentionCount } from "../queries/use-attention-count";

const TABS = [
  { routeName: "(projects)", label: "Projects", icon: FolderOpen },
  { routeName: "sync", label: "Sync", icon: RefreshCw },
  { routeName: "admin", label: "Admin", icon: Shield },
  { routeName: "settings", label: "Settings", icon: Settings },
];

export function TabBar({
  state,
  navigation,
  isRail,
}: BottomTabBarProps & { readonly isRail: boolean }): ReactElement {
  const attentionCount = useAttentionCount();
  const layoutClass = isRail
    ? "gap-2 border-r pt-safe-offset-4 pl-safe"
    : "flex-row justify-center border-t px-safe pb-safe";
  return (
    <View role="tablist" className={`border-border bg-card ${layoutClass}`}>
      {TABS.map(({ routeName, label, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;

        const isSelected = route === state.routes[state.index];
        const color = isSelected ? "primary" : "muted-foreground";
        const badgeCount = routeName === "sync" ? attentionCount : 0;
        const selectTab = (): void => {
          // The selected tab's stack listens for this event and returns to its first screen.
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        };
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} for your attention` : label}
            aria-selected={isSelected}
            onPress={selectTab}
            className={`min-h-16 items-center justify-center py-1 ${isRail ? "w-22" : "max-w-36 flex-1"}`}
          >
            <View className={`rounded-2xl px-4 py-1 ${isSelected ? "bg-primary-soft" : "bg-card"}`}>
              <Icon glyph={icon} color={color} />
              <CountBadge count={badgeCount} className="absolute -top-1 right-0" />
            </View>
            <Text variant="caption" color={color}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
