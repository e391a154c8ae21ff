import type { LogRecord } from "@rockhead/api-client";
import type { PrintJobSummary } from "@rockhead/client-core/printing";
import type { LabelRenderResult } from "@rockhead/domain/labels";
import { findOutdatedBarcode, isLabelOutdated } from "@rockhead/domain/records";
import type { Tone } from "@rockhead/ui/tone";

import { formatDayAndTime } from "../../presentation/dates";
import { joinDetails } from "../../presentation/details";

export type LabelRecoveryAction =
  "changeSize" | "editSample" | "pairPrinter" | "retry" | "openQueue" | "reprint";

export interface LabelStatusInput {
  readonly sample: LogRecord;
  readonly renderResult: LabelRenderResult;
  /** The queued labels of `sample`. */
  readonly jobs: PrintJobSummary;
  readonly isPaired: boolean;
  readonly isPrinting: boolean;
  readonly now: Date;
}

interface LabelStatus {
  readonly tone: Tone;
  readonly message: string;
  readonly recoveryAction?: LabelRecoveryAction;
}

/** The most urgent fact about a sample's label. */
export function getLabelStatus(input: LabelStatusInput): LabelStatus {
  const { sample, renderResult, jobs, now } = input;
  if (renderResult.status !== "rendered") {
    const hasLargerSize = renderResult.status === "tooSmall" && renderResult.requiredSize !== null;
    return {
      tone: "warning",
      message: renderResult.message,
      recoveryAction: hasLargerSize ? "changeSize" : "editSample",
    };
  }
  if (jobs.jobCount > 0) return getQueuedStatus(input);
  if (isLabelOutdated(sample)) {
    const printedBarcode = findOutdatedBarcode(sample);
    const cause =
      printedBarcode === undefined
        ? "The sample changed after its label was printed."
        : `The printed label reads ${printedBarcode}.`;
    return {
      tone: "warning",
      message: `${cause} It still scans, but it’s out of date.`,
      recoveryAction: "reprint",
    };
  }
  if (sample.labelPrintedAt === null) return { tone: "neutral", message: "Label not printed yet" };
  return {
    tone: "success",
    message: joinDetails("Label printed", formatDayAndTime(sample.labelPrintedAt, now)),
  };
}

function getQueuedStatus({ jobs, isPaired, isPrinting }: LabelStatusInput): LabelStatus {
  const queuedText = jobs.jobCount === 1 ? "Label queued" : `${jobs.jobCount} labels queued`;
  if (!isPaired) {
    return {
      tone: "info",
      message: `${queuedText}. No printer is paired.`,
      recoveryAction: "pairPrinter",
    };
  }
  if (isPrinting) return { tone: "info", message: "Printing…" };
  if (jobs.error !== null)
    return { tone: "critical", message: jobs.error, recoveryAction: "retry" };
  return { tone: "info", message: `${queuedText}.`, recoveryAction: "openQueue" };
}
