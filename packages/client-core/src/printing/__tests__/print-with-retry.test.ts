import {
  createFakePrinter,
  FAKE_PRINTER_DEVICE,
  type FakePrinter,
} from "@rockhead/dev/fakes/fake-printer";

import { printWithRetry } from "..";

let printer: FakePrinter;

beforeEach(async () => {
  printer = createFakePrinter();
  await printer.pair(FAKE_PRINTER_DEVICE.id);
});

test("a print that fails once prints one label", async () => {
  printer.injectFailure("outOfRange", 1);

  await printWithRetry(printer, "^XA^XZ");

  expect(printer.getLabels()).toEqual(["^XA^XZ"]);
});

test("a refused permission is not requested again", async () => {
  printer.injectFailure("permissionDenied", 1);

  await expect(printWithRetry(printer, "^XA^XZ")).rejects.toMatchObject({
    code: "permissionDenied",
  });
});
