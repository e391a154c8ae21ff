import type { LocalStore } from "@rockhead/client-core/storage";
import { IMPORT_OPTIONS, unwrapResult } from "@rockhead/dev/fixtures/project-data";
import { openProjectStore } from "@rockhead/dev/fixtures/project-store";
import { buildProject } from "@rockhead/dev/fixtures/synced-rows";

import { describeChanges, describeEmptyPlan, describeOutcomes } from "../import-presentation";
import { planImport } from "../plan-import";

const AGS_TEXT = `"GROUP","LOCA"
"HEADING","LOCA_ID"
"DATA","BH1"

"GROUP","GEOL"
"HEADING","LOCA_ID","GEOL_TOP","GEOL_BASE","GEOL_DESC"
"DATA","BH1","0.00","1.20","Firm CLAY"
"DATA","BH1","1.20","2.00","Dense SAND"
"DATA","BH1"`;
const project = buildProject();
const options = { ...IMPORT_OPTIONS, positionSource: "planned" } as const;
let store: LocalStore;

async function planText(name: string, text: string) {
  const bytes = new TextEncoder().encode(text);
  const file = { name, byteCount: bytes.length, readBytes: async () => bytes };
  return unwrapResult(await planImport(store, project, file, options));
}

beforeEach(async () => {
  store = await openProjectStore(project);
});
afterEach(() => store.close());

test("an oversized file is refused without being read", async () => {
  const file = { name: "site.ags", byteCount: 51 * 1024 * 1024, readBytes: jest.fn() };
  expect(await planImport(store, project, file, options)).toEqual({
    ok: false,
    message: expect.stringContaining("the limit is 50 MiB"),
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("an AGS file renamed to .txt is planned with its logs", async () => {
  expect(describeChanges(await planText("site.txt", AGS_TEXT))).toBe("1 location and 2 records");
});

test("each group states its outcomes", async () => {
  const { groups } = await planText("site.ags", AGS_TEXT);
  expect(groups.map(({ rowCounts }) => describeOutcomes(rowCounts, false))).toEqual([
    "1 to add",
    "2 to add · 1 not imported",
  ]);
});

test("a second import of an AGS file changes nothing", async () => {
  await store.saveChanges((await planText("site.ags", AGS_TEXT)).changes);
  expect((await planText("site.ags", AGS_TEXT)).changes).toEqual([]);
});

test("a file without a usable row is not described as already imported", async () => {
  expect(describeEmptyPlan(await planText("holes.csv", "ID,Depth\nBH1,deep"))).toContain(
    "No row in this file can be used",
  );
});
