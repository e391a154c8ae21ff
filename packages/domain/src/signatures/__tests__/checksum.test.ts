import { calculateChecksum } from "..";

const ENTRIES = [{ top: 0.3, description: "Firm CLAY" }, "Rig 4"];

test("the order of entries and keys does not matter", () => {
  expect(calculateChecksum(["Rig 4", { description: "Firm CLAY", top: 0.3 }])).toBe(
    calculateChecksum(ENTRIES),
  );
});

test("floating-point error does not matter", () => {
  expect(calculateChecksum([0.1 + 0.2])).toBe(calculateChecksum([0.3]));
});

test("a millimetre changes the checksum", () => {
  expect(calculateChecksum([0.301])).not.toBe(calculateChecksum([0.3]));
});
