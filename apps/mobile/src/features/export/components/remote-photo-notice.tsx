import type { LocalStore } from "@rockhead/client-core/storage";
import { formatCount } from "@rockhead/domain/numbers";
import { Notice } from "@rockhead/ui/notice";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";

import { useLocalQuery } from "../../../queries/use-local-query";
import { useIsOnline } from "../../../services/use-is-online";
import type { ExportChoice } from "../use-export-controller";

interface RemotePhotoNoticeProps {
  readonly projectId: string;
  readonly choice: ExportChoice;
}

export function RemotePhotoNotice(props: RemotePhotoNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { data: photoCount } = useLocalQuery(
    ["remotePhotoCount", props],
    (store) => countRemotePhotos(store, props),
    { keepsPreviousData: true },
  );
  if (!photoCount) return null;
  const summary = `${formatCount(photoCount, "photo is", "photos are")} not on this device`;
  return isOnline ? (
    <Notice icon={CloudDownload} message={`${summary} and will be downloaded.`} />
  ) : (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={`You’re offline. ${summary} and will be listed but left out.`}
    />
  );
}

async function countRemotePhotos(
  { photos }: LocalStore,
  { projectId, choice }: RemotePhotoNoticeProps,
): Promise<number> {
  const photoLists = await Promise.all(
    choice.isWholeProject
      ? [photos.listProjectPhotos(projectId)]
      : choice.locationIds.map((locationId) => photos.listLocationPhotos(locationId)),
  );
  return photoLists.flat().filter(({ localUri }) => localUri === null).length;
}
