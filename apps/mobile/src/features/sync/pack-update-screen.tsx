import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import { useToast } from "@rockhead/ui/toast";
import { useLocalSearchParams } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import PackageCheck from "lucide-react-native/icons/package-check";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { DetailFrame, DetailLoader, useCloseDetail } from "../../components/list-detail";
import { PackChangeList } from "../../components/pack-change-list";
import { joinDetails } from "../../presentation/details";
import { useCommand } from "../../queries/use-command";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSession } from "../../services/session-context";
import { useIsOnline } from "../../services/use-is-online";
import { type PackUpdate, readPackUpdate } from "./read-sync-overview";

export function PackUpdateScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <PackUpdateDetail projectId={projectId} />;
}

export function PackUpdateDetail({ projectId }: { readonly projectId: string }): ReactElement {
  const query = useLocalQuery(["packUpdate", projectId], (store) =>
    readPackUpdate(store, projectId),
  );
  return (
    <DetailLoader
      title="Pack update"
      query={query}
      emptyState={
        <EmptyState
          icon={PackageCheck}
          title="No update waiting"
          message="This project already uses the newest version of its pack."
        />
      }
    >
      {(update) => <PackUpdateOffer {...update} />}
    </DetailLoader>
  );
}

function PackUpdateOffer({ project, changes }: PackUpdate): ReactElement {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const closeDetail = useCloseDetail();
  const { code, packVersion, latestPackVersion } = project;
  const versionName = `${project.packName} v${latestPackVersion}`;
  const acceptance = useCommand(async () => {
    await sync.acceptPackVersion(project.id, latestPackVersion);
    showToast({ message: `${code} now uses ${versionName}` });
    closeDetail();
  });

  return (
    <DetailFrame
      title={versionName}
      subtitle={joinDetails(code, project.name)}
      actions={
        <Button
          label={`Accept v${latestPackVersion}`}
          isBusy={acceptance.isPending}
          onPress={() => acceptance.mutate()}
          className="flex-1"
        />
      }
    >
      <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-4 pb-6">
        {!isOnline && (
          <Notice
            tone="neutral"
            icon={CloudOff}
            message={`Accepting needs a connection. You can keep logging on v${packVersion}.`}
          />
        )}
        <Text className="px-1">
          {`Once you accept, everyone on ${code} gets the new forms for new records. Records already logged keep their forms and values.`}
        </Text>
        {changes.length > 0 ? (
          <PackChangeList title={`Changes since v${packVersion}`} changes={changes} />
        ) : (
          <Notice message={`The forms and checks are the same as in v${packVersion}.`} />
        )}
      </ScrollView>
    </DetailFrame>
  );
}
