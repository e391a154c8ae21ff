import { Button } from "@rockhead/ui/button";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { TextField } from "@rockhead/ui/text-field";
import { type ReactElement, useState } from "react";

interface CodeEntrySheetProps {
  readonly onSubmit: (barcode: string) => void;
  readonly onClose: () => void;
}

export function CodeEntrySheet({ onSubmit, onClose }: CodeEntrySheetProps): ReactElement {
  return (
    <Sheet title="Type the code" onClose={onClose}>
      <CodeEntryForm onSubmit={onSubmit} />
    </Sheet>
  );
}

function CodeEntryForm({ onSubmit }: Pick<CodeEntrySheetProps, "onSubmit">): ReactElement {
  const [text, setText] = useState("");
  const barcode = text.trim();

  function submitCode(): void {
    if (barcode !== "") onSubmit(barcode);
  }

  return (
    <SheetBody>
      <TextField
        label="Code"
        hint="It’s printed under the bars, like P01-BH1-S3."
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
      />
      <Button label="Use code" isDisabled={barcode === ""} onPress={submitCode} />
    </SheetBody>
  );
}
