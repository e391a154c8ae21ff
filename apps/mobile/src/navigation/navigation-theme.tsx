import { useThemeColor } from "@rockhead/ui/theme-color";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Uniwind, useUniwind } from "uniwind";

import { useSettings } from "../services/app-context";

/** Applies the theme setting to the class names, the navigators and the status bar. */
export function NavigationTheme({ children }: PropsWithChildren): ReactElement {
  const themeSetting = useSettings().theme;
  useEffect(() => Uniwind.setTheme(themeSetting), [themeSetting]);

  const isDark = useUniwind().theme === "dark";
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const background = useThemeColor("background");
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      {children}
      <StatusBar style={isDark ? "light" : "dark"} />
    </ThemeProvider>
  );
}
