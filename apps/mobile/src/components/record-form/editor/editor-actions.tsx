import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { IconButton } from "@rockhead/ui/icon-button";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import Camera from "lucide-react-native/icons/camera";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";

import { useFormSlice } from "../state/form-context";
import { takesPhotos } from "./editor-presentation";
import type { EditorController } from "./use-editor-controller";

interface EditorActionsProps {
  readonly controller: EditorController;
  readonly offersNext: boolean;
  readonly isInPane?: boolean;
}

/** While a field is active, the arrow buttons replace Save, which moves to the header. */
export function EditorActionBar({
  controller,
  offersNext,
  isInPane,
}: EditorActionsProps): ReactElement {
  const { form, saveAndClose, saveAndContinue } = controller;
  const isTyping = useIsTyping();
  return (
    <ActionBar isInPane={isInPane}>
      {isTyping && (
        <>
          <IconButton
            variant="soft"
            label="Previous field"
            icon={ChevronUp}
            onPress={() => form.moveFocus(-1)}
          />
          <IconButton
            variant="soft"
            label="Next field"
            icon={ChevronDown}
            onPress={() => form.moveFocus(1)}
          />
        </>
      )}
      {offersNext && !isTyping && (
        <Button variant="soft" label="Save" className="min-w-30" onPress={saveAndClose} />
      )}
      {offersNext ? (
        <Button label="Save & next" icon={ArrowDown} className="flex-1" onPress={saveAndContinue} />
      ) : (
        <Button label="Save" className="flex-1" onPress={saveAndClose} />
      )}
    </ActionBar>
  );
}

export function EditorHeaderActions({ controller, offersNext }: EditorActionsProps): ReactElement {
  const isTyping = useIsTyping();
  const hasCamera = useFormSlice(({ source }) => takesPhotos(source.table));
  return (
    <>
      {offersNext && isTyping && (
        <Button variant="plain" size="compact" label="Save" onPress={controller.saveAndClose} />
      )}
      {hasCamera && <IconButton label="Take photo" icon={Camera} onPress={controller.takePhoto} />}
    </>
  );
}

function useIsTyping(): boolean {
  return useFormSlice(({ activeInputId }) => activeInputId !== null);
}
