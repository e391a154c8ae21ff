import { usePaneCount } from "@rockhead/ui/pane-count";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { useIsAdmin } from "../services/session-context";
import { TabBar } from "./tab-bar";

const TABLET_MIN_HEIGHT = 500;

export function TabsLayout(): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscapePhone = width > height && height < TABLET_MIN_HEIGHT;
  const isRail = usePaneCount() === 3 || isLandscapePhone;
  const isAdmin = useIsAdmin();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? "left" : "bottom" }}
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
    >
      <Tabs.Screen name="(projects)" />
      <Tabs.Screen name="sync" />
      <Tabs.Protected guard={isAdmin}>
        <Tabs.Screen name="admin" />
      </Tabs.Protected>
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
