import { setImmediate as flushPromises } from "node:timers/promises";

import { createPositionProvider } from "../position-provider";

jest.mock("expo-location", () => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const LOCATION = { coords: { latitude: 52, longitude: -1, accuracy: 4 }, timestamp: 1_000 };
const EXPECTED_FIX = { lat: 52, lon: -1, accuracyM: 4, timestampMs: 1_000 };

const expoLocation = jest.requireMock("expo-location");
const removeSubscription = jest.fn();
const provider = createPositionProvider();

beforeEach(() => {
  jest.resetAllMocks();
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  expoLocation.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});

test.each([
  [{ granted: true, ios: { accuracy: "full" } }, "granted"],
  [{ granted: true, android: { accuracy: "fine" } }, "granted"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: false, ios: { accuracy: "reduced" } }, "denied"],
])("the response %j means %s", async (response, expected) => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await provider.requestPermission()).toBe(expected);
});

test("disabled location services are not reported as a denial", async () => {
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await provider.requestPermission()).toBe("servicesOff");
});

test("reading the permission does not prompt", async () => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await provider.getPermission()).toBe("denied");
  expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a watch reports fixes without a distance filter", () => {
  const onFix = jest.fn();
  provider.watchFixes(onFix, jest.fn());
  const [options, emitLocation] = expoLocation.watchPositionAsync.mock.lastCall;

  emitLocation(LOCATION);

  expect(options).toMatchObject({ accuracy: 6, distanceInterval: 0 });
  expect(onFix).toHaveBeenCalledWith(EXPECTED_FIX);
});

test("a watch cancelled while it starts is still removed", async () => {
  const unsubscribe = provider.watchFixes(jest.fn(), jest.fn());

  unsubscribe();
  await flushPromises();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

test("a watch that cannot start reports an error", async () => {
  expoLocation.watchPositionAsync.mockRejectedValue(new Error("unauthorized"));
  const onError = jest.fn();

  provider.watchFixes(jest.fn(), onError);
  await flushPromises();

  expect(onError).toHaveBeenCalledTimes(1);
});

test("the recent fix is the system's cached position", async () => {
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(LOCATION);

  expect(await provider.getRecentFix()).toEqual(EXPECTED_FIX);
});

test("there is no recent fix without permission", async () => {
  expoLocation.getLastKnownPositionAsync.mockRejectedValue(new Error("unauthorized"));

  expect(await provider.getRecentFix()).toBeNull();
});
