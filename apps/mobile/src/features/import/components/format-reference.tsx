import { mergeTables, type VersionedPack } from "@rockhead/formats/project-data";
import { Badge } from "@rockhead/ui/badge";
import { Columns } from "@rockhead/ui/columns";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";

import { PagedGroup } from "../../../components/paged-group";

const CSV_COLUMN_HINTS = {
  "Location ID": "Or Hole ID, Borehole, Name, Point",
  Type: "Or Hole type, Method",
  Activity: "Its code or name in this project’s pack",
  "Easting and Northing": "Or E and N, X and Y",
  "Latitude and Longitude": "Decimal, or degrees, minutes and seconds",
  "Ground level": "Or Level, Elevation, GL, Z",
  "Planned depth": "Or Target depth, Proposed depth",
  "Final depth": "Or Total depth",
};

/** What an import reads from each format into a project that uses `pack`. */
export function FormatReference({ pack }: { readonly pack: VersionedPack }): ReactElement {
  const tables = mergeTables({ packs: [pack], records: [] });
  const groups = [{ label: "Locations", agsGroup: "LOCA" }, ...tables].flatMap(
    ({ label, agsGroup }) => (agsGroup ? { label, agsGroup } : []),
  );
  return (
    <Columns
      start={
        <ListGroup
          title="Columns read from CSV"
          footnote="Lengths are in metres, unless the heading says (ft)."
        >
          {Object.entries(CSV_COLUMN_HINTS).map(([heading, hint]) => (
            <ListRow key={heading} title={heading} subtitle={hint} />
          ))}
        </ListGroup>
      }
      end={
        <PagedGroup
          title="Groups read from AGS4"
          items={groups}
          renderRow={({ label, agsGroup }) => (
            <ListRow title={label} trailing={<Badge label={agsGroup} />} />
          )}
        />
      }
    />
  );
}
