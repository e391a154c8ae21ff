import { Badge } from "@rockhead/ui/badge";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import type { SyncEntry } from "../sync-entries";
import type { SyncController } from "../use-sync-controller";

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
          icon={entry.icon}
          trailing={entry.badge && <Badge {...entry.badge} />}
          isSelected={entry === controller.selectedEntry}
          onPress={entry.detailKind && (() => controller.openEntry(entry))}
        />
      ))}
    </ListGroup>
  );
}
