import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { getLabelStatus, type LabelStatusInput } from "../label-status";

const NOW = new Date(2027, 0, 9, 10, 24);
const SAMPLE = buildRecord(buildLocation(buildProject().id), { barcode: "P01-BH1-S3" });
const RENAMED_SAMPLE = { ...SAMPLE, previousBarcodes: ["P01-BH1-S2"] };

function buildLabelStatus(overrides: Partial<LabelStatusInput>) {
  return getLabelStatus({
    sample: SAMPLE,
    renderResult: { status: "rendered", zpl: "^XA^XZ" },
    jobs: { jobCount: 0, error: null },
    isPaired: true,
    isPrinting: false,
    now: NOW,
    ...overrides,
  });
}

test("a printed label shows when it was printed", () => {
  const sample = { ...SAMPLE, labelPrintedAt: NOW.toISOString() };

  expect(buildLabelStatus({ sample })).toEqual({
    tone: "success",
    message: "Label printed · Today 10:24",
  });
});

test("queued labels without a printer offer pairing", () => {
  expect(buildLabelStatus({ jobs: { jobCount: 3, error: null }, isPaired: false })).toMatchObject({
    message: "3 labels queued. No printer is paired.",
    recoveryAction: "pairPrinter",
  });
});

test("a failed print shows its error and offers a retry", () => {
  expect(buildLabelStatus({ jobs: { jobCount: 1, error: "Out of labels" } })).toEqual({
    tone: "critical",
    message: "Out of labels",
    recoveryAction: "retry",
  });
});

test("a retry in progress hides the previous error", () => {
  const jobs = { jobCount: 1, error: "Out of labels" };

  expect(buildLabelStatus({ jobs, isPrinting: true }).message).toBe("Printing…");
});

test("a barcode that changed after printing offers a reprint", () => {
  expect(buildLabelStatus({ sample: RENAMED_SAMPLE })).toMatchObject({
    message: expect.stringContaining("P01-BH1-S2"),
    recoveryAction: "reprint",
  });
});

test("a label that is outdated under its current barcode says that the sample changed", () => {
  const sample = { ...SAMPLE, previousBarcodes: ["P01-BH1-S3"] };

  expect(buildLabelStatus({ sample })).toMatchObject({
    message: expect.stringContaining("The sample changed after its label was printed."),
    recoveryAction: "reprint",
  });
});

test("a queued reprint is not offered again", () => {
  const jobs = { jobCount: 1, error: null };

  expect(buildLabelStatus({ sample: RENAMED_SAMPLE, jobs }).recoveryAction).toBe("openQueue");
});

test.each([
  [{ widthMm: 100, heightMm: 50 }, "changeSize"],
  [null, "editSample"],
])("a label that is too small, with requiredSize %j, offers %s", (requiredSize, recoveryAction) => {
  const renderResult = { status: "tooSmall", requiredSize, message: "Too small" } as const;

  expect(buildLabelStatus({ renderResult })).toEqual({
    tone: "warning",
    message: "Too small",
    recoveryAction,
  });
});
