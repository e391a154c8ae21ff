import { buildField } from "@rockhead/dev/fixtures/pack-definitions";

import { insertToken, listOperatorTokens, listOptionTokens } from "../expression-input";

test("chips alone build a readable formula", () => {
  const tokens = ["round(", "recovered", "/", "(", "base", "-", "top", ")", ",", "top", ")"];

  const formula = tokens.reduce((text, token) => insertToken(text, null, token).expression, "");

  expect(formula).toBe("round(recovered / (base - top), top)");
});

test("a token goes in at the cursor, which moves past it", () => {
  expect(insertToken("abs()", { start: 4, end: 4 }, "top")).toEqual({
    expression: "abs(top)",
    selection: { start: 7, end: 7 },
  });
});

test("a token replaces the selected text", () => {
  expect(insertToken("top > 5", { start: 0, end: 3 }, "base").expression).toBe("base > 5");
});

test("an incomplete expression is offered the quoted codes of its last picklist", () => {
  const fields = [
    buildField("type", { type: "picklist", picklist: ["D"] }),
    buildField("size", { type: "picklist", picklist: ["PQ", '6"'] }),
  ];

  const tokens = listOptionTokens('type == "D" and size ==', fields);

  expect(tokens.map(({ text }) => text)).toEqual(['"PQ"', `'6"'`]);
});

test("an operator's chip shows its mathematical sign and inserts its syntax", () => {
  expect(listOperatorTokens(true)).toContainEqual({ label: "≠", text: "!=" });
});
