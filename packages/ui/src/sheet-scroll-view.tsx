import {
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
} from "react";
import { type FocusEvent, type LayoutChangeEvent, ScrollView, View } from "react-native";

/** Space for one line of message under the focused field. */
const FOCUSED_FIELD_CLEARANCE = 32;

export interface SheetScrollViewHandle {
  scrollToOffset(offset: number): void;
}

interface SheetScrollViewProps extends PropsWithChildren {
  readonly ref?: Ref<SheetScrollViewHandle>;
}

/** Keeps the focused field in view as the keyboard shortens the sheet, which iOS does not do. */
export function SheetScrollView({ ref, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent["target"]>(null);
  const scrollOffsetRef = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollToOffset: (y) => scrollViewRef.current?.scrollTo({ y }),
  }));

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + FOCUSED_FIELD_CLEARANCE - layout.height;
      if (minOffset > scrollOffsetRef.current)
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => {
          focusedFieldRef.current = target;
        }}
        onBlur={() => {
          focusedFieldRef.current = null;
        }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
