import { extendStroke, startStroke } from "../signature-path";

const PAD_WIDTH = 300;

test("a stroke is scaled from the pad to the stored coordinate space", () => {
  const path = startStroke("", { x: 10, y: 20 }, PAD_WIDTH);

  expect(extendStroke(path, { x: 150.2, y: 50 }, PAD_WIDTH)).toBe("M20 40L20 40L300 100");
});

test("a point outside the pad is clamped to its edge", () => {
  expect(startStroke("", { x: -5, y: 500 }, PAD_WIDTH)).toBe("M0 200L0 200");
});

test("a repeated point adds nothing", () => {
  expect(extendStroke("M20 40L20 40", { x: 10, y: 20 }, PAD_WIDTH)).toBe("M20 40L20 40");
});

test("a path stops growing at its length limit", () => {
  const path = `M0 0${"L1 1".repeat(3000)}`;

  expect(extendStroke(path, { x: 10, y: 20 }, PAD_WIDTH)).toBe(path);
});
