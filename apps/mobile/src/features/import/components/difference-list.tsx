import { formatInteger } from "@rockhead/domain/numbers";
import type { DifferencePolicy } from "@rockhead/formats/import-plan";
import type { DataFlag } from "@rockhead/formats/project-data";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import { PagedGroup } from "../../../components/paged-group";

const TITLES: Readonly<Record<DifferencePolicy, string>> = {
  keepProject: "Differences left out",
  useFile: "Differences taken from the file",
};

interface DifferenceListProps {
  readonly differences: readonly DataFlag[];
  readonly policy: DifferencePolicy;
}

export function DifferenceList({ differences, policy }: DifferenceListProps): ReactElement {
  return (
    <PagedGroup
      title={`${TITLES[policy]} · ${formatInteger(differences.length)}`}
      items={differences}
      renderRow={({ locId, message }) => <ListRow title={locId} subtitle={message} />}
    />
  );
}
