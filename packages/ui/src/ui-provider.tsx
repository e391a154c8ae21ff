import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaListener } from "react-native-safe-area-context";
import { Uniwind } from "uniwind";

/** Supplies keyboard events, and the insets behind classes such as `pt-safe`. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaListener onChange={({ insets }) => Uniwind.updateInsets(insets)}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </SafeAreaListener>
  );
}
