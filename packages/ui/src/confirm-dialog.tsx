import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "./button";
import { Sheet, SheetBody, type SheetProps } from "./sheet";
import { Text } from "./text";

interface ConfirmDialogProps extends SheetProps {
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly isBusy?: boolean;
  readonly onConfirm: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <Text className="px-1">{message}</Text>
        {children}
        <View className="gap-2">
          <Button
            label={confirmLabel}
            variant={isDestructive ? "critical" : "primary"}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="plain" onPress={onClose} />
        </View>
      </SheetBody>
    </Sheet>
  );
}
