import path from "node:path";

import {
  createFakePrinter,
  FAKE_PRINTER_DEVICE,
  FAKE_UNSUPPORTED_DEVICE,
  type FakePrinter,
} from "@rockhead/dev/fakes/fake-printer";
import { createMemoryKeyValueStore } from "@rockhead/dev/fakes/memory-key-value-store";
import { openMemoryStore, saveNewRows, saveRecordEdit } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { openNodeSqlConnection } from "@rockhead/dev/node/device/sql-connection";
import { createCleanupStack, type CleanupStack } from "@rockhead/dev/node/system/cleanup-stack";
import { createTemporaryDirectory } from "@rockhead/dev/node/system/temporary-directory";
import { waitUntil } from "@rockhead/dev/node/system/wait-until";
import type { LabelRenderResult, LabelSource } from "@rockhead/domain/labels";

import { createPrinterPairing, startPrintQueue, type PrinterPairing, type PrintQueue } from "..";
import type { KeyValueStore } from "../../platform";
import type { LocalStore } from "../../storage";

const PRINTED_AT = "2027-01-09T10:24:00.000Z";
const PROJECT = buildProject();
const LOCATION = buildLocation(PROJECT.id);
const BARCODE_PREFIX = "P01-BH1-";

let cleanupStack: CleanupStack;
let databasePath: string;
let settingsStore: KeyValueStore;
let store: LocalStore;
let printer: FakePrinter;
let pairing: PrinterPairing;
let queue: PrintQueue;

beforeEach(async () => {
  cleanupStack = createCleanupStack();
  databasePath = path.join(await createTemporaryDirectory(cleanupStack), "test.db");
  settingsStore = createMemoryKeyValueStore();
  await launchApp();
  await store.projects.saveProject(PROJECT);
  await saveNewRows(store, [LOCATION]);
});

afterEach(async () => {
  await quitApp();
  await cleanupStack.runCleanups();
});

async function launchApp() {
  const clock = { getCurrentTime: () => new Date(PRINTED_AT) };
  store = await openMemoryStore({ connection: await openNodeSqlConnection(databasePath) });
  printer = createFakePrinter();
  pairing = createPrinterPairing(printer, settingsStore);
  await pairing.restorePairing();
  queue = startPrintQueue({ store, printer, pairing, clock, renderLabel });
}

async function quitApp() {
  await queue.stop();
  await store.close();
}

/** The ZPL is the barcode without `BARCODE_PREFIX`, and the container number. */
function renderLabel({ sample, containerNumber }: LabelSource): LabelRenderResult {
  if (!sample.barcode) return { status: "invalidBarcode", message: "No barcode" };
  const zpl = `${sample.barcode.replace(BARCODE_PREFIX, "")}/${containerNumber}`;
  return { status: "rendered", zpl };
}

function buildSampleFields(ref: string, containerCount = 1) {
  return { barcode: ref ? BARCODE_PREFIX + ref : null, values: { ref, containerCount } };
}

async function enqueueSample(ref: string, containerCount = 1) {
  const fields = buildSampleFields(ref, containerCount);
  const sample = buildRecord(LOCATION, { tableKey: "samples", ...fields });
  await saveNewRows(store, [sample]);
  await queue.enqueueLabels(sample.id);
  return sample;
}

async function pairAndPrint() {
  await pairing.pairPrinter(FAKE_PRINTER_DEVICE);
  await queue.printJobs();
}

function waitUntilEmpty() {
  return waitUntil("the queue is empty", () => queue.state.getState().jobCount === 0);
}

async function pairAndWaitForError() {
  await queue.printJobs();
  await pairing.pairPrinter(FAKE_PRINTER_DEVICE);
  return waitUntil("the queue has an error", () => queue.state.getState().error);
}

