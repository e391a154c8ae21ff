import { getDepthY, type StripLogLayout } from "..";
import { buildTableRecord, buildStratum, layOutRecords, VIEWPORT } from "./layout-fixtures";

function listLabels({ targets }: StripLogLayout): string[] {
  return targets.map((target) => target.label).sort();
}

function listTexts({ shapes }: StripLogLayout): string[] {
  return shapes.flatMap((shape) => (shape.kind === "text" ? shape.text : []));
}

function listIntervals(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]!);
}

test("every kind of record has a target with its id", () => {
  const records = [
    buildStratum(0, 6),
    buildTableRecord("samples", { top: 1, type: "B", ref: "S1" }),
    buildTableRecord("spt", { top: 2 }),
    buildTableRecord("coreRuns", { top: 4, base: 6 }),
    buildTableRecord("waterStrikes", { top: 3 }),
    buildTableRecord("casing", { top: 4 }),
    buildTableRecord("backfill", { top: 0, base: 6, legendCode: "903" }),
    buildTableRecord("installation", { top: 0, base: 3, type: "SLOTTED" }),
  ];
  const recordIds = layOutRecords(records).targets.map((target) => target.recordId);
  expect(new Set(recordIds)).toEqual(new Set(records.map((record) => record.id)));
});

test("a stratum is hatched between its depths", () => {
  const { shapes, scale } = layOutRecords([buildStratum(1, 3, "Dense SAND.")]);
  expect(shapes.find((shape) => shape.kind === "hatch")).toMatchObject({
    material: { key: "sand" },
    y: getDepthY(scale, 1),
    height: expect.closeTo(2 * scale.unitsPerMetre),
  });
});

test("gaps and overlaps are marked", () => {
  const layout = layOutRecords([buildStratum(0, 1.2), buildStratum(1, 2), buildStratum(3, 4)]);
  expect(listLabels(layout).slice(-2)).toEqual(["Gap, 2.00 – 3.00 m", "Overlap, 1.00 – 1.20 m"]);
});

test("a deleted record is not drawn", () => {
  expect(layOutRecords([{ ...buildStratum(0, 1), deleted: true }]).targets).toEqual([]);
});

test("a draft is drawn faded instead of the record that it edits", () => {
  const stratum = buildStratum(0, 1);
  const draft = { ...buildStratum(0, 2, "Loose GRAVEL."), id: stratum.id };
  const hatches = layOutRecords([stratum], { draft }).shapes.filter(({ kind }) => kind === "hatch");
  expect(hatches).toMatchObject([{ material: { key: "gravel" }, opacity: 0.65 }]);
});

test("the driller's log is drawn while there are no strata", () => {
  const entry = buildTableRecord("drillersLog", { top: 0, base: 2, description: "stiff clay" });
  expect(listLabels(layOutRecords([entry]))).toEqual(["Clay, 0.00 – 2.00 m"]);
});

test("core recovery is calculated from the recovered length", () => {
  const run = buildTableRecord("coreRuns", { top: 2, base: 3.5, recovered: 1.2 });
  expect(listLabels(layOutRecords([run]))).toEqual(["Core run, 80% recovery, 2.00 – 3.50 m"]);
});

test("a 1 m pit fills the viewport, with a tick every 0.1 m", () => {
  const layout = layOutRecords([buildStratum(0, 1)]);
  expect(layout.height).toBeCloseTo(VIEWPORT.viewportHeight);
  expect(listTexts(layout)).toEqual(expect.arrayContaining(["0.0", "0.1", "0.7", "1.0"]));
});

test("a 100 m hole scrolls, with a line of text per metre", () => {
  expect(layOutRecords([buildStratum(0, 100)]).scale.unitsPerMetre).toBeGreaterThanOrEqual(24);
});

test("ticks in feet are whole feet", () => {
  const texts = listTexts(layOutRecords([buildStratum(0, 9)], { depthUnit: "ft" }));
  expect(texts.slice(0, 4)).toEqual(["ft", "0", "5", "10"]);
});

test("the labels of samples at one depth do not collide", () => {
  const samples = ["S1", "S2", "S3", "S4"].map((ref) =>
    buildTableRecord("samples", { top: 2, ref }),
  );
  const labelYs = layOutRecords(samples).shapes.flatMap((shape) =>
    shape.kind === "text" && /^S\d/.test(shape.text) ? shape.y : [],
  );
  expect(listIntervals(labelYs)).toEqual(Array(3).fill(expect.closeTo(24)));
});

test("adjacent thin layers have separate targets", () => {
  const layout = layOutRecords([0, 0.01, 0.02].map((top) => buildStratum(top, top + 0.01)));
  const intervals = listIntervals(layout.targets.map(({ box }) => box.y));
  expect(intervals.map((interval) => Math.round(interval) >= 24)).toEqual([true, true]);
});

test("a mistyped depth of 65,000 m gives a drawing of bounded size", () => {
  const pipe = buildTableRecord("installation", { top: 0, base: 65_000, type: "SLOTTED" });
  const layout = layOutRecords([buildStratum(0, 65_000), pipe]);
  expect(layout.height).toBeLessThan(4100);
  expect(layout.shapes.length).toBeLessThan(250);
});
