import { toPackDefinition } from "@rockhead/domain/pack-edits";
import { Button } from "@rockhead/ui/button";
import type { ReactElement } from "react";

import { usePackEditor } from "../../editor-context";

/** Discards the unsaved changes if there are any, or else the saved draft's. */
export function RevertButton(): ReactElement | null {
  const { draft, changeCount, editPack, discardLocalEdits } = usePackEditor();
  const publishedPack = draft.publishedVersions.at(-1);

  if (draft.localEdits) {
    const discardEdits = (): void => discardLocalEdits("Unsaved changes discarded");
    return (
      <Button
        label="Discard unsaved changes"
        variant="plain"
        size="compact"
        onPress={discardEdits}
      />
    );
  }
  if (!publishedPack || changeCount === 0) return null;
  return (
    <Button
      label={`Start again from v${publishedPack.version}`}
      variant="plain"
      size="compact"
      onPress={() => editPack(() => toPackDefinition(publishedPack), "Draft changes removed")}
    />
  );
}
