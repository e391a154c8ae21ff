import type { StoredPhoto } from "@rockhead/client-core/storage";
import { formatLatLon } from "@rockhead/domain/coordinates";
import { Badge } from "@rockhead/ui/badge";
import { IconButton } from "@rockhead/ui/icon-button";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Notice } from "@rockhead/ui/notice";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";

import { formatDayAndTime } from "../../../presentation/dates";
import { getUploadBadge } from "../../../presentation/photos";
import { usePhotoUploadStatus } from "../../../queries/use-photo-uploads";
import { useSessionServices } from "../../../services/session-services";
import { useToday } from "../../../services/use-today";
import { CaptionSheet } from "./caption-sheet";

export function PhotoDetails({ photo }: { readonly photo: StoredPhoto }): ReactElement {
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const { caption, lat, lon } = photo;

  return (
    <>
      {photo.uploadState === "failed" && <UploadFailureNotice />}
      <ListGroup>
        <ListRow
          title={caption || "No caption"}
          color={caption ? undefined : "muted-foreground"}
          trailing={
            <IconButton label="Edit caption" icon={Pencil} onPress={() => setIsEditing(true)} />
          }
        />
        <ListRow
          title={formatDayAndTime(photo.takenAt, today)}
          subtitle={lat === null || lon === null ? "No GPS position" : formatLatLon(lat, lon)}
          trailing={<Badge {...getUploadBadge(photo)} />}
        />
      </ListGroup>
      {isEditing && <CaptionSheet photo={photo} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function UploadFailureNotice(): ReactElement {
  const { photoUploader } = useSessionServices();
  const { progress } = usePhotoUploadStatus();
  if (progress) return <Notice message="Trying the upload again…" />;
  return (
    <Notice
      tone="warning"
      message="The upload didn’t finish. The photo is safe on this device and goes with the next sync."
      actions={[{ label: "Try again now", onPress: () => void photoUploader.uploadPhotos() }]}
    />
  );
}
