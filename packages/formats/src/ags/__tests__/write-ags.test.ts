import { toAgsText } from "../ags-text";
import { writeAgs } from "../write-ags";

const COLUMNS = [{ heading: "GEOL_DESC", unit: "", type: "X" }];

test("quotes every cell, doubles inner quotes and ends lines in CR LF", async () => {
  const rows = [{ cells: ["A 6” pipe, broken"] }];

  const bytes = await writeAgs([{ name: "GEOL", columns: COLUMNS, rows }]);

  expect(Buffer.from(bytes).toString().split("\r\n")).toEqual([
    '"GROUP","GEOL"',
    '"HEADING","GEOL_DESC"',
    '"UNIT",""',
    '"TYPE","X"',
    '"DATA","A 6"" pipe, broken"',
    "",
  ]);
});

test("omits a group without rows", async () => {
  expect(await writeAgs([{ name: "GEOL", columns: COLUMNS, rows: [] }])).toHaveLength(0);
});

test("writes the header of a long group once", async () => {
  const rows = Array.from({ length: 1201 }, (_, index) => ({ cells: [String(index)] }));

  const bytes = await writeAgs([{ name: "GEOL", columns: COLUMNS, rows }]);

  const dataLines = Buffer.from(bytes).toString().trimEnd().split("\r\n").slice(4);
  expect(dataLines).toEqual(rows.map(({ cells }) => `"DATA","${cells[0]}"`));
});

test.each([
  ["Driller’s “soft” – wet", 'Driller\'s "soft" - wet'],
  ["≥ 45°", ">= 45deg"],
  ["1½ bricks", "1 1/2 bricks"],
  ["CLAY\r\nwith roots", "CLAY with roots"],
])("%j becomes one line of ASCII", (text, expected) => {
  expect(toAgsText(text)).toBe(expected);
});
