import { useThemeFonts } from "@rockhead/ui/fonts";
import { UiProvider } from "@rockhead/ui/ui-provider";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useSessionState } from "../services/app-context";
import { SessionFailureScreen } from "./failure-screen";
import { NavigationTheme } from "./navigation-theme";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement {
  const areFontsReady = useThemeFonts();
  const { status } = useSessionState();
  const isReady = areFontsReady && status !== "restoring";

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The providers mount behind the splash screen, so the first frame has its insets and theme.
  return (
    <GestureHandlerRootView>
      <UiProvider>
        <NavigationTheme>{isReady && <RootStack />}</NavigationTheme>
      </UiProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactElement {
  const state = useSessionState();
  if (state.status === "failed") return <SessionFailureScreen error={state.error} />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={state.status === "signedIn"}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={state.status !== "signedIn"}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
    </Stack>
  );
}
