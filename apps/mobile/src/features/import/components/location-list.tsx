import type { ImportChange } from "@rockhead/formats/import-plan";
import { Badge } from "@rockhead/ui/badge";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import { PagedGroup } from "../../../components/paged-group";
import { formatCoordinates } from "../../../presentation/positions";

interface LocationListProps {
  readonly changes: readonly ImportChange[];
}

/** The locations that an import adds or updates, with their positions as they were read. */
export function LocationList({ changes }: LocationListProps): ReactElement {
  return (
    <PagedGroup
      title="New and changed locations"
      items={changes.filter((change) => change.rowType === "location")}
      renderRow={({ before, after }) => (
        <ListRow
          title={after.locId}
          subtitle={formatCoordinates(after)}
          trailing={<Badge label={before ? "Changed" : "New"} tone={before ? "neutral" : "info"} />}
        />
      )}
    />
  );
}
