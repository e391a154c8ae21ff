import type { LogRecord } from "@rockhead/api-client";
import { createFakeClock } from "@rockhead/dev/fakes/fake-clock";
import { createFakePrinter, FAKE_PRINTER_DEVICE } from "@rockhead/dev/fakes/fake-printer";
import { createMemoryKeyValueStore } from "@rockhead/dev/fakes/memory-key-value-store";
import { openMemoryStore, saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { createPrinterPairing, startPrintQueue } from "..";

/** Prints one label of P01-BH1-S1 for each of `containerNumbers`. The ZPL is the barcode. */
export async function printContainers(
  containerNumbers: readonly number[],
  sampleOverrides: Partial<LogRecord> = {},
) {
  const project = buildProject();
  const location = buildLocation(project.id);
  const sample = buildRecord(location, {
    tableKey: "samples",
    barcode: "P01-BH1-S1",
    values: { ref: "S1", containerCount: 9 },
    ...sampleOverrides,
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
    renderLabel: (source) => ({ status: "rendered", zpl: String(source.sample.barcode) }),
  });

  for (const containerNumber of containerNumbers) {
    await queue.enqueueLabels(sample.id, [containerNumber]);
    await queue.printJobs();
  }
  await queue.stop();
  const storedSample = await store.records.findRecord(sample.id);
  await store.close();
  return { labels: printer.getLabels(), printedJobs: queue.printedJobs.getState(), storedSample };
}
