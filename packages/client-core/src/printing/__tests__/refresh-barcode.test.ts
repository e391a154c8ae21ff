import { printContainers } from "./print-support";

const SAMPLE_BEFORE_RENAME = { barcode: "P01-BH0-S1", labelPrintedAt: "2026-03-02T09:00:00.000Z" };

test("a barcode that predates its location's rename is not printed", async () => {
  const { labels } = await printContainers([1], SAMPLE_BEFORE_RENAME);

  expect(labels).toEqual(["P01-BH1-S1"]);
});

test("the sample stores the barcodes of both its new and its old label", async () => {
  const { storedSample } = await printContainers([1], SAMPLE_BEFORE_RENAME);

  expect(storedSample).toMatchObject({
    barcode: "P01-BH1-S1",
    previousBarcodes: ["P01-BH0-S1"],
    labelPrintedAt: expect.any(String),
  });
});
