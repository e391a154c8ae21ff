import { getLoggedDepth } from "../depths";

test("the logged depth is the deepest top or base of an undeleted record", () => {
  const records = [
    { top: 0, base: 3, deleted: false },
    { top: 4, base: null, deleted: false },
    { top: 3, base: 9, deleted: true },
  ];
  expect(getLoggedDepth(records)).toBe(4);
});
