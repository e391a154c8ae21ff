import type { LogRecord } from "@rockhead/api-client";
import type { LabelContent } from "@rockhead/domain/labels";
import { renderLabel } from "@rockhead/formats/zpl";
import type { Action } from "@rockhead/ui/button";
import { Notice } from "@rockhead/ui/notice";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ErrorNotice } from "../../../components/error-notice";
import { usePrintQueueQuery } from "../../../queries/use-print-queue";
import { usePrinterPairing, useServices, useSettings } from "../../../services/app-context";
import { useSessionServices } from "../../../services/session-services";
import { getLabelStatus, type LabelRecoveryAction } from "../label-status";

interface LabelNoticeProps {
  readonly sample: LogRecord;
  readonly content: LabelContent;
  readonly onEdit: () => void;
  readonly onReprint: () => void;
}

export function LabelNotice({
  sample,
  content,
  onEdit,
  onReprint,
}: LabelNoticeProps): ReactElement {
  const { clock } = useServices();
  const { labelSize } = useSettings();
  const { printQueue } = useSessionServices();
  const isPaired = useStore(usePrinterPairing().state, (state) => state.pairedPrinter !== null);
  const isPrinting = useStore(printQueue.state, (state) => state.isPrinting);
  const { data: jobs, error } = usePrintQueueQuery(["sampleSummary", sample.id], (queue) =>
    queue.getSampleSummary(sample.id),
  );
  if (!jobs) return <ErrorNotice error={error} />;

  const { tone, message, recoveryAction } = getLabelStatus({
    sample,
    renderResult: renderLabel(content, labelSize),
    jobs,
    isPaired,
    isPrinting,
    now: clock.getCurrentTime(),
  });
  const actions: Record<LabelRecoveryAction, Action> = {
    changeSize: { label: "Change label size", onPress: openPrinterScreen },
    editSample: { label: "Edit the sample", onPress: onEdit },
    pairPrinter: { label: "Pair a printer", onPress: openPrinterScreen },
    retry: { label: "Try again", onPress: () => void printQueue.printJobs() },
    openQueue: { label: "Open the print queue", onPress: openPrinterScreen },
    reprint: { label: "Print a new label", onPress: onReprint },
  };
  return (
    <Notice tone={tone} message={message} actions={recoveryAction && [actions[recoveryAction]]} />
  );
}

function openPrinterScreen(): void {
  router.push("/printer");
}
