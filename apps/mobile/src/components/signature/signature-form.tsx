import type { SignatureValue } from "@rockhead/api-client";
import { Button } from "@rockhead/ui/button";
import { SheetBody } from "@rockhead/ui/sheet";
import { Text } from "@rockhead/ui/text";
import { TextField } from "@rockhead/ui/text-field";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { MAX_NAME_LENGTH } from "../../presentation/text-checks";
import { useServices } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import { SignaturePad } from "./signature-pad";

interface SignatureFormProps {
  readonly onSign: (signature: SignatureValue) => void;
}

export function SignatureForm({ onSign }: SignatureFormProps): ReactElement {
  const { clock } = useServices();
  const { user } = useSession();
  const [path, setPath] = useState("");
  const [nameText, setNameText] = useState(user.displayName);
  const signerName = nameText.trim();

  return (
    <SheetBody>
      <TextField
        label="Name of the person signing"
        value={nameText}
        onChangeText={setNameText}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
      />
      <View className="gap-1">
        <Text variant="label">Sign in the box</Text>
        <SignaturePad path={path} onChangePath={setPath} />
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="soft"
          label="Start again"
          isDisabled={path === ""}
          onPress={() => setPath("")}
        />
        <Button
          label="Done"
          className="flex-1"
          isDisabled={path === "" || signerName === ""}
          onPress={() =>
            onSign({ path, signerName, signedAt: clock.getCurrentTime().toISOString() })
          }
        />
      </View>
    </SheetBody>
  );
}
