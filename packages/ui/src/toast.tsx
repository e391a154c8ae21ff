import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { withUniwind } from "uniwind";

import type { Action } from "./button";
import { Pressable } from "./pressable";
import { Text } from "./text";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 10_000;

const StickyView = withUniwind(KeyboardStickyView);

interface Toast {
  readonly message: string;
  readonly action?: Action;
  /** Stays as long as a toast with an action does, for a failure that must be read. */
  readonly isLong?: boolean;
}

/** Null dismisses the current toast. */
type ShowToast = (toast: Toast | null) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires an OverlayHost ancestor");
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastBar {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastBar({
  message,
  action,
  onDismiss,
}: Toast & { readonly onDismiss: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  // A toast without an action lets touches through to the form beneath it.
  const pointerClass = action ? "" : "pointer-events-none";
  return (
    <StickyView
      offset={{ opened: insets.bottom }}
      className={`absolute bottom-safe-offset-24 min-h-14 w-11/12 max-w-md flex-row items-center self-center rounded-2xl bg-foreground pl-4 shadow-lg ${pointerClass}`}
    >
      <Text role="status" color="background" className="flex-1 py-2 pr-4">
        {message}
      </Text>
      {action && (
        <Pressable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          className="min-h-14 justify-center px-4"
        >
          <Text variant="subheading" color="background" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </StickyView>
  );
}
