import type { GroupPreview } from "@rockhead/formats/import-plan";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import { PagedGroup } from "../../../components/paged-group";
import { describeOutcomes } from "../import-presentation";

interface HeadingListProps {
  readonly group: GroupPreview;
  readonly isSaved: boolean;
}

export function HeadingList({ group, isSaved }: HeadingListProps): ReactElement {
  return (
    <PagedGroup
      title="Values under each heading"
      items={group.headings}
      renderRow={({ heading, valueCounts }) => (
        <ListRow title={heading} value={describeOutcomes(valueCounts, isSaved)} />
      )}
    />
  );
}
