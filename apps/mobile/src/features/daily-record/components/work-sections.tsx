import type { DailyRecordSection } from "@rockhead/domain/shifts";
import { TABLE_KEYS } from "@rockhead/domain/tables";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactNode } from "react";

import { PagedGroup } from "../../../components/paged-group";
import { openRecordForm } from "../../../components/record-form/open-record-form";

interface WorkSectionsProps {
  readonly locationId: string;
  readonly sections: readonly DailyRecordSection[];
}

/** The shift's records by table. Standing time comes first, since it is what a supervisor checks. */
export function WorkSections({ locationId, sections }: WorkSectionsProps): ReactNode {
  if (sections.length === 0) {
    return (
      <ListGroup title="Work done">
        <ListRow
          title="Nothing logged in this shift"
          subtitle="Records saved between its start and end are listed here."
        />
      </ListGroup>
    );
  }
  return [
    ...sections.filter(({ tableKey }) => tableKey === TABLE_KEYS.standingTime),
    ...sections.filter(({ tableKey }) => tableKey !== TABLE_KEYS.standingTime),
  ].map(({ tableKey, title, rows }) => (
    <PagedGroup
      key={tableKey}
      title={title}
      items={rows}
      renderRow={({ recordId, label, text }) => (
        <ListRow
          title={label}
          subtitle={text}
          onPress={() => openRecordForm({ locationId, tableKey, recordId })}
        />
      )}
    />
  ));
}
