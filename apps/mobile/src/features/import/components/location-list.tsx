import { formatDepth } from "@rockhead/domain/units";
import type { ImportChange } from "@rockhead/formats/import-plan";
import { Badge } from "@rockhead/ui/badge";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import { PagedGroup } from "../../../components/paged-group";
import { joinDetails } from "../../../presentation/details";
import { formatCoordinates } from "../../../presentation/positions";
import { useSettings } from "../../../services/app-context";

interface LocationListProps {
  readonly changes: readonly ImportChange[];
}

/** The locations that an import adds or updates, with their positions and levels as they were read. */
export function LocationList({ changes }: LocationListProps): ReactElement {
  const { depthUnit } = useSettings();
  return (
    <PagedGroup
      title="New and changed locations"
      items={changes.filter((change) => change.rowType === "location")}
      renderRow={({ before, after }) => (
        <ListRow
          title={after.locId}
          subtitle={joinDetails(
            formatCoordinates(after),
            after.groundLevel !== null && `level ${formatDepth(after.groundLevel, depthUnit)}`,
          )}
          trailing={<Badge label={before ? "Changed" : "New"} tone={before ? "neutral" : "info"} />}
        />
      )}
    />
  );
}
