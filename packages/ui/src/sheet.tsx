import { createModal } from "@gluestack-ui/core/modal/creator";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { withUniwind } from "uniwind";

import { IconButton } from "./icon-button";
import { SheetScrollView } from "./sheet-scroll-view";
import { SheetLayer, useSheetId } from "./sheet-stack";
import { Text } from "./text";

const Modal = createModal({
  Root: View,
  Backdrop: Pressable,
  Content: View,
  Body: ScrollView,
  CloseButton: Pressable,
  Footer: View,
  Header: View,
});
const KeyboardFrame = withUniwind(KeyboardAvoidingView);
const AnimatedView = withUniwind(Animated.View);
const ENTERING_ANIMATION = FadeInDown.duration(180);

export interface SheetProps extends PropsWithChildren {
  readonly title: string;
  readonly onClose: () => void;
}

/**
 * A bottom sheet on a phone and a centred dialog on a tablet, open while it is mounted.
 *
 * `children` render in the `OverlayHost` one pass late, which moves the cursor of a text input.
 * Keep an input's state in a component inside the sheet.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const sheetId = useSheetId();
  return (
    <Modal isOpen onClose={onClose} className="size-full">
      <SheetLayer sheetId={sheetId}>
        <KeyboardFrame
          behavior="padding"
          className="flex-1 items-center justify-end pt-safe-offset-6 md:justify-center"
        >
          <Modal.Backdrop accessible={false} tabIndex={-1} className="absolute inset-0 bg-ink/60" />
          <AnimatedView entering={ENTERING_ANIMATION} className="w-full shrink md:mb-6 md:max-w-lg">
            <Modal.Content
              aria-label={title}
              className="shrink overflow-hidden rounded-t-3xl border-input-border bg-background pb-safe outline-0 md:rounded-3xl md:pb-0 dark:border-t md:dark:border"
            >
              <View className="flex-row items-center py-2 pr-2 pl-5">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton label="Close" icon={X} onPress={onClose} />
              </View>
              {children}
            </Modal.Content>
          </AnimatedView>
        </KeyboardFrame>
      </SheetLayer>
    </Modal>
  );
}

/** The padded, scrolling content of a sheet. */
export function SheetBody({ children }: PropsWithChildren): ReactElement {
  return (
    <SheetScrollView>
      <View className="gap-4 px-4 pb-4">{children}</View>
    </SheetScrollView>
  );
}
