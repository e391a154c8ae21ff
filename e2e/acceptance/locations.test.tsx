import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { screen } from "@testing-library/react-native";

import { enterText, pressButton, startAtProjectHome } from "../support/app";
import {
  expectServerLocation,
  finishGpsMeasurement,
  openLocationEditor,
  saveLocationForm,
} from "../support/app/location-actions";
import { expectServerRecords, fillFields, startAtLocation } from "../support/app/record-actions";

test("check 10: with location denied, Use GPS shows a notice and coordinates can be typed", async () => {
  const context = await startAtProjectHome();
  context.device.positionProvider.setPermission("denied");
  await pressButton("Add location");

  await pressButton("Use GPS");

  expect(await screen.findByText(/isn’t allowed to use this device’s location/)).toBeOnTheScreen();
  await fillFields({ Latitude: "53,7945", Longitude: "-1.5476" });
  await saveLocationForm();
  await expectServerLocation(context, { locId: "BH1", lat: 53.7945, lon: -1.5476 });
});

test("the notice of denied location opens the device's settings", async () => {
  const { device } = await startAtProjectHome();
  device.positionProvider.setPermission("denied");

  await pressButton("Add location");
  await pressButton("Use GPS");
  await pressButton("Open settings");

  expect(device.openSystemSettings).toHaveBeenCalled();
});

test("a GPS average fills national grid coordinates but not the ground level", async () => {
  const context = await startAtProjectHome({ project: { crs: "local", epsgCode: 27700 } });
  await pressButton("Add location");

  await pressButton("Use GPS");
  await finishGpsMeasurement(context.device);

  expect(
    screen.getByText("GPS accuracy is ±3.5 m. Converting to the grid can add about 5 m."),
  ).toBeOnTheScreen();
  await saveLocationForm();
  await expectServerLocation(context, {
    easting: expect.closeTo(429898.8, 0),
    northing: expect.closeTo(433227.0, 0),
    lat: expect.closeTo(53.7945, 6),
    positionSource: "gps",
    gpsAccuracyM: 3.5,
    groundLevel: null,
  });
});

test("an accuracy worse than 10 m is a warning that does not block the save", async () => {
  const context = await startAtProjectHome();
  context.device.positionProvider.setPosition({ lat: 53.8, lon: -1.5, accuracyM: 18 });
  await pressButton("Add location");

  await pressButton("Use GPS");
  await finishGpsMeasurement(context.device);

  expect(screen.getByLabelText(/^Warning: GPS accuracy is ±18.0 m/)).toBeOnTheScreen();
  await saveLocationForm();
  await expectServerLocation(context, { lat: 53.8, lon: -1.5, gpsAccuracyM: 18 });
});

test("GPS replaces a surveyed position only after confirmation", async () => {
  const { device } = await startAtLocation({
    location: { lat: 53.1, lon: -1.1, positionSource: "survey" },
  });
  await openLocationEditor();

  await pressButton("Use GPS");
  await screen.findByText("Replace the survey?");
  expect(device.positionProvider.getWatchCount()).toBe(0);
  await pressButton("Replace with GPS");
  await finishGpsMeasurement(device);

  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("53.7945");
});

test("cancelling GPS stops the receiver and fills nothing", async () => {
  const { device } = await startAtProjectHome();
  await pressButton("Add location");
  await pressButton("Use GPS");
  await screen.findByText("±3.5 m");

  await pressButton("Cancel");

  expect(await screen.findByLabelText("Latitude")).toHaveDisplayValue("");
  expect(device.positionProvider.getWatchCount()).toBe(0);
});

test("a duplicate ID is refused where it is typed", async () => {
  await startAtProjectHome({ buildRows: ({ id }) => ({ locations: [buildLocation(id)] }) });
  await pressButton("Add location");

  await enterText("Location ID", "bh1 ");

  expect(screen.getByText("This project already has a location BH1.")).toBeOnTheScreen();
  await pressButton("Save location");
  expect(screen.getByText("Not saved. Check Location ID.")).toBeOnTheScreen();
});

describe("renaming a location with a printed label", () => {
  async function renameLocation() {
    const printedSample = {
      tableKey: "samples",
      values: { ref: "S3", top: 1 },
      barcode: "P01-BH1-S3",
      labelPrintedAt: "2026-03-02T10:00:00.000Z",
    };
    const context = await startAtLocation({ records: [printedSample] });
    await openLocationEditor();
    await enterText("Location ID", "BH1A");
    await pressButton("Save location");
    return context;
  }

  test("keeps the printed barcode", async () => {
    await expectServerRecords(await renameLocation(), [
      { barcode: "P01-BH1A-S3", previousBarcodes: ["P01-BH1-S3"] },
    ]);
  });

  test("offers a reprint", async () => {
    await renameLocation();

    await screen.findByText(/^Labels printed for S3 show the old ID/);
    await pressButton("Reprint labels");

    expect(await screen.findByText("New labels queued")).toBeOnTheScreen();
  });
});

describe("merging two locations with one ID", () => {
  beforeEach(async () => {
    await startAtProjectHome({
      buildRows({ id }) {
        const locations = [buildLocation(id), buildLocation(id, { locId: "bh1" })];
        const records = locations.map((location, top) =>
          buildRecord(location, { values: { top, base: top + 1 } }),
        );
        return { locations, records };
      },
    });
    await pressButton("BH1");
    await pressButton("Rename or merge");
    await pressButton("Merge them");
    await pressButton("Merge");
    await screen.findByText("Merged into one BH1");
  });

  test("opens a log with the records of both", async () => {
    expect(await screen.findByText("1.00 – 2.00 m")).toBeOnTheScreen();
    expect(screen.getByText("0.00 – 1.00 m")).toBeOnTheScreen();
  });

  test("leaves one location on Project home", async () => {
    await pressButton("Back");

    expect(await screen.findByText("P01 · 1 location")).toBeOnTheScreen();
  });

  test("is reverted by Undo", async () => {
    await pressButton("Undo");
    await pressButton("Back");

    expect(await screen.findByText("P01 · 2 locations")).toBeOnTheScreen();
  });
});

test("deleting returns to Project home, where Undo restores the location", async () => {
  await startAtLocation();
  await openLocationEditor();
  await screen.findByLabelText("Location ID");

  await pressButton("Delete location");
  await screen.findByText("No locations yet");
  await pressButton("Undo");

  expect(await screen.findByText("BH1")).toBeOnTheScreen();
});
