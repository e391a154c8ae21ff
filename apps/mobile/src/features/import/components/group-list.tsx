import type { GroupPreview } from "@rockhead/formats/import-plan";
import { Badge } from "@rockhead/ui/badge";
import { Button } from "@rockhead/ui/button";
import { ListRow } from "@rockhead/ui/list-row";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { type ReactElement, useState } from "react";

import { PagedGroup } from "../../../components/paged-group";
import { describeOutcomes } from "../import-presentation";
import { HeadingList } from "./heading-list";

interface GroupListProps {
  readonly groups: readonly GroupPreview[];
  readonly isSaved: boolean;
}

/** An AGS file's groups with their row counts. Each opens the counts of its headings. */
export function GroupList({ groups, isSaved }: GroupListProps): ReactElement {
  const [openGroup, setOpenGroup] = useState<GroupPreview | null>(null);

  function renderGroup(group: GroupPreview): ReactElement {
    const hasHeadings = group.headings.length > 0;
    return (
      <ListRow
        title={group.label ?? group.name}
        subtitle={describeOutcomes(group.rowCounts, isSaved)}
        trailing={group.label !== null && <Badge label={group.name} />}
        hasChevron={hasHeadings}
        onPress={hasHeadings ? () => setOpenGroup(group) : undefined}
      />
    );
  }

  return (
    <>
      <PagedGroup
        title="In this file"
        items={groups.filter(({ label }) => label !== null)}
        renderRow={renderGroup}
      />
      <PagedGroup
        title="Groups not imported"
        footnote="This project’s pack has no table for them."
        items={groups.filter(({ label }) => label === null)}
        renderRow={renderGroup}
      />
      {openGroup && (
        <Sheet title={openGroup.label ?? openGroup.name} onClose={() => setOpenGroup(null)}>
          <SheetBody>
            <HeadingList group={openGroup} isSaved={isSaved} />
            <Button label="Done" variant="soft" onPress={() => setOpenGroup(null)} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
