import { evaluateGpsMeasurement } from "..";

const START_TIME_MS = 100_000;

test.each([
  ["searches until there is a fix", [], 20_000, "searching"],
  ["ignores a cached fix from before its start", [-5_000], 20_000, "searching"],
  ["times out after 45 s without a fix", [], 45_000, "timedOut"],
  ["counts its 10 s from the first fix", [8_000], 17_999, "averaging"],
  ["completes 10 s after the first fix", [8_000, 9_000], 18_000, "complete"],
  ["completes even if the receiver's clock is an hour ahead", [3_600_000], 55_000, "complete"],
])("a measurement %s", (_, fixOffsetsMs, elapsedMs, expectedPhase) => {
  const fixes = fixOffsetsMs.map((offsetMs) => ({
    lat: 53.8,
    lon: -1.5,
    accuracyM: 4,
    timestampMs: START_TIME_MS + offsetMs,
  }));

  expect(evaluateGpsMeasurement(fixes, START_TIME_MS, START_TIME_MS + elapsedMs).phase).toBe(
    expectedPhase,
  );
});
