import { createPack } from "@rockhead/api-client";
import { listPackChanges } from "@rockhead/domain/packs";
import { Button } from "@rockhead/ui/button";
import { Notice } from "@rockhead/ui/notice";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { Text } from "@rockhead/ui/text";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ErrorNotice } from "../../../../../components/error-notice";
import { PackChangeList } from "../../../../../components/pack-change-list";
import { MAX_NAME_LENGTH } from "../../../../../presentation/text-checks";
import { useSession } from "../../../../../services/session-context";
import { isDraftStale, type LocalEdits, rebaseDraft } from "../../../pack-draft";
import { usePackEditor } from "../../editor-context";

interface StaleDraftSheetProps {
  readonly localEdits: LocalEdits;
  readonly onClose: () => void;
}

export function StaleDraftNotice(): ReactElement | null {
  const { draft } = usePackEditor();
  return draft.localEdits && isDraftStale(draft) ? (
    <ComparisonOffer localEdits={draft.localEdits} />
  ) : null;
}

function ComparisonOffer({ localEdits }: { readonly localEdits: LocalEdits }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message="This pack was changed on another device while you were editing. Both sets of changes are safe until you choose."
        actions={[{ label: "Compare and choose", onPress: () => setIsOpen(true) }]}
      />
      {isOpen && <StaleDraftSheet localEdits={localEdits} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function StaleDraftSheet({
  localEdits: { base, definition },
  onClose,
}: StaleDraftSheetProps): ReactElement {
  const { api, user } = useSession();
  const { draft, draftStore, discardLocalEdits } = usePackEditor();
  const copyName = `${definition.name} (${user.displayName})`.slice(0, MAX_NAME_LENGTH);
  const copy = useMutation({
    mutationFn: () => createPack(api, { ...definition, name: copyName }),
    onSuccess: ({ name }) => discardLocalEdits(`Yours is now the pack ${name}`),
  });

  return (
    <Sheet title="Which changes do you want?" onClose={onClose}>
      <SheetBody>
        <PackChangeList title="Mine" changes={listPackChanges(base, definition)} />
        <PackChangeList title="Theirs" changes={listPackChanges(base, draft.latest)} />
        <Text variant="secondary" className="px-1">
          The next version gets the changes you keep, and not the others. Keep both leaves theirs
          here and saves yours as a separate pack.
        </Text>
        <ErrorNotice error={copy.error} />
        <View className="gap-2">
          <View className="flex-row gap-2">
            <Button
              label="Keep mine"
              variant="soft"
              onPress={() => draftStore.setState(rebaseDraft)}
              className="flex-1"
            />
            <Button
              label="Keep theirs"
              variant="soft"
              onPress={() => discardLocalEdits("Your changes discarded")}
              className="flex-1"
            />
          </View>
          <Button label="Keep both" isBusy={copy.isPending} onPress={copy.mutate} />
        </View>
      </SheetBody>
    </Sheet>
  );
}
