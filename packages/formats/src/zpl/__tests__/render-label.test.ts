import { type DecodedLabel, decodeLabels } from "@rockhead/dev/node/documents/label-decoder";
import { DEFAULT_LABEL_SIZE, LABEL_SIZES, type LabelContent } from "@rockhead/domain/labels";

import { getBarcodeCapacity, renderLabel, renderTestLabel } from "..";

const CONTENT: LabelContent = {
  title: "BH1 · S3 · U100",
  depthRange: "2.20 – 2.65 m",
  project: "P01 Mill Lane Flood Wall",
  date: "9 Jan 2027",
  sampler: "Ada Lewis",
  container: "Container 1 of 3",
  barcode: "P01-BH1-S3",
};

const CAPACITY_BY_LONGER_SIDE_MM: Record<number, number> = { 50: 12, 75: 21, 100: 29, 150: 47 };

function renderZpl(overrides: Partial<LabelContent>, size = DEFAULT_LABEL_SIZE) {
  const result = renderLabel({ ...CONTENT, ...overrides }, size);
  if (result.status !== "rendered") throw new Error(`renderLabel returned ${result.status}`);
  return result.zpl;
}

function buildLongBarcode(length: number) {
  return "P01-".padEnd(length, "WS/b7");
}

describe.each(LABEL_SIZES)("on $widthMm × $heightMm mm", (size) => {
  const capacity = Number(CAPACITY_BY_LONGER_SIDE_MM[Math.max(size.widthMm, size.heightMm)]);

  const barcodes = [
    "P01-BH1-S3",
    "P-/_^~>\\-S3",
    "P-_5E>5^XZ-1",
    "2370645-BH1-S3",
    buildLongBarcode(capacity),
  ];
  let labels: DecodedLabel[];

  beforeAll(() => {
    const zplLabels = barcodes.map((barcode) => renderZpl({ barcode }, size));
    labels = decodeLabels([...zplLabels, renderTestLabel(size)], size);
  });

  test("barcodes decode from the rendered image", () => {
    expect(labels.map((label) => label.barcode)).toEqual([...barcodes, "TEST-LABEL"]);
  });

  test("barcodes keep their quiet zones", () => {
    expect(Math.min(...labels.map((label) => label.quietZoneModules))).toBeGreaterThanOrEqual(10);
  });

  test("the stated capacity is the real one", () => {
    expect(getBarcodeCapacity(size)).toBe(capacity);
  });

  test("a barcode one character over capacity is refused", () => {
    const barcode = buildLongBarcode(capacity + 1);

    expect(renderLabel({ ...CONTENT, barcode }, size).status).toBe("tooSmall");
  });
});

test("a label that is too small names a size that fits the same printer", () => {
  expect(renderLabel({ ...CONTENT, barcode: buildLongBarcode(25) }, DEFAULT_LABEL_SIZE)).toEqual({
    status: "tooSmall",
    requiredSize: { widthMm: 75, heightMm: 100 },
    message: "75 × 50 mm labels are too small for this barcode. It needs 75 × 100 mm.",
  });
});

test("a barcode too long for every label names no size", () => {
  const result = renderLabel({ ...CONTENT, barcode: buildLongBarcode(60) }, DEFAULT_LABEL_SIZE);

  expect(result).toMatchObject({ status: "tooSmall", requiredSize: null });
});

test.each(["", "P01-BHé-S3"])("the barcode %j is refused", (barcode) => {
  expect(renderLabel({ ...CONTENT, barcode }, DEFAULT_LABEL_SIZE).status).toBe("invalidBarcode");
});

test("ZPL syntax in a project name stays text", () => {
  expect(renderZpl({ project: "^XZ ~JA _41 \\&" })).toContain("^FD_5EXZ _7EJA _5F41 _5C&^FS");
});

test("control characters become spaces and accents are kept", () => {
  expect(renderZpl({ sampler: "Siân\r\n\u0003Lewis" })).toContain("^FDSiân Lewis^FS");
});

test("a long title shrinks instead of losing characters", () => {
  expect(renderZpl({ title: "WS/101A · ES12 · UT100" })).toContain("^FDWS/101A · ES12 · UT100^FS");
});

test("text too long to shrink is truncated", () => {
  expect(renderZpl({ project: "Mill Lane ".repeat(30) })).toMatch(/\^FDMill.{20,70}\.\.\.\^FS/);
});
