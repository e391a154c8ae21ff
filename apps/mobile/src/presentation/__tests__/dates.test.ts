import { formatDayAndTime } from "../dates";

const now = new Date(2027, 0, 9, 0, 30);

test.each([
  [new Date(2027, 0, 9, 0, 5), "Today 00:05"],
  [new Date(2027, 0, 8, 23, 55), "Yesterday 23:55"],
  [new Date(2027, 0, 4, 7, 42), "4 Jan 07:42"],
  [new Date(2026, 11, 18, 16, 0), "18 Dec 2026 16:00"],
])("%s reads as %s", (date, expected) => {
  expect(formatDayAndTime(date, now)).toBe(expected);
});
