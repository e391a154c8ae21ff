import type { DataFlag } from "@rockhead/formats/project-data";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import { useCommand } from "../queries/use-command";
import { useSession } from "../services/session-context";
import { openRowEditor } from "./open-row-editor";
import { PagedGroup } from "./paged-group";

interface FlagGroupProps {
  readonly title: string;
  readonly footnote?: string;
  readonly flags: readonly DataFlag[];
  /** The flagged rows are not saved yet, so they cannot be opened. */
  readonly isPreview?: boolean;
}

/** What an import or an export flagged. Each entry opens its record or location. */
export function FlagGroup({ title, footnote, flags, isPreview }: FlagGroupProps): ReactElement {
  const { store } = useSession();
  const openFlaggedRow = useCommand(async ({ locationId, recordId }: DataFlag) => {
    const row = await (recordId
      ? store.records.findRecord(recordId)
      : store.locations.findLocation(locationId));
    if (row) openRowEditor(row);
  });
  return (
    <PagedGroup
      title={title}
      footnote={footnote}
      items={flags}
      renderRow={(flag) => (
        <ListRow
          title={flag.locId}
          subtitle={flag.message}
          onPress={isPreview ? undefined : () => openFlaggedRow.mutate(flag)}
        />
      )}
    />
  );
}
