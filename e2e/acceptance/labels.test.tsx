import type { LogRecord } from "@rockhead/api-client";
import { FAKE_PRINTER_DEVICE } from "@rockhead/dev/fakes/fake-printer";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { decodeLabels } from "@rockhead/dev/node/documents/label-decoder";
import { screen, waitFor } from "@testing-library/react-native";

import {
  chooseMenuItem,
  enterText,
  launchApp,
  openProject,
  pressButton,
  pressControl,
  startAtProjectHome,
} from "../support/app";
import { scanBarcode } from "../support/app/camera-actions";
import { addSample, startAtLocation } from "../support/app/record-actions";

const SAMPLE = {
  tableKey: "samples",
  barcode: "P01-BH1-S3",
  values: { top: 2.2, base: 2.65, ref: "S3", type: "U100" },
} satisfies Partial<LogRecord>;

function startWithSamples(...samples: Partial<LogRecord>[]) {
  return startAtProjectHome({
    buildRows({ id }) {
      const location = buildLocation(id);
      return {
        locations: [location],
        records: samples.map((sample) => buildRecord(location, sample)),
      };
    },
  });
}

/** From the Printer screen. */
async function pairPrinter() {
  await pressButton("Scan for printers");
  await pressButton(FAKE_PRINTER_DEVICE.name);
  await screen.findByText("Connected");
}

/** Ends at the activity log, once it reports the failure. */
async function startWithFailedLabel() {
  const context = await startWithSamples();
  await pressButton("Print queue");
  await pairPrinter();
  await pressButton("Back");
  await pressButton("BH1");
  context.device.labelPrinter.injectFailure("paperOut");
  await addSample({ Top: "2.2" });
  await screen.findByRole("alert", { name: /The printer is out of labels/ });
  return context;
}

test("check 8: a label queued without a printer prints once one is paired", async () => {
  const { device } = await startAtLocation();
  await addSample({ Top: "2.2", Ref: "S3" });
  await pressButton("Back");
  await pressButton("Print queue, 1 waiting");
  await screen.findByText("BH1 · S3 · U100");

  await pairPrinter();

  await screen.findByText("No labels waiting");
  expect(decodeLabels(device.labelPrinter.getLabels())).toMatchObject([{ barcode: "P01-BH1-S3" }]);
});

test("check 9: scanning a label from Project home opens its sample", async () => {
  const { device } = await startWithSamples(SAMPLE);
  await pressButton("Scan");

  await scanBarcode(device, "P01-BH1-S3");

  expect(await screen.findByRole("heading", { name: "Sample S3" })).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Barcode P01-BH1-S3" })).toBeOnTheScreen();
});

test("an unknown code is named, and the scanner stays ready", async () => {
  const { device } = await startWithSamples(SAMPLE);
  await pressButton("Scan");

  await scanBarcode(device, "P01-BH9-S1");

  await screen.findByText(/No sample on this device has the code P01-BH9-S1/);
  await scanBarcode(device, "P01-BH1-S3");
  expect(await screen.findByRole("heading", { name: "Sample S3" })).toBeOnTheScreen();
});

test("a code typed without camera permission lists each sample that has had it", async () => {
  const { device } = await startWithSamples(SAMPLE, {
    tableKey: "samples",
    barcode: "P01-BH1-S4",
    previousBarcodes: ["P01-BH1-S3"],
    values: { top: 4, ref: "S4", type: "D" },
  });
  device.camera.setPermission("denied");
  await pressButton("Scan");

  await pressButton("Type code");
  await enterText("Code", " p01-bh1-s3 ");
  await pressButton("Use code");

  await screen.findByRole("heading", { name: "2 samples match" });
  await pressButton("Old label");
  expect(await screen.findByText(/The printed label reads P01-BH1-S3/)).toBeOnTheScreen();
});

test("a label printed while another device renamed its hole scans, and offers a new one", async () => {
  const labelPrintedAt = new Date().toISOString();
  const { device } = await startWithSamples({ ...SAMPLE, barcode: "P01-BH0-S3", labelPrintedAt });

  await pressButton("Scan");
  await scanBarcode(device, "P01-BH0-S3");

  expect(await screen.findByText(/The printed label reads P01-BH0-S3/)).toBeOnTheScreen();
});

test("a failed print shows why, and prints once on retry", async () => {
  const { device } = await startWithSamples(SAMPLE);
  await pressButton("Print queue");
  await pairPrinter();
  await pressButton("Back");
  await pressButton("Scan");
  await scanBarcode(device, "P01-BH1-S3");
  device.labelPrinter.injectFailure("paperOut");

  await pressButton("Print label");
  await screen.findByRole("alert", { name: /The printer is out of labels/ });
  device.labelPrinter.clearFailure();
  await pressButton("Try again");

  await screen.findByText(/^Label printed/);
  expect(device.labelPrinter.getLabels()).toHaveLength(1);
});

test("a label that fails after a save is reported in the log, and prints on retry", async () => {
  const { device } = await startWithFailedLabel();
  device.labelPrinter.clearFailure();

  await pressButton("Try again");

  await waitFor(() => expect(device.labelPrinter.getLabels()).toHaveLength(1));
});

test("the log's report of a failed label can be hidden", async () => {
  await startWithFailedLabel();

  await pressButton("Hide");

  expect(screen.queryByText(/The printer is out of labels/)).toBeNull();
});

test("deleting a sample returns to the log", async () => {
  await startAtLocation({ records: [SAMPLE] });
  await pressControl("tab", "Samples");
  await pressButton(/S3/);
  await pressButton("Edit sample");

  await pressButton("Delete sample");

  expect(await screen.findByRole("button", { name: "Add sample" })).toBeOnTheScreen();
});

test("a label that is too small prints once a larger size is chosen", async () => {
  const ref = "DUPLICATE-ES-A-B-C";
  const barcode = `P01-BH1-${ref}`;
  const values = { ...SAMPLE.values, ref };
  const { device } = await startWithSamples({ ...SAMPLE, barcode, values });
  await pressButton("Scan");
  await scanBarcode(device, barcode);
  await pressButton("Print label");
  await pressButton("Change label size");
  await pairPrinter();
  await screen.findByRole("alert", { name: /labels are too small/ });

  await pressButton("Label size");
  await pressControl("radio", "75 × 100 mm");

  await screen.findByText("No labels waiting");
  expect(device.labelPrinter.getLabels()).toEqual([expect.stringContaining(barcode)]);
});

test("the paired printer prints a test label after a restart", async () => {
  const { device } = await startAtProjectHome();
  await pressButton("Print queue");
  await pairPrinter();
  await launchApp(device);
  await openProject();
  await pressButton("Print queue");

  await pressButton("Print test label");

  await screen.findByText("Test label sent to the printer");
  expect(device.labelPrinter.getLabels()).toEqual([expect.stringContaining("TEST-LABEL")]);
});

test("a forgotten printer leaves labels queued until they are removed", async () => {
  const { device } = await startWithSamples(SAMPLE);
  await pressButton("Print queue");
  await pairPrinter();
  await chooseMenuItem("Forget printer");
  await pressButton("Back");
  await pressButton("Scan");
  await scanBarcode(device, "P01-BH1-S3");
  await pressButton("Print label");
  await pressButton("Pair a printer");

  await pressButton("Remove BH1 · S3 · U100");

  await screen.findByText("No labels waiting");
  expect(device.labelPrinter.getLabels()).toEqual([]);
});
