import { Button } from "@rockhead/ui/button";
import { useToast } from "@rockhead/ui/toast";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";

import { getNextVersion, isDraftStale } from "../../../pack-draft";
import { useOpenEditorRoute, usePackEditor } from "../../editor-context";
import { useDraftRequest } from "../../use-draft-request";

export function DraftActionBar({ size }: { readonly size: "regular" | "compact" }): ReactElement {
  const { pack, draft, draftStore } = usePackEditor();
  const openRoute = useOpenEditorRoute();
  const showToast = useToast();
  const save = useDraftRequest(async () => {
    await draftStore.saveDraft();
    showToast({ message: "Draft saved. Crews see it once it’s published." });
  });

  function saveDraft(): void {
    // A blank name is the one problem that the server refuses in a draft.
    if (pack.name.trim() === "") openRoute("settings");
    else save.mutate();
  }

  return (
    <>
      {draft.localEdits && (
        <Button
          label="Save draft"
          variant="soft"
          size={size}
          isBusy={save.isPending}
          isDisabled={isDraftStale(draft)}
          onPress={saveDraft}
          className="shrink"
        />
      )}
      <Button
        label={`Publish v${getNextVersion(draft)}`}
        icon={Upload}
        size={size}
        isDisabled={save.isPending}
        onPress={() => openRoute("publish")}
        className="shrink grow"
      />
    </>
  );
}
