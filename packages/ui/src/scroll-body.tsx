import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { PropsWithChildren, ReactElement, Ref } from "react";
import { type ScrollViewProps, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

/** Space above the keyboard for the action bar and one line of message under the focused field. */
const FOCUSED_FIELD_CLEARANCE = 132;

const contentStyle = tva({ base: "gap-4 px-4 pb-safe-offset-6" });

interface ScrollBodyProps extends PropsWithChildren {
  readonly className?: string;
  /** More space under the focused field, for controls that go with it. */
  readonly extraClearance?: number;
  readonly onScroll?: ScrollViewProps["onScroll"];
  readonly ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function ScrollBody({
  className,
  extraClearance = 0,
  onScroll,
  ref,
  children,
}: ScrollBodyProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOCUSED_FIELD_CLEARANCE + extraClearance}
      onScroll={onScroll}
      keyboardShouldPersistTaps="handled"
    >
      <View className={contentStyle({ class: className })}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
