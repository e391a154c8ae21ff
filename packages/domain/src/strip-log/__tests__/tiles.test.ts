import { splitIntoTiles } from "..";
import { buildTableRecord, buildStratum, layOutRecords } from "./layout-fixtures";

const LAYOUT = layOutRecords([
  buildStratum(0, 100),
  ...[0, 20, 99].map((top) => buildTableRecord("samples", { top, ref: `S${top}` })),
]);
const [HEADING_TILE, ...BODY_TILES] = splitIntoTiles(LAYOUT);

test("the first tile holds only the headings", () => {
  expect(HEADING_TILE!.shapes).toMatchObject([
    { text: "m" },
    { text: "Legend" },
    { text: "Samples" },
  ]);
});

test("the tiles add up to the height of the layout", () => {
  expect(BODY_TILES.reduce((sum, { height }) => sum + height, HEADING_TILE!.height)).toBeCloseTo(
    LAYOUT.height,
  );
});

test("a layer is drawn in every tile that it crosses", () => {
  const hatchCounts = BODY_TILES.map(
    ({ shapes }) => shapes.filter(({ kind }) => kind === "hatch").length,
  );
  expect(hatchCounts).toEqual([1, 1, 1, 1, 1, 1]);
});

test("each target belongs to one tile", () => {
  expect(BODY_TILES.flatMap(({ targets }) => targets)).toHaveLength(LAYOUT.targets.length);
});
