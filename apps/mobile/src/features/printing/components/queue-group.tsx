import type { PrintJob } from "@rockhead/client-core/printing";
import { formatCount } from "@rockhead/domain/numbers";
import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { useToast } from "@rockhead/ui/toast";
import CircleCheck from "lucide-react-native/icons/circle-check";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";

import { QueryBoundary } from "../../../components/query-boundary";
import { joinDetails } from "../../../presentation/details";
import { useCommand } from "../../../queries/use-command";
import { usePrintQueueQuery } from "../../../queries/use-print-queue";
import { useSettings } from "../../../services/app-context";
import { useSessionServices } from "../../../services/session-services";
import { useRequeueJob } from "../use-requeue-job";
import { JobRow } from "./job-row";
import { NextLabel } from "./next-label";

const MAX_ROW_COUNT = 50;

export function QueueGroup({ jobCount }: { readonly jobCount: number }): ReactElement {
  const { printQueue } = useSessionServices();
  const isTablet = usePaneCount() > 1;
  const showToast = useToast();
  const query = usePrintQueueQuery(["jobs"], (queue) => queue.listJobs(MAX_ROW_COUNT));
  const restoreJob = useRequeueJob();
  const removeJob = useCommand(async (job: PrintJob) => {
    await printQueue.removeJob(job.id);
    showToast({
      message: "Label removed",
      action: { label: "Undo", onPress: () => restoreJob(job) },
    });
  });
  const hiddenCount = jobCount - MAX_ROW_COUNT;

  return (
    <QueryBoundary query={query}>
      {(jobs) => (
        <>
          {isTablet && <NextLabel job={jobs[0]} />}
          <ListGroup
            title={joinDetails("Print queue", jobCount > 0 && formatCount(jobCount, "label"))}
          >
            {jobs.map((job) => (
              <JobRow
                key={job.id}
                job={job}
                hasFailed={job.error !== null}
                action={{ label: "Remove", icon: X, onPress: () => removeJob.mutate(job) }}
              />
            ))}
            {hiddenCount > 0 && (
              <ListRow title={`and ${hiddenCount} more`} color="muted-foreground" />
            )}
            {jobs.length > 1 && <ClearQueueRow jobCount={jobCount} />}
            {jobs.length === 0 && <EmptyQueueRow />}
          </ListGroup>
        </>
      )}
    </QueryBoundary>
  );
}

function ClearQueueRow({ jobCount }: { readonly jobCount: number }): ReactElement {
  const { printQueue } = useSessionServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearQueue = useCommand(() => printQueue.removeAllJobs());
  return (
    <>
      <ListRow
        title="Remove all"
        color="primary"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${formatCount(jobCount, "label")}?`}
          message="The samples are kept. You can print each label later from its sample."
          confirmLabel="Remove labels"
          isDestructive
          isBusy={clearQueue.isPending}
          onConfirm={clearQueue.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function EmptyQueueRow(): ReactElement {
  const { isAutoPrintOn } = useSettings();
  return (
    <ListRow
      icon={CircleCheck}
      title="No labels waiting"
      subtitle={
        isAutoPrintOn ? "Saving a sample queues its label" : "Open a sample to print its label"
      }
    />
  );
}
