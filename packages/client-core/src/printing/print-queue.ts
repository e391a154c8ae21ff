import {
  getContainerCount,
  type LabelRenderResult,
  type LabelSource,
} from "@rockhead/domain/labels";
import { createStore, type StoreApi } from "zustand/vanilla";

import { coalesceCalls, createSerialExecutor } from "../concurrency";
import type { Clock } from "../platform";
import type { LocalStore } from "../storage";
import type { LabelPrinter } from "./label-printer";
import { markLabelPrinted } from "./mark-label-printed";
import {
  createPrintJobRepository,
  type PrintJob,
  type PrintJobSummary,
} from "./print-job-repository";
import { printWithRetry } from "./print-with-retry";
import { describePrinterError } from "./printer-error";
import type { PrinterPairing } from "./printer-pairing";
import { refreshBarcode } from "./refresh-barcode";

/** Keeps a mistyped container count from using up the roll. */
const MAX_DEFAULT_LABEL_COUNT = 20;
const MAX_PRINTED_JOB_COUNT = 5;

const STORAGE_ERROR_MESSAGE =
  "The print queue could not be updated. Check that this device has free storage, then try again.";

export interface PrintQueueOptions {
  readonly store: LocalStore;
  readonly printer: LabelPrinter;
  readonly pairing: PrinterPairing;
  readonly clock: Clock;
  /** Called just before each print, so it can read the current label size and depth unit. */
  readonly renderLabel: (source: LabelSource) => LabelRenderResult;
}

export interface PrintQueueState extends PrintJobSummary {
  readonly isPrinting: boolean;
}

export interface PrintQueue {
  /** Also notifies whenever the result of `listJobs` or `getSampleSummary` may have changed. */
  readonly state: StoreApi<PrintQueueState>;
  /** The last few labels printed in this session, newest first, each listed once. */
  readonly printedJobs: StoreApi<readonly PrintJob[]>;
  /**
   * Queues a first print or a reprint of `containerNumbers`, by default the sample's first 20.
   * Resolves once the jobs are stored; printing continues in the background.
   */
  enqueueLabels(sampleId: string, containerNumbers?: readonly number[]): Promise<void>;
  /** Attempts every job, failed ones included. Never rejects: errors appear in `state`. */
  printJobs(): Promise<void>;
  /** Oldest first. */
  listJobs(limit: number, afterJobId?: number): Promise<PrintJob[]>;
  getSampleSummary(sampleId: string): Promise<PrintJobSummary>;
  removeJob(jobId: number): Promise<void>;
  removeAllJobs(): Promise<void>;
  /** Resolves once the label in progress is finished and the store can be closed. */
  stop(): Promise<void>;
}

/** Prints at start, after each `enqueueLabels`, and when a printer is paired. */
export function startPrintQueue(options: PrintQueueOptions): PrintQueue {
  const { store, printer, pairing, clock, renderLabel } = options;
  const jobs = createPrintJobRepository(store.database);
  const state = createStore<PrintQueueState>(() => ({
    jobCount: 0,
    error: null,
    isPrinting: false,
  }));
  const printedJobs = createStore<readonly PrintJob[]>(() => []);
  const runSerially = createSerialExecutor();
  let isStopped = false;

  async function enqueueLabels(
    sampleId: string,
    containerNumbers?: readonly number[],
  ): Promise<void> {
    const sample = await store.records.findRecord(sampleId);
    if (!sample) throw new Error(`No record has sampleId ${sampleId}`);
    await jobs.insertJobs(sampleId, containerNumbers ?? listContainerNumbers(sample));
    await refreshState();
    void printJobs();
  }

  const printJobs = coalesceCalls(async () => {
    await drainQueue().catch(reportStorageError);
    state.setState({ isPrinting: false });
  }, runSerially);

  async function drainQueue(): Promise<void> {
    await refreshState();
    let lastJobId = 0;
    let canContinue = true;
    while (canContinue && !isStopped && pairing.state.getState().pairedPrinter) {
      const [job] = await jobs.listJobs(1, lastJobId);
      if (!job) return;
      lastJobId = job.id;
      state.setState({ isPrinting: true });
      canContinue = await processJob(job);
      await refreshState();
    }
  }

  /** Returns false after a printer failure, which would affect every later job too. */
  async function processJob(job: PrintJob): Promise<boolean> {
    if (job.containerNumber > getContainerCount(job.sample)) {
      await jobs.deleteJob(job.id);
      return true;
    }
    const sample = await refreshBarcode(store, job);
    const label = renderLabel({ ...job, sample });
    if (label.status !== "rendered") {
      await jobs.setJobError(job.id, label.message);
      return true;
    }
    try {
      await printWithRetry(printer, label.zpl);
    } catch (error) {
      await jobs.setJobError(job.id, describePrinterError(error));
      return false;
    }
    // The job is deleted last: a crash before that prints a duplicate instead of losing a label.
    await markLabelPrinted(store, sample, clock.getCurrentTime());
    await jobs.deleteJob(job.id);
    printedJobs.setState(prependJob(job, printedJobs.getState()), true);
    return true;
  }

  async function refreshState(): Promise<void> {
    state.setState(await jobs.getSummary());
  }

  function reportStorageError(): void {
    state.setState({ error: STORAGE_ERROR_MESSAGE });
  }

  const unsubscribeFromStore = store.subscribe(() => void refreshState().catch(reportStorageError));
  const unsubscribeFromPairing = pairing.state.subscribe((current, previous) => {
    if (current.pairedPrinter !== previous.pairedPrinter) void printJobs();
  });
  void printJobs();

  return {
    state,
    printedJobs,
    enqueueLabels,
    printJobs,
    listJobs: jobs.listJobs,
    getSampleSummary: jobs.getSummary,
    removeJob: (jobId) => jobs.deleteJob(jobId).then(refreshState),
    removeAllJobs: () => jobs.deleteAllJobs().then(refreshState),
    stop() {
      isStopped = true;
      unsubscribeFromStore();
      unsubscribeFromPairing();
      return runSerially(() => Promise.resolve());
    },
  };
}

/** The containers that get a label by default. */
export function listContainerNumbers(sample: LabelSource["sample"]): number[] {
  const labelCount = Math.min(getContainerCount(sample), MAX_DEFAULT_LABEL_COUNT);
  return Array.from({ length: labelCount }, (_, index) => index + 1);
}

function prependJob(job: PrintJob, printedJobs: readonly PrintJob[]): PrintJob[] {
  const otherJobs = printedJobs.filter(
    ({ sample, containerNumber }) =>
      sample.id !== job.sample.id || containerNumber !== job.containerNumber,
  );
  return [job, ...otherJobs].slice(0, MAX_PRINTED_JOB_COUNT);
}
