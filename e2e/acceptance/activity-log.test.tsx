import { act, fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions, Platform, StyleSheet } from "react-native";

import {
  chooseMenuItem,
  enterText,
  launchApp,
  openProject,
  pressButton,
  pressControl,
} from "../support/app";
import {
  expectServerRecords,
  fillFields,
  openNewRecord,
  saveRecord,
  startAtLocation,
} from "../support/app/record-actions";

const MINUTE_MS = 60_000;
const CLAY = { top: 0, base: 2, description: "Firm brown CLAY." };
const SAND = { top: 3, base: 5, description: "Dense yellow SAND." };

/** Touches the strip log at the middle of the target labelled `label`, as a finger does. */
async function tapStripLog(label: string) {
  const layout = { x: 0, y: 0, width: 320, height: 500 };
  await fireEventAsync(await screen.findByLabelText("Strip log"), "layout", {
    nativeEvent: { layout },
  });
  const target = await screen.findByLabelText(label);
  const { left, top, width, height } = StyleSheet.flatten(target.props.style);
  const nativeEvent = { locationX: left + width / 2, locationY: top + height / 2, pageY: 0 };
  const [tile] = screen
    .getAllByTestId("strip-log-tile")
    .filter((view) => within(view).queryByLabelText(label));
  await fireEventAsync(tile!, "responderGrant", { nativeEvent });
  await fireEventAsync(tile!, "responderRelease", { nativeEvent });
}

test("Undo brings back a deleted location with its records", async () => {
  await startAtLocation({ records: [{ values: CLAY }] });
  await chooseMenuItem("Delete location");
  await screen.findByText("No locations yet");

  await pressButton("Undo");

  await pressButton("BH1");
  expect(await screen.findByText(CLAY.description)).toBeOnTheScreen();
});

test("both strata of an overlap that arrived by sync are flagged", async () => {
  await startAtLocation({
    records: [{ values: CLAY }, { values: { top: 1, base: 3 } }, { values: SAND }],
  });

  expect(await screen.findAllByText("Overlap")).toHaveLength(2);
});

test("tapping a gap in the strip log opens a stratum that fills it", async () => {
  await startAtLocation({ records: [{ values: CLAY }, { values: SAND }] });
  await pressControl("tab", "Log");

  await tapStripLog("Gap, 2.00 – 3.00 m");

  expect(await screen.findByLabelText("Top")).toHaveDisplayValue("2.00");
  expect(screen.getByLabelText("Base")).toHaveDisplayValue("3.00");
});

test("splitting a stratum saves two that share its description", async () => {
  const context = await startAtLocation({ records: [{ values: CLAY }] });

  await pressButton("Split stratum");
  await enterText("Split at", "0.8");
  await pressButton("Split");

  await expectServerRecords(context, [
    { values: { ...CLAY, base: 0.8 } },
    { values: { ...CLAY, top: 0.8 } },
  ]);
});

test("the water timer prompts the reading that is due after a restart", async () => {
  const { device } = await startAtLocation();
  await openNewRecord("Water strikes", "water strike");
  await enterText("Depth", "3.4");
  await saveRecord();
  await screen.findByText(/^5 min reading in/);

  device.clock.advanceTime(10 * MINUTE_MS);
  await launchApp(device);
  await openProject();
  await pressButton("BH1");
  await screen.findByText("10 min reading is due");
  await pressButton("Record");

  expect(await screen.findByLabelText("Strike depth")).toHaveDisplayValue("3.40");
  expect(screen.getByLabelText("After")).toHaveDisplayValue("10");
});

test("the receipt of a water reading gives its water depth", async () => {
  await startAtLocation();
  await openNewRecord("Water readings", "water reading");
  await fillFields({ "Strike depth": "4.5", After: "5", "Water depth": "3.9" });

  await saveRecord();

  expect(await screen.findByText("Water reading saved at 3.90 m")).toBeOnTheScreen();
});

test("correcting the depth of a water strike moves its readings", async () => {
  const context = await startAtLocation({
    records: [
      { tableKey: "waterStrikes", values: { top: 4.5, struckAt: "2020-01-08T10:00:00Z" } },
      { tableKey: "waterReadings", values: { top: 4.5, elapsedMinutes: 5, waterDepth: 3.9 } },
    ],
  });
  await pressControl("tab", "Water strikes");
  await pressButton(/^4.50 m/);

  await enterText("Depth", "4.6");
  await saveRecord();

  await expectServerRecords(context, [
    { tableKey: "waterStrikes", top: 4.6 },
    { tableKey: "waterReadings", values: { top: 4.6, elapsedMinutes: 5, waterDepth: 3.9 } },
  ]);
});

