import { Badge } from "@rockhead/ui/badge";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FolderLock from "lucide-react-native/icons/folder-lock";
import GitMerge from "lucide-react-native/icons/git-merge";
import Image from "lucide-react-native/icons/image";
import Layers from "lucide-react-native/icons/layers";
import MapPin from "lucide-react-native/icons/map-pin";
import Package from "lucide-react-native/icons/package";
import type { ReactElement } from "react";

import type { SyncEntry } from "../sync-entries";
import type { SyncController } from "../use-sync-controller";

const ENTRY_ICONS = {
  position: MapPin,
  rejection: CloudAlert,
  omission: Ellipsis,
  pack: Package,
  hiddenProject: FolderLock,
  rows: Layers,
  photos: Image,
  failedSync: CloudOff,
  finishedSync: CircleCheck,
  mergedSync: GitMerge,
};

interface EntryGroupProps {
  readonly title: string;
  readonly entries: readonly SyncEntry[];
  readonly controller: SyncController;
}

export function EntryGroup({ title, entries, controller }: EntryGroupProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <ListGroup title={title}>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={entry.title}
          subtitle={entry.subtitle}
          icon={ENTRY_ICONS[entry.kind]}
          trailing={
            entry.badge && (
              <Badge {...entry.badge} icon={entry.badge.tone === "success" ? Check : undefined} />
            )
          }
          isSelected={entry === controller.selectedEntry}
          onPress={entry.detailKind && (() => controller.openEntry(entry))}
        />
      ))}
    </ListGroup>
  );
}
