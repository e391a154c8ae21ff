import { usePaneCount } from "@rockhead/ui/pane-count";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { useIsAdmin } from "../services/session-context";
import { TabBar } from "./tab-bar";

export function TabsLayout(): ReactElement {
  const isRail = usePaneCount() === 3;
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
