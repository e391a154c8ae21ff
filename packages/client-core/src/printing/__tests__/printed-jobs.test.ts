import { createFakeClock } from "@rockhead/dev/fakes/fake-clock";
import { createFakePrinter, FAKE_PRINTER_DEVICE } from "@rockhead/dev/fakes/fake-printer";
import { createMemoryKeyValueStore } from "@rockhead/dev/fakes/memory-key-value-store";
import { openMemoryStore, saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { createPrinterPairing, startPrintQueue } from "..";

/** Prints one label for each of `containerNumbers`, and returns those that `printedJobs` lists. */
async function printContainers(containerNumbers: readonly number[]) {
  const project = buildProject();
  const location = buildLocation(project.id);
  const sample = buildRecord(location, {
    tableKey: "samples",
    barcode: "P01-BH1-S1",
    values: { containerCount: 9 },
  });
  const store = await openMemoryStore();
  await store.projects.saveProject(project);
  await saveNewRows(store, [location, sample]);
  const printer = createFakePrinter();
  const pairing = createPrinterPairing(printer, createMemoryKeyValueStore());
  await pairing.pairPrinter(FAKE_PRINTER_DEVICE);
  const queue = startPrintQueue({
    store,
    printer,
    pairing,
    clock: createFakeClock(),
    renderLabel: () => ({ status: "rendered", zpl: "^XA^XZ" }),
  });

  for (const containerNumber of containerNumbers) {
    await queue.enqueueLabels(sample.id, [containerNumber]);
    await queue.printJobs();
  }
  await queue.stop();
  await store.close();
  return queue.printedJobs.getState().map((job) => job.containerNumber);
}

test("the last five printed labels are listed, newest first", async () => {
  expect(await printContainers([1, 2, 3, 4, 5, 6])).toEqual([6, 5, 4, 3, 2]);
});

test("a reprinted label is listed once", async () => {
  expect(await printContainers([1, 2, 1])).toEqual([1, 2]);
});
