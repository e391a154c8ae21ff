import { createRepeatLatch } from "../repeat-latch";

/** Detections are 500 ms apart, and null means that no label is in view. */
function listScans(detections: readonly (string | null)[]) {
  const acceptDetection = createRepeatLatch();
  return detections.filter((barcode, index) => barcode && acceptDetection(barcode, index * 500));
}

test("a label that stays in view is scanned once", () => {
  expect(listScans(Array(20).fill("S1"))).toEqual(["S1"]);
});

test("two labels in view together are each scanned once", () => {
  expect(listScans(["S1", "S2", "S1", "S2", "S1", "S2"])).toEqual(["S1", "S2"]);
});

test("a label is scanned again after it has been out of view", () => {
  expect(listScans(["S1", null, null, null, "S1"])).toEqual(["S1", "S1"]);
});
