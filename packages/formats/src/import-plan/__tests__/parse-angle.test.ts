import { parseAngle } from "../parse-angle";

test.each([
  ["-1.5", -1.5],
  ["1,5 W", -1.5],
  ["E 1.5°", 1.5],
  ["-0:30:00.00", -0.5],
  ["1°30'36\"W", -1.51],
  ["1 30.6", 1.51],
])("reads the longitude %s", (text, expected) => {
  expect(parseAngle(text, "lon")).toBeCloseTo(expected, 9);
});

test.each(["", "181", "1.5 N", "-1.5 W", "1:60:00", "1:2:3:4", "west"])(
  "refuses the longitude %j",
  (text) => {
    expect(parseAngle(text, "lon")).toBeNull();
  },
);