describe("queueing", () => {
  test("labels stay queued without a printer", async () => {
    const sample = await enqueueSample("S1", 2);
    await enqueueSample("S2");

    await queue.printJobs();

    expect(queue.state.getState()).toEqual({ jobCount: 3, error: null, isPrinting: false });
    expect(await queue.getSampleSummary(sample.id)).toEqual({ jobCount: 2, error: null });
  });

  test("pairing prints one label per container, oldest first", async () => {
    await enqueueSample("S1", 2);
    await enqueueSample("S2");
    await queue.printJobs();

    await pairing.pairPrinter(FAKE_PRINTER_DEVICE);
    await waitUntilEmpty();

    expect(printer.getLabels()).toEqual(["S1/1", "S1/2", "S2/1"]);
  });

  test("a job carries its project and location", async () => {
    await enqueueSample("S1");

    expect(await queue.listJobs(10)).toMatchObject([
      { project: { code: PROJECT.code, name: PROJECT.name }, location: { locId: LOCATION.locId } },
    ]);
  });

  test("a label that is already queued is not queued twice", async () => {
    const sample = await enqueueSample("S1");

    await queue.enqueueLabels(sample.id);

    expect(queue.state.getState().jobCount).toBe(1);
  });

  test("a mistyped container count queues at most 20 labels", async () => {
    await enqueueSample("S1", 1_000_000);

    expect(queue.state.getState().jobCount).toBe(20);
  });

  test("printing sets labelPrintedAt", async () => {
    const sample = await enqueueSample("S1");

    await pairAndPrint();

    expect(await store.records.findRecord(sample.id)).toMatchObject({ labelPrintedAt: PRINTED_AT });
  });

  test("one container can be reprinted", async () => {
    const sample = await enqueueSample("S1", 2);
    await pairAndPrint();

    await queue.enqueueLabels(sample.id, [2]);
    await waitUntilEmpty();

    expect(printer.getLabels()).toEqual(["S1/1", "S1/2", "S1/2"]);
  });

  test("a removed job is not printed", async () => {
    await enqueueSample("S1", 2);
    for (const job of await queue.listJobs(1)) await queue.removeJob(job.id);

    await pairAndPrint();

    expect(printer.getLabels()).toEqual(["S1/2"]);
  });
});

describe("changed samples", () => {
  test("a label has the barcode and container count at the time of printing", async () => {
    await saveRecordEdit(store, await enqueueSample("S1", 3), buildSampleFields("S9", 2));

    await pairAndPrint();

    expect(printer.getLabels()).toEqual(["S9/1", "S9/2"]);
  });

  test("a barcode replaced during the transfer still finds its sample", async () => {
    const sample = await enqueueSample("S1");
    jest
      .spyOn(printer, "print")
      .mockImplementation(() => saveRecordEdit(store, sample, buildSampleFields("S9")));

    await pairAndPrint();

    expect(await store.records.listRecordsByBarcode(PROJECT.id, "P01-BH1-S1")).toMatchObject([
      { barcode: "P01-BH1-S9", labelPrintedAt: null },
    ]);
  });

  test("a deleted sample's label is withheld until the deletion is undone", async () => {
    const deletion = await store.deleteRow("record", (await enqueueSample("S1")).id);
    await pairAndPrint();
    expect(printer.getLabels()).toEqual([]);

    await store.undoDeletion(deletion);

    expect(await queue.listJobs(10)).toHaveLength(1);
  });
});

describe("failures", () => {
  test("a failed print is retried once, then shows its error and stops the queue", async () => {
    const print = jest.spyOn(printer, "print");
    printer.injectFailure("paperOut");
    await enqueueSample("S1", 2);

    expect(await pairAndWaitForError()).toMatch(/out of labels/);
    await queue.stop();

    expect(print.mock.calls).toEqual([["S1/1"], ["S1/1"]]);
  });

  test("trying again prints the failed job and clears the error", async () => {
    printer.injectFailure("headOpen", 2);
    await enqueueSample("S1", 2);
    await pairAndWaitForError();

    await queue.printJobs();

    expect(printer.getLabels()).toEqual(["S1/1", "S1/2"]);
    expect(queue.state.getState().error).toBeNull();
  });

  test("a label that cannot be rendered does not block the next", async () => {
    await enqueueSample("");
    await enqueueSample("S2");

    await pairAndPrint();

    expect(printer.getLabels()).toEqual(["S2/1"]);
    expect(queue.state.getState()).toMatchObject({ jobCount: 1, error: "No barcode" });
  });

  test("an unsupported device is not paired", async () => {
    await expect(pairing.pairPrinter(FAKE_UNSUPPORTED_DEVICE)).rejects.toThrow(
      "unsupportedPrinter",
    );

    expect(pairing.state.getState().pairedPrinter).toBeNull();
  });
});

describe("after a restart", () => {
  test("remaining jobs print on the remembered printer", async () => {
    printer.injectFailure("paperOut");
    await enqueueSample("S1");
    await pairAndWaitForError();

    await quitApp();
    await launchApp();

    expect(await waitUntil("a label prints", () => printer.getLabels()[0])).toBe("S1/1");
  });

  test("a forgotten printer stays forgotten", async () => {
    await pairAndPrint();
    await pairing.forgetPrinter();

    await quitApp();
    await launchApp();

    expect(pairing.state.getState().pairedPrinter).toBeNull();
  });
});
