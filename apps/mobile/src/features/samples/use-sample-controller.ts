import { listContainerNumbers } from "@rockhead/client-core/printing";
import { buildLabelContent, type LabelContent } from "@rockhead/domain/labels";
import { useState } from "react";

import { openRecordForm } from "../../components/record-form/open-record-form";
import type { RecordScope } from "../../queries/scopes";
import { useCommand } from "../../queries/use-command";
import { useServices, useSettings } from "../../services/app-context";
import { useSessionServices } from "../../services/session-services";

interface SampleController {
  /** The label of the first container. */
  readonly labelContent: LabelContent;
  readonly containerNumbers: readonly number[];
  readonly isChoosingContainers: boolean;
  /** Prints the only label, or asks which of several to print. */
  requestPrint(): void;
  printLabels(containerNumbers: readonly number[]): void;
  cancelPrint(): void;
  editSample(): void;
}

export function useSampleController({ project, location, record }: RecordScope): SampleController {
  const { haptics } = useServices();
  const { depthUnit } = useSettings();
  const { printQueue } = useSessionServices();
  const [isChoosingContainers, setIsChoosingContainers] = useState(false);
  const containerNumbers = listContainerNumbers(record);

  const print = useCommand(async (chosenNumbers: readonly number[]) => {
    setIsChoosingContainers(false);
    await printQueue.enqueueLabels(record.id, chosenNumbers);
    haptics.signalSuccess();
  });

  return {
    labelContent: buildLabelContent(
      { project, location, sample: record, containerNumber: 1 },
      depthUnit,
    ),
    containerNumbers,
    isChoosingContainers,
    requestPrint() {
      if (containerNumbers.length > 1) setIsChoosingContainers(true);
      else print.mutate(containerNumbers);
    },
    printLabels: print.mutate,
    cancelPrint: () => setIsChoosingContainers(false),
    editSample: () =>
      openRecordForm({ locationId: location.id, tableKey: record.tableKey, recordId: record.id }),
  };
}
