import { buildBarcode, encodeCode128, isEncodableInCode128 } from "..";

test("a barcode joins the project code, location ID and sample ref", () => {
  expect(buildBarcode("P01", "BH1", "S3")).toBe("P01-BH1-S3");
});

test("a barcode drops each part's outer spaces and keeps inner ones", () => {
  expect(buildBarcode("P01 ", " BH 1/A", "S3 ")).toBe("P01-BH 1/A-S3");
});

test.each(["P01-BH1-S3", "bh 1/_^~>\\"])("%j is encodable", (text) => {
  expect(isEncodableInCode128(text)).toBe(true);
});

test.each(["", "BHé", "BH–1", "BH1\n", "BH\u00cf"])("%j is not encodable", (text) => {
  expect(isEncodableInCode128(text)).toBe(false);
  expect(encodeCode128(text)).toBeNull();
});

test("a symbol starts with a quiet zone and the start character", () => {
  expect(encodeCode128("ab")?.bars.slice(0, 3)).toEqual([
    { x: 10, width: 2 },
    { x: 13, width: 1 },
    { x: 16, width: 1 },
  ]);
});

test("a symbol's width includes both quiet zones", () => {
  expect(encodeCode128("P01-BH1-S3")?.moduleCount).toBe(11 * 10 + 35 + 20);
});
