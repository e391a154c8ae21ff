import { formatCount } from "@rockhead/domain/numbers";
import { Columns } from "@rockhead/ui/columns";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Notice } from "@rockhead/ui/notice";
import { ScrollBody } from "@rockhead/ui/scroll-body";
import { useNavigation } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactElement, useEffect } from "react";

import { FlagGroup } from "../../../components/flag-group";
import type { ExportResult } from "../run-export";
import type { ExportController } from "../use-export-controller";

interface ExportReportProps {
  readonly report: ExportResult;
  readonly controller: ExportController;
}

/** The rows that break an AGS rule, or the photos that a ZIP lacks. */
export function ExportReport({
  report: { fileName, flags, isShared },
  controller,
}: ExportReportProps): ReactElement {
  const navigation = useNavigation();
  const { startExport } = controller;
  const isAgs = controller.choice.extension === "ags";

  // The screen regains focus when the user returns from correcting a flagged row.
  useEffect(() => {
    if (isAgs) return navigation.addListener("focus", () => startExport("never"));
  }, [navigation, isAgs, startExport]);

  if (flags.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="No problems left"
        message="The file is ready to export."
      />
    );
  }
  const message = isAgs
    ? `${formatCount(flags.length, "entry breaks", "entries break")} the AGS rules, so the client’s checker will report errors.`
    : `${formatCount(flags.length, "photo was", "photos were")} left out. Export again with signal, once the crews have synced.`;
  return (
    <ScrollBody>
      <Notice tone="warning" message={message} />
      <Columns
        start={
          <ListGroup title="File">
            <ListRow
              icon={FileText}
              title={fileName}
              subtitle={isShared ? "Exported" : "Not exported yet"}
            />
          </ListGroup>
        }
        end={
          <FlagGroup
            title={isAgs ? "Problems" : "Photos left out"}
            footnote={
              isAgs ? "Open one to correct it. Exporting anyway leaves nothing out." : undefined
            }
            flags={flags}
          />
        }
      />
    </ScrollBody>
  );
}
