import { createUniqueNameAllocator, toSafeFileName } from "../file-names";

test.each([
  ["BH/12A", "BH-12A"],
  ["../../BH1", "BH1"],
  ["Driller’s log", "Drillers log"],
  ["Tŷ Mawr 1.", "Tŷ Mawr 1"],
  ["CON", "CON_"],
  ["???", "Unnamed"],
  ["x".repeat(300), "x".repeat(80)],
])("%s becomes a safe file name", (text, expected) => {
  expect(toSafeFileName(text)).toBe(expected);
});

test("repeated names are numbered, ignoring case and avoiding names already taken", () => {
  const allocateName = createUniqueNameAllocator();

  const names = ["BH1", "bh1", "BH1 (2)", "BH1"].map(allocateName);

  expect(names).toEqual(["BH1", "bh1 (2)", "BH1 (2) (2)", "BH1 (3)"]);
});
