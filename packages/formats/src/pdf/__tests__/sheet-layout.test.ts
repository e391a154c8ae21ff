import { randomUUID } from "node:crypto";

import type { LogRecord } from "@rockhead/api-client";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { createUkStandardPack } from "@rockhead/domain/pack-templates";
import { createSptValue } from "@rockhead/domain/spt";
import type { Shape, TextShape } from "@rockhead/domain/strip-log";
import type { DepthUnit } from "@rockhead/domain/units";

import { BODY_END_Y, BODY_Y } from "../log-sheet/sheet-columns";
import { layOutLogSheets } from "../log-sheet/sheet-layout";

const POINTS_PER_MM = 72 / 25.4;
const project = { ...buildProject(), contractorName: "Test Drilling" };
const location = buildLocation(project.id, { groundLevel: 12.4 });
const pack = createUkStandardPack(randomUUID);

function buildTableRecord(tableKey: string, values: LogRecord["values"]): LogRecord {
  return buildRecord(location, { tableKey, values });
}

function buildStratum(top: number, base: number, description = "Firm CLAY."): LogRecord {
  return buildTableRecord("strata", { top, base, description });
}

function createWords(count: number, prefix = "word"): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}`);
}

function layOutSheets(records: LogRecord[], depthUnit: DepthUnit = "m"): Shape[][] {
  return layOutLogSheets(
    { project, location, pack, records, depthUnit },
    (text, { fontSize }) => (text.length * fontSize) / 2,
  );
}

function findTextShapes(shapes: Shape[] = [], fragment = ""): TextShape[] {
  return shapes
    .filter((shape) => shape.kind === "text")
    .filter(({ text }) => text.includes(fragment));
}

function listTexts(shapes: Shape[] = [], fragment = ""): string[] {
  return findTextShapes(shapes, fragment).map((shape) => shape.text);
}

test.each([
  [1.2, 10],
  [3, 25],
  [10, 50],
])("a hole %d m deep is one sheet at a true scale of 1:%d", (depth, scaleRatio) => {
  const shapes = layOutSheets([buildStratum(0, depth)]).flat();
  expect(listTexts(shapes)).toEqual(expect.arrayContaining([`1:${scaleRatio}`, "1 of 1"]));
  expect(shapes.find((shape) => shape.kind === "hatch")?.height).toBeCloseTo(
    ((depth * 1000) / scaleRatio) * POINTS_PER_MM,
  );
});

test("a sheet shows levels, samples, SPT results and calculated recovery", () => {
  const [shapes] = layOutSheets([
    buildStratum(0, 3.5),
    buildTableRecord("samples", { top: 1, base: 1.5, type: "B", ref: "S2" }),
    buildTableRecord("spt", { top: 1, type: "S", spt: createSptValue([2, 3, 3, 4, 4, 5]) }),
    buildTableRecord("coreRuns", { top: 2, base: 3.5, recovered: 1.2 }),
  ]);
  expect(listTexts(shapes)).toEqual(
    expect.arrayContaining(["8.90", "1.00–1.50", "B S2", "SPT(S) N=16", "80"]),
  );
});

test("a planned location's sheet has the status Planned", () => {
  const [shapes] = layOutLogSheets(
    { project, location: { ...location, status: "planned" }, pack, records: [], depthUnit: "m" },
    (text) => text.length,
  );
  expect(listTexts(shapes)).toContain("Planned");
});

test("a detail without a description is left out", () => {
  const [shapes] = layOutSheets([buildStratum(0, 3), buildTableRecord("details", { top: 1 })]);
  expect(listTexts(shapes, "1.00 m:")).toEqual([]);
});

test("a stratum that crosses the end of a sheet is named on the next one", () => {
  const sheets = layOutSheets([buildStratum(0, 14)]);
  expect(sheets.map((shapes) => listTexts(shapes, "CLAY"))).toEqual([
    ["Firm CLAY."],
    ["Continued: Firm CLAY."],
  ]);
});

test("a sheet in feet ends on a whole number of feet", () => {
  const [shapes] = layOutSheets([buildStratum(0, 14)], "ft");
  expect(listTexts(shapes)).toContain("Continued on the next sheet from 30.00 ft");
});

describe("long descriptions of thin layers", () => {
  const descriptions = createWords(40).map((prefix) => createWords(50, `${prefix}-`).join(" "));
  const sheets = layOutSheets(
    descriptions.map((text, index) => buildStratum(index / 20, (index + 1) / 20, text)),
  );

  test("are printed in full and in order", () => {
    expect(listTexts(sheets.flat(), "word").join(" ")).toBe(descriptions.join(" "));
  });

  test("do not collide or leave their column", () => {
    const collidingLines = sheets.flatMap((shapes) =>
      findTextShapes(shapes, "word").filter(
        ({ y, fontSize }, index, lines) =>
          y - fontSize < (lines[index - 1]?.y ?? BODY_Y) || y > BODY_END_Y,
      ),
    );
    expect(collidingLines).toEqual([]);
  });
});

test("a description longer than a sheet is printed in full", () => {
  const description = createWords(1500).join(" ");
  const shapes = layOutSheets([buildStratum(0, 1, description)]).flat();
  expect(listTexts(shapes, "word").join(" ")).toBe(description);
});

test("a word wider than its column is broken, not cut", () => {
  const lines = listTexts(layOutSheets([buildStratum(0, 1, "z".repeat(150))]).flat(), "z");
  expect([lines.length, lines.join("").length]).toEqual([3, 150]);
});

test("more samples at one depth than a sheet holds are all printed", () => {
  const refs = createWords(150, "ref");
  const sheets = layOutSheets(refs.map((ref) => buildTableRecord("samples", { top: 2, ref })));
  expect(listTexts(sheets.flat(), "ref")).toEqual(refs);
});

test("remarks that exceed the footer continue on a further page", () => {
  const remarks = createWords(500).join(" ");
  const sheets = layOutSheets([buildTableRecord("method", { top: 0, base: 1, remarks })]);
  expect(listTexts(sheets.flat(), "word").join(" ")).toContain(remarks);
});

test("a mistyped depth of 65,000 m adds one sheet", () => {
  expect(layOutSheets([buildStratum(0, 6), buildStratum(6, 65_000)])).toHaveLength(2);
});

test("a location without records has one sheet", () => {
  expect(layOutSheets([])).toHaveLength(1);
});
