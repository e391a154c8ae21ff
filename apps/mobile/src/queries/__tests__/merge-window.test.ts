import { mergeWindow } from "../merge-window";

test("the window replaces every row from its offset on", () => {
  expect(mergeWindow(["a", "b", "c", "d", "e"], 2, ["d"], String)).toEqual(["a", "b", "d"]);
});

test("a row that an insertion pushed into the window is listed once", () => {
  expect(mergeWindow(["a", "b", "c"], 2, ["b", "c"], String)).toEqual(["a", "b", "c"]);
});

test("an unchanged row keeps its identity", () => {
  const row = { id: "a" };

  const rows = mergeWindow([row], 0, [{ id: "a" }, { id: "b" }], ({ id }) => id);

  expect(rows[0]).toBe(row);
});
