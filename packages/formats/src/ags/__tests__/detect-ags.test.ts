import { isAgsFile } from "..";

test.each([
  ["site.AGS", "", true],
  ["site.txt", '"GROUP","PROJ"\r\n"HEADING","PROJ_ID"', true],
  ["site.txt", '"**PROJ"\r\n"*PROJ_ID"', true],
  ["holes.txt", "ID,Easting\nBH1,1", false],
  ["holes.csv", '"GROUP","HOLE","EAST"\n"North","BH1","1"', false],
])("%s holding %j is an AGS file: %s", (fileName, text, expected) => {
  expect(isAgsFile(fileName, new TextEncoder().encode(text))).toBe(expected);
});
