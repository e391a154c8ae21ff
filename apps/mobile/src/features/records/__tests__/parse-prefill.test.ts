import { parsePrefill } from "../parse-prefill";

test("plain values are kept and others dropped", () => {
  expect(parsePrefill('{"top":1.2,"type":"D","spt":{},"base":null}')).toEqual({
    top: 1.2,
    type: "D",
  });
});

test.each([undefined, "{", "null"])("%j gives no prefill", (json) => {
  expect(parsePrefill(json)).toBeUndefined();
});
