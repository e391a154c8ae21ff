import fc from "fast-check";

import { findTappedMarker, layOutMap, type MapLayoutInput, type MapPin } from "..";
import { createGeoreference } from "../georeference";
import { areBoxesOverlapping, getMarkerBox } from "../pin-labels";

const VIEWPORT = {
  width: 400,
  height: 300,
  center: { easting: 200, northing: 150 },
  metresPerPixel: 1,
};
const GEOGRAPHIC = {
  kind: "geographic",
  georeference: createGeoreference({ lat: 53.8, lon: -1.5 }),
} as const;

function buildPin(locId: string, easting: number, northing: number): MapPin {
  return { id: locId, locId, status: "planned", position: { easting, northing } };
}

function layOutPins(pins: MapPin[], overrides: Partial<MapLayoutInput> = {}) {
  const projection = { kind: "grid", epsgCode: null, georeference: null } as const;
  return layOutMap({
    viewport: VIEWPORT,
    projection,
    pins,
    selectedId: null,
    obstacles: [],
    ...overrides,
  });
}

function listMarkerIds(...input: Parameters<typeof layOutPins>) {
  return layOutPins(...input).markers.map(({ pins }) => pins.map(({ id }) => id));
}

test("a pin outside the view is not drawn", () => {
  expect(listMarkerIds([buildPin("BH1", 100, 100), buildPin("BH2", 900, 100)])).toEqual([["BH1"]]);
});

test("pins that would overlap form a cluster", () => {
  expect(listMarkerIds([buildPin("BH1", 100, 100), buildPin("BH1A", 103, 100)])).toEqual([
    ["BH1", "BH1A"],
  ]);
});

test("at site scale the selected pin is never in a cluster", () => {
  const pins = [buildPin("BH1", 100, 100), buildPin("BH1A", 103, 100)];

  expect(listMarkerIds(pins, { selectedId: "BH1A" })).toEqual([["BH1A"], ["BH1"]]);
});

test("2,000 pins give a bounded number of markers that hold them all", () => {
  const pins = Array.from({ length: 2000 }, (_, index) =>
    buildPin(`BH${index}`, (index % 50) * 8, Math.floor(index / 50) * 7.5),
  );

  const markerIds = listMarkerIds(pins);

  expect(markerIds.length).toBeLessThanOrEqual(48);
  expect(markerIds.flat()).toHaveLength(2000);
});

test("no label overlaps another label, a marker or a control", () => {
  const obstacles = [{ x: 200, y: 240, width: 200, height: 60 }];
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(400), fc.nat(300)), { minLength: 40 }), (points) => {
      const pins = points.map(([easting, northing], index) =>
        buildPin(`BH${index}`, easting, northing),
      );

      const { markers, pinLabels, gridLabels } = layOutPins(pins, { obstacles });

      const labels = [...pinLabels, ...gridLabels];
      const boxes = [...labels, ...markers.map(getMarkerBox), ...obstacles];
      expect(pinLabels.length).toBeGreaterThan(0);
      expect(
        labels.filter((label) =>
          boxes.some((box) => box !== label && areBoxesOverlapping(box, label)),
        ),
      ).toEqual([]);
    }),
  );
});

test("a label at the right edge moves to the left of its pin", () => {
  const [label] = layOutPins([buildPin("BH1", 390, 150)]).pinLabels;

  expect(label!.x + label!.width).toBeLessThan(390);
});

test.each([
  [118, "BH2"],
  [200, undefined],
])("a tap at x = %d finds %s", (x, expectedId) => {
  const { markers } = layOutPins([buildPin("BH1", 100, 150), buildPin("BH2", 130, 150)]);

  expect(findTappedMarker(markers, { x, y: 150 })?.pins[0].id).toBe(expectedId);
});

test("grid lines fall on round coordinates", () => {
  expect(layOutPins([]).gridLines).toEqual(
    expect.arrayContaining([
      { isVertical: true, offset: 100, text: "100 E" },
      { isVertical: false, offset: 200, text: "100 N" },
    ]),
  );
});

test("a geographic grid is in degrees", () => {
  expect(layOutPins([], { projection: GEOGRAPHIC }).gridLines).toContainEqual({
    isVertical: false,
    offset: expect.closeTo(300 - 111.2, 1),
    text: "53.801°",
  });
});

test("the scale bar has a round length", () => {
  const viewport = { ...VIEWPORT, metresPerPixel: 2.5 };

  expect(layOutPins([], { viewport }).scaleBar).toEqual({ lengthM: 200, width: 80 });
});

test("tiles replace the grid at regional scale, except on a local grid", () => {
  const viewport = { ...VIEWPORT, metresPerPixel: 500 };

  expect(layOutPins([], { viewport, projection: GEOGRAPHIC })).toMatchObject({
    isRegional: true,
    gridLines: [],
  });
  expect(layOutPins([], { viewport }).isRegional).toBe(false);
});
