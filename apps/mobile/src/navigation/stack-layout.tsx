import { Stack } from "expo-router";
import type { ReactElement } from "react";

/** A native stack without its header, because each `Screen` draws its own. */
export function StackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
