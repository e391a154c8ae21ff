import { listGroupRows } from "../ags-group";
import { type AgsFile, readAgs } from "../read-ags";

const HEADER_LINES = [
  '"GROUP","GEOL"',
  '"HEADING","LOCA_ID","GEOL_TOP","GEOL_DESC"',
  '"UNIT","","m",""',
  '"TYPE","ID","2DP","X"',
];

async function readLines(dataLines: readonly string[], lineEnd = "\r\n"): Promise<AgsFile> {
  const result = await readAgs(Buffer.from([...HEADER_LINES, ...dataLines].join(lineEnd)));
  if (!result.ok) throw new Error(result.message);
  return result;
}

test.each([
  ["CR LF", "\r\n"],
  ["LF", "\n"],
  ["CR", "\r"],
])("reads a group whose lines end in %s", async (_name, lineEnd) => {
  const file = await readLines(['"DATA","BH1","0.00","Firm, grey ""CLAY"""', "", ""], lineEnd);

  expect(file.groups).toEqual([
    {
      name: "GEOL",
      columns: [
        { heading: "LOCA_ID", unit: "", type: "ID" },
        { heading: "GEOL_TOP", unit: "m", type: "2DP" },
        { heading: "GEOL_DESC", unit: "", type: "X" },
      ],
      rows: [{ cells: ["BH1", "0.00", 'Firm, grey "CLAY"'], lineNumber: 5 }],
    },
  ]);
});

test("keeps a line break inside a quoted cell", async () => {
  const { groups } = await readLines(['"DATA","BH1","0.00","CLAY', 'with roots"']);

  expect(listGroupRows(groups, "GEOL")[0]?.GEOL_DESC).toBe("CLAY\nwith roots");
});

test("keeps an inch mark that was not doubled", async () => {
  const { groups } = await readLines(['"DATA","BH1","0.00","A 6" clay pipe"', ""]);

  expect(listGroupRows(groups, "GEOL")[0]?.GEOL_DESC).toBe('A 6" clay pipe');
});

test.each(["C:\\new\\u0041", "A\ttab", 'Marked "",""'])("keeps the cell text %j", async (text) => {
  const { groups } = await readLines([`"DATA","BH1","0.00","${text}"`]);

  expect(listGroupRows(groups, "GEOL")[0]?.GEOL_DESC).toBe(text.replaceAll('""', '"'));
});

test("reads two files that were joined, each with its byte-order mark", async () => {
  const dataLine = '"DATA","BH1","0.00","CLAY"';

  const { groups } = await readLines([dataLine, `\uFEFF${HEADER_LINES.join("\r\n")}`, dataLine]);

  expect(listGroupRows(groups, "GEOL")).toHaveLength(2);
});

test("names the line of a damaged row, counting line breaks inside cells", async () => {
  const file = await readLines(['"DATA","BH1","0.00","CLAY', 'with roots"', '"DATA","BH1","1.00"']);

  expect(file.damagedRows).toEqual([
    {
      group: "GEOL",
      lineNumber: 7,
      message: "Line 7 is damaged: GEOL has 3 headings, but this row fills 2.",
    },
  ]);
});

test("reports a file that ends inside a cell", async () => {
  const { damagedRows } = await readLines(['"DATA","BH1","0.00","Firm gre']);

  expect(damagedRows[0]?.message).toMatch(/^Line 5 .*cut short/);
});

test("does not add rows to the previous group when a GROUP line is missing", async () => {
  const file = await readLines([
    '"HEADING","LOCA_ID","DETL_TOP","DETL_DESC"',
    '"DATA","BH1","0.50","Lens"',
  ]);

  expect(listGroupRows(file.groups, "GEOL")).toEqual([]);
  expect(file.damagedRows.map((row) => row.lineNumber)).toEqual([5, 6]);
});

test("reads every row of a file that spans several chunks", async () => {
  const tops = Array.from({ length: 12_000 }, (_, index) => String(index));

  const file = await readLines(tops.map((top) => `"DATA","BH1","${top}","${"CLAY ".repeat(20)}"`));

  expect(listGroupRows(file.groups, "GEOL").map((row) => row.GEOL_TOP)).toEqual(tops);
  expect(file.damagedRows).toEqual([]);
});

test.each([
  ['"**PROJ"\r\n"*PROJ_ID"\r\n"P01"', /AGS3/],
  ["Location,Easting\r\nBH1,400000", /not an AGS4 file/],
  ["", /empty/],
])("refuses %j with a message that names the cause", async (text, expectedMessage) => {
  expect(await readAgs(Buffer.from(text))).toEqual({
    ok: false,
    message: expect.stringMatching(expectedMessage),
  });
});
