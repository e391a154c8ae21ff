import { constrainZoom, MAX_SCALE, NO_ZOOM, scaleZoom } from "../zoom-geometry";

const FRAME = { width: 400, height: 800 };
const IMAGE = { width: 2000, height: 1500 };
const CENTER = { x: 200, y: 400 };

test("zooming keeps the point under the fingers still", () => {
  expect(scaleZoom(NO_ZOOM, 3, { x: 300, y: 400 }, FRAME)).toEqual({ scale: 3, x: -200, y: 0 });
});

test.each([
  [0.2, 1],
  [100, MAX_SCALE],
])("a factor of %d stops at a scale of %d", (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER, FRAME).scale).toBe(expectedScale);
});

test("panning stops at the image's edge", () => {
  expect(constrainZoom({ scale: 2, x: 900, y: 0 }, IMAGE, FRAME).x).toBe(200);
});

test("an image stays centred along an axis that it does not fill", () => {
  expect(constrainZoom({ scale: 2, x: 0, y: 90 }, IMAGE, FRAME).y).toBe(0);
});
