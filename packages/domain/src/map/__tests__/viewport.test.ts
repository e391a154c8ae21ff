import {
  convertFromScreen,
  convertToScreen,
  fitViewport,
  panViewport,
  zoomViewport,
} from "../viewport";

const SIZE = { width: 400, height: 300 };
const CONTENT_BOX = { x: 20, y: 40, width: 300, height: 200 };
const VIEWPORT = { ...SIZE, center: { easting: 1000, northing: 2000 }, metresPerPixel: 2 };

test("north is up and east is right", () => {
  expect(convertToScreen({ easting: 1020, northing: 2040 }, VIEWPORT)).toEqual({ x: 210, y: 130 });
});

test("panning moves the content with the finger", () => {
  expect(convertToScreen(VIEWPORT.center, panViewport(VIEWPORT, { x: 30, y: -10 }))).toEqual({
    x: 230,
    y: 140,
  });
});

test("zooming keeps the ground under the focus still", () => {
  const focus = { x: 50, y: 250 };

  const zoomed = zoomViewport(VIEWPORT, 4, focus);

  expect(zoomed.metresPerPixel).toBe(0.5);
  expect(convertFromScreen(focus, zoomed)).toEqual(convertFromScreen(focus, VIEWPORT));
});

test.each([
  [1e9, 0.01],
  [1e-9, 5000],
])("zooming by %d stops at %d metres per pixel", (factor, expectedScale) => {
  expect(zoomViewport(VIEWPORT, factor).metresPerPixel).toBe(expectedScale);
});

test("fitting spreads positions across the content box", () => {
  const positions = [
    { easting: 0, northing: 0 },
    { easting: 600, northing: 200 },
  ];

  const viewport = fitViewport(positions, SIZE, CONTENT_BOX);

  expect(positions.map((position) => convertToScreen(position, viewport))).toEqual([
    { x: 20, y: 190 },
    { x: 320, y: 90 },
  ]);
});

test("fitting one position gives a site scale", () => {
  expect(fitViewport([VIEWPORT.center], SIZE, CONTENT_BOX).metresPerPixel).toBe(0.25);
});
