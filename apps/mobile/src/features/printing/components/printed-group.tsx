import { ListGroup } from "@rockhead/ui/list-group";
import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useSessionServices } from "../../../services/session-services";
import { useRequeueJob } from "../use-requeue-job";
import { JobRow } from "./job-row";

export function PrintedGroup(): ReactElement | null {
  const printedJobs = useStore(useSessionServices().printQueue.printedJobs);
  const reprintJob = useRequeueJob();
  if (printedJobs.length === 0) return null;

  return (
    <ListGroup title="Just printed" footnote="To reprint an older label, open its sample.">
      {printedJobs.map((job) => (
        <JobRow
          key={`${job.sample.id}/${job.containerNumber}`}
          job={job}
          action={{ label: "Reprint", icon: Printer, onPress: () => reprintJob(job) }}
        />
      ))}
    </ListGroup>
  );
}
