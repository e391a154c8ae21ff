import type { StoredPhoto } from "@rockhead/client-core/storage";
import { Button } from "@rockhead/ui/button";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { TextField } from "@rockhead/ui/text-field";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { ErrorNotice } from "../../../components/error-notice";
import { useServices } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import { MAX_CAPTION_LENGTH } from "../caption-limit";

interface CaptionSheetProps {
  readonly photo: StoredPhoto;
  readonly onClose: () => void;
}

/** Closing the sheet also saves, so a stray touch outside it loses no text. */
export function CaptionSheet({ photo, onClose }: CaptionSheetProps): ReactElement {
  const { store } = useSession();
  const { haptics } = useServices();
  const [before] = useState(photo);
  const [caption, setCaption] = useState(photo.caption);
  const save = useMutation({
    mutationFn: () =>
      store.saveChanges([
        { rowType: "photo", before, after: { ...before, caption: caption.trim() } },
      ]),
    onSuccess() {
      haptics.signalSuccess();
      onClose();
    },
    onError: () => haptics.signalFailure(),
  });
  const savesOnClose = caption !== before.caption && !save.isError;

  return (
    <Sheet title="Edit caption" onClose={savesOnClose ? () => save.mutate() : onClose}>
      <SheetBody>
        <TextField
          label="Caption"
          isLabelHidden
          defaultValue={before.caption}
          onChangeText={setCaption}
          maxLength={MAX_CAPTION_LENGTH}
          multiline
          autoFocus
        />
        <ErrorNotice error={save.error} />
        <Button label="Save caption" isBusy={save.isPending} onPress={save.mutate} />
      </SheetBody>
    </Sheet>
  );
}
