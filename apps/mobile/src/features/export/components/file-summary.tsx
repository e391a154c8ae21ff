import type { Project } from "@rockhead/api-client";
import type { LocationOutline } from "@rockhead/client-core/locations";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";

import { StatGrid } from "../../../components/stat-grid";
import { useServices } from "../../../services/app-context";
import { type FileExtension, getFileName } from "../../../services/share-file";
import { getExportTitle, listStatusCounts } from "../export-presentation";

const CONTENT_NOTES: Readonly<Record<FileExtension, string>> = {
  ags: "AGS 4.1.1, without photos. Rows that break its rules are listed before it’s sent.",
  zip: "Photos are in a folder for each location, named by depth.",
  pdf: "Each location starts on a new sheet.",
};

interface FileSummaryProps {
  readonly project: Project;
  readonly extension: FileExtension;
  readonly locations: readonly LocationOutline[];
}

/** The file that an export of `locations` makes. */
export function FileSummary({ project, extension, locations }: FileSummaryProps): ReactElement {
  const { clock } = useServices();
  const title = getExportTitle(project, locations, clock.getCurrentTime());
  return (
    <>
      <ListGroup title="File">
        <ListRow
          icon={FileText}
          title={getFileName({ title, extension })}
          subtitle={CONTENT_NOTES[extension]}
        />
      </ListGroup>
      <StatGrid stats={listStatusCounts(locations)} />
    </>
  );
}
