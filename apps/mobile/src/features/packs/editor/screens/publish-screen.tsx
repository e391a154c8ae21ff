import type { ConfigPack } from "@rockhead/api-client";
import { ActionBar } from "@rockhead/ui/action-bar";
import { Button } from "@rockhead/ui/button";
import { Columns } from "@rockhead/ui/columns";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Screen } from "@rockhead/ui/screen";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";

import { navigateBack } from "../../../../services/navigate-back";
import { VersionSummary } from "../../components/version-summary";
import { getNextVersion, isDraftStale } from "../../pack-draft";
import { PackDraftNotices } from "../components/draft/pack-draft-notices";
import { ProblemList } from "../components/draft/problem-list";
import { usePackEditor } from "../editor-context";
import { useDraftRequest } from "../use-draft-request";

const UPDATE_MESSAGE = "Each project is offered it on Sync. Records already made keep their form.";

export function PublishScreen(): ReactElement {
  const { pack, draft, draftStore, publishedVersions, problems, changeCount } = usePackEditor();
  const publication = useDraftRequest(draftStore.publishDraft);
  const previousPack = publishedVersions.at(-1);
  const version = getNextVersion(draft);
  const isStale = isDraftStale(draft);

  if (previousPack && changeCount === 0 && !isStale) {
    return <PublishedScreen pack={previousPack} />;
  }
  return (
    <Screen title={`Publish v${version}`} subtitle={pack.name} onBack={navigateBack}>
      <ScrollBody>
        <PackDraftNotices />
        <Columns
          start={problems.length > 0 ? <ProblemList /> : <PublicationNotes version={version} />}
          end={<VersionSummary version={version} pack={pack} previousPack={previousPack} />}
        />
      </ScrollBody>
      <ActionBar>
        <Button label="Keep editing" variant="soft" onPress={navigateBack} className="shrink" />
        <Button
          label="Publish"
          icon={Upload}
          isBusy={publication.isPending}
          isDisabled={problems.length > 0 || isStale}
          onPress={publication.mutate}
          className="grow"
        />
      </ActionBar>
    </Screen>
  );
}

function PublicationNotes({ version }: { readonly version: number }): ReactElement {
  return (
    <ListGroup title="Ready to publish">
      <ListRow
        icon={CircleCheck}
        color="success"
        title="No problems"
        subtitle="Every field, formula and rule checks out."
      />
      {version > 1 ? (
        <ListRow icon={RefreshCw} title="Crews choose when to move" subtitle={UPDATE_MESSAGE} />
      ) : (
        <ListRow
          icon={Lock}
          title="A published version is fixed"
          subtitle="Later changes go out as v2. A field keeps its type and unit."
        />
      )}
    </ListGroup>
  );
}

function PublishedScreen({ pack }: { readonly pack: ConfigPack }): ReactElement {
  const { id: packId, name, version } = pack;
  return (
    <Screen title={name} onBack={navigateBack}>
      <EmptyState
        icon={CircleCheck}
        title={`Version ${version} is published`}
        message={`It has all your changes. ${version > 1 ? UPDATE_MESSAGE : "Projects can use it now."}`}
      />
      <ActionBar>
        <Button
          label="New project"
          icon={Plus}
          variant="soft"
          onPress={() => router.replace({ pathname: "/new-project", params: { packId } })}
          className="shrink"
        />
        <Button label="Done" onPress={() => router.dismissTo("/packs")} className="grow" />
      </ActionBar>
    </Screen>
  );
}
