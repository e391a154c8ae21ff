import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScreenLoader } from "../../../components/screen-loader";
import { readDraft, type StoredDraft } from "../../../queries/use-draft";
import { useRemoteQuery } from "../../../queries/use-remote-query";
import { useSession } from "../../../services/session-context";
import { getLocalEditsKey, type LocalEdits, type PackHistory } from "../pack-draft";
import { fetchPackHistory } from "../pack-draft-store";
import { PackEditorContext } from "./editor-context";
import { usePackEditorController } from "./use-pack-editor-controller";

interface EditorStackProps {
  readonly history: PackHistory;
  readonly storedEdits: StoredDraft<LocalEdits> | null;
}

/** Holds one draft for all of the editor's screens. */
export function PackEditorLayout(): ReactElement {
  const { packId } = useLocalSearchParams<{ packId: string }>();
  const { store } = useSession();
  const query = useRemoteQuery(["packEditor", packId], async (api) => ({
    history: await fetchPackHistory(api, packId),
    storedEdits: await readDraft<LocalEdits>(store, getLocalEditsKey(packId)),
  }));
  return (
    <ScreenLoader title="Pack" query={query}>
      {(data) => <EditorStack key={packId} {...data} />}
    </ScreenLoader>
  );
}

function EditorStack({ history, storedEdits }: EditorStackProps): ReactElement {
  return (
    <PackEditorContext value={usePackEditorController(history, storedEdits)}>
      <Stack screenOptions={{ headerShown: false }} />
    </PackEditorContext>
  );
}
