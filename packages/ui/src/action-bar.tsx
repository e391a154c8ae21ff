import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The gap between a tablet pane and the bottom safe area (`pb-safe-offset-4`). */
const PANE_MARGIN = 16;

interface ActionBarProps extends PropsWithChildren {
  /** The bar ends a pane that is already clear of the bottom safe area. */
  readonly isInPane?: boolean;
}

/** The main actions, at the bottom of a screen that covers the tabs and above the open keyboard. */
export function ActionBar({ isInPane, children }: ActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom + (isInPane ? PANE_MARGIN : 0) }}>
      <View
        className={`border-t border-border bg-card px-4 pt-3 ${isInPane ? "pb-3" : "pb-safe-offset-3"}`}
      >
        <View className="w-full max-w-lg flex-row gap-2 self-end">{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
