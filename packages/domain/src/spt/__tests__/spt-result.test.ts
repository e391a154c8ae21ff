import { calculateSptResult, createSptValue } from "..";

test.each([
  [[2, 3, 3, 4, 4, 5], [], 450, 16, "N=16 (2,3/3,4,4,5)"],
  [[8, 12, 30, 20], [75, 75, 75, 35], 260, null, "50 (8,12/50 for 110mm)"],
  [[25, null, 50], [60, null, 40], 100, null, "50 (25 for 60mm/50 for 40mm)"],
  [[0, 0, 0, 0, 0, 0], [], 450, 0, "N=0 (0,0/0,0,0,0)"],
])(
  "blows %j with penetrations %j give %d mm, N %p and %s",
  (blowCounts, penetrationsMm, totalPenetrationMm, nValue, reportText) => {
    const result = calculateSptResult(createSptValue(blowCounts, penetrationsMm));
    expect(result).toMatchObject({ totalPenetrationMm, nValue, reportText });
  },
);

test("a last increment that stops short leaves N blank", () => {
  const value = createSptValue([5, 8, 10, 12, 14, 14], [75, 75, 75, 75, 75, 70]);
  expect(calculateSptResult(value)).toMatchObject({ nValue: null, shortText: "50/295mm" });
});

test("a refusal in the seating drive reports the seating blows", () => {
  expect(calculateSptResult(createSptValue([25], [0]))).toMatchObject({
    reportText: "(25 for 0mm)",
    totalPenetrationMm: 0,
    testBlowCount: null,
  });
});

test("a test without blows has no results", () => {
  const result = calculateSptResult(createSptValue([]));
  expect(new Set(Object.values(result))).toEqual(new Set([null]));
});

test("an imported test keeps the results that it states", () => {
  const imported = { nValue: 50, reportText: "N=50 (8,12/50)", totalPenetrationMm: 265 };
  const value = { ...createSptValue([8, 12, 30, 20], [75, 75, 75, 35]), imported };
  expect(calculateSptResult(value)).toMatchObject(imported);
});

test("an imported test with only an N value reports that value", () => {
  const imported = { nValue: 12, reportText: null, totalPenetrationMm: null };
  expect(calculateSptResult({ ...createSptValue([]), imported }).reportText).toBe("N=12");
});
