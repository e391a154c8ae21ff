import { forEachWithProgress, scaleProgress } from "../progress";

afterEach(() => jest.restoreAllMocks());

test("an asynchronous visit finishes before the next one starts", async () => {
  const events: string[] = [];

  await forEachWithProgress(["a", "b"], async (item) => {
    events.push(`start ${item}`);
    await Promise.resolve();
    events.push(`end ${item}`);
  });

  expect(events).toEqual(["start a", "end a", "start b", "end b"]);
});

test("slow work reports progress and lets timers run between items", async () => {
  let currentTime = 0;
  jest.spyOn(Date, "now").mockImplementation(() => currentTime);
  const events: (string | number)[] = [];
  setTimeout(() => events.push("timer"), 0);

  await forEachWithProgress(
    [100, 100],
    (durationMs) => {
      currentTime += durationMs;
    },
    (fraction) => events.push(fraction),
  );

  expect(events).toEqual([0.5, "timer", 1, 1]);
});

test("a phase's progress maps onto its share of the operation", () => {
  const onProgress = jest.fn();

  scaleProgress(onProgress, 0.5, 1)(0.5);

  expect(onProgress).toHaveBeenCalledWith(0.75);
});
