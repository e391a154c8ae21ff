import type { SyncProgress } from "@rockhead/client-core/sync";
import { formatInteger } from "@rockhead/domain/numbers";
import { Card } from "@rockhead/ui/card";
import { Icon } from "@rockhead/ui/icon";
import { ProgressBar } from "@rockhead/ui/progress-bar";
import { Text } from "@rockhead/ui/text";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { usePhotoUploadStatus } from "../../../queries/use-photo-uploads";
import { useSyncStatus } from "../../../queries/use-sync";
import { useIsOnline } from "../../../services/use-is-online";
import type { SyncOverview } from "../read-sync-overview";
import { summarizeStatus } from "../status-presentation";
import { SyncErrorNotice } from "./sync-error-notice";

export function StatusCard({
  overview: { pending, blockedCount },
}: {
  readonly overview: SyncOverview;
}): ReactElement {
  const sync = useSyncStatus();
  const uploads = usePhotoUploadStatus();
  const isOnline = useIsOnline();
  const { title, message, progress, errorCode, isSynced } = summarizeStatus({
    sync,
    uploads,
    pending,
    blockedCount,
    isOnline,
  });
  const { completedCount, totalCount } = progress ?? {
    completedCount: isSynced ? 1 : 0,
    totalCount: 1,
  };

  return (
    <Card tabIndex={0}>
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {progress && <Text variant="strong">{formatProgress(progress)}</Text>}
        {isSynced && <Icon glyph={CircleCheck} color="success" />}
      </View>
      {errorCode ? (
        <SyncErrorNotice code={errorCode} />
      ) : (
        <>
          <ProgressBar label="Sync progress" value={completedCount} total={totalCount} />
          <Text variant="secondary">{message}</Text>
        </>
      )}
    </Card>
  );
}

function formatProgress({ completedCount, totalCount }: SyncProgress): string {
  return `${formatInteger(completedCount)} of ${formatInteger(totalCount)}`;
}