test("the screen stays awake until the last water reading has lapsed", async () => {
  const { device } = await startAtLocation();
  await openNewRecord("Water strikes", "water strike");
  await enterText("Depth", "3.4");
  await saveRecord();
  await waitFor(() => expect(device.wakeLock.acquire).toHaveBeenCalledTimes(1));
  expect(device.wakeLock.release).not.toHaveBeenCalled();

  device.clock.advanceTime(30 * MINUTE_MS);

  await waitFor(() =>
    expect(device.wakeLock.release.mock.calls).toEqual(device.wakeLock.acquire.mock.calls),
  );
});

test("a shift records its progress at both ends and leads to its daily record", async () => {
  const context = await startAtLocation({ records: [{ values: CLAY }] });
  await pressControl("tab", "Shifts");
  await pressButton("Start shift");
  await fillFields({ Rig: "Dando 3000", "Casing depth": "1.5" });
  await pressButton("Save & start shift");
  await pressControl("tab", "Progress");

  await pressButton("End shift");
  await enterText("Hole depth", "6");
  await pressButton("Save & end shift");

  expect(await screen.findByRole("heading", { name: "Daily record" })).toBeOnTheScreen();
  const time = expect.any(String);
  await expectServerRecords(context, [
    { values: CLAY },
    { tableKey: "shifts", values: { rig: "Dando 3000", startedAt: time, endedAt: time } },
    { tableKey: "progress", values: { top: 2, casingDepth: 1.5, recordedAt: time } },
    { tableKey: "progress", values: { top: 6, casingDepth: 1.5, recordedAt: time } },
  ]);
});

test("a shift form that is closed unsaved keeps its text", async () => {
  await startAtLocation();
  await chooseMenuItem("Start shift");
  await fillFields({ Crew: "Tom and Ali", "Hole depth": "abc" });
  await pressButton("Save & start shift");
  await screen.findByText("Enter a number.");

  await pressButton("Close");
  await chooseMenuItem("Start shift");

  expect(await screen.findByLabelText("Crew")).toHaveDisplayValue("Tom and Ali");
});

test("the checklist leads to each fix and returns, until the location is complete", async () => {
  const { organization, project } = await startAtLocation({
    records: [{ values: CLAY }, { values: SAND }],
  });
  await chooseMenuItem("Complete location");

  await pressButton("Gap at 2.00 – 3.00 m");
  await saveRecord();
  await screen.findByText("No gaps or overlaps");
  await pressButton("No final depth");
  await screen.findByText("Final depth is 5.00 m");
  await pressButton("Mark as complete");

  await waitFor(
    async () => {
      const { locations } = await organization.pullRows(project.id);
      expect(locations).toMatchObject([{ status: "complete", finalDepth: 5 }]);
    },
    { interval: 300 },
  );
});

describe("on a tablet", () => {
  const testOnAndroid = Platform.OS === "android" ? test : test.skip;
  const phoneWindow = Dimensions.get("window");
  const setWindowWidth = (width: number) =>
    act(async () => Dimensions.set({ window: { ...phoneWindow, width } }));

  afterEach(() => setWindowWidth(phoneWindow.width));

  testOnAndroid("the back button closes the form in its pane and stays on the log", async () => {
    await startAtLocation();
    await setWindowWidth(820);
    await openNewRecord("Strata", "stratum");
    await screen.findByRole("button", { name: "Close form" });

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByRole("button", { name: "Add stratum from 0.00 m" })).toBeOnTheScreen();
  });

  test("Add opens a new form after the camera button has saved the previous one", async () => {
    await startAtLocation({ location: { activityCode: "RC" } });
    await setWindowWidth(1280);
    await openNewRecord("Core runs", "core run");
    await fillFields({ Base: "1.5" });
    await pressButton("Take photo");
    await screen.findByRole("heading", { name: "Camera" });
    await pressButton("Back");

    await pressButton("Add core run from 1.50 m");

    expect(await screen.findByRole("heading", { name: "New core run" })).toBeOnTheScreen();
  });
});
