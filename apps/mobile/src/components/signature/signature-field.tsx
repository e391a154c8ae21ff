import type { SignatureValue } from "@rockhead/api-client";
import { formatDateValue } from "@rockhead/domain/records";
import { IconButton } from "@rockhead/ui/icon-button";
import { SelectField } from "@rockhead/ui/select-field";
import { Sheet } from "@rockhead/ui/sheet";
import { Text } from "@rockhead/ui/text";
import Signature from "lucide-react-native/icons/signature";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { joinDetails } from "../../presentation/details";
import { SignatureDrawing } from "./signature-drawing";
import { SignatureForm } from "./signature-form";

interface SignatureFieldProps {
  readonly label: string;
  readonly value: SignatureValue | undefined;
  readonly onChange: (value: SignatureValue | undefined) => void;
}

/** Signing happens in a sheet, so that scrolling the form never draws on a signature. */
export function SignatureField({ label, value, onChange }: SignatureFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function acceptSignature(signature: SignatureValue): void {
    setIsSheetOpen(false);
    onChange(signature);
  }

  if (!value) {
    return (
      <>
        <SelectField
          label={label}
          valueText={undefined}
          placeholder="Tap to sign"
          icon={Signature}
          onPress={openSheet}
        />
        {isSheetOpen && (
          <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
            <SignatureForm onSign={acceptSignature} />
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      <View className="flex-row items-center gap-2">
        <View className="h-24 flex-1 overflow-hidden rounded-xl border border-border bg-paper">
          <SignatureDrawing path={value.path} />
        </View>
        <IconButton
          variant="soft"
          label={`Clear ${label}`}
          icon={X}
          onPress={() => onChange(undefined)}
        />
      </View>
      <Text variant="secondary">
        {joinDetails(value.signerName, formatDateValue("datetime", value.signedAt))}
      </Text>
    </View>
  );
}
