import { readPageTexts } from "@rockhead/dev/node/documents/pdf";
import { screen } from "@testing-library/react-native";

import {
  chooseMenuItem,
  enterText,
  launchApp,
  openProject,
  pressButton,
  pressControl,
  setOnline,
  signInOnNewDevice,
  type AppDevice,
} from "../support/app";
import { scanBarcode } from "../support/app/camera-actions";
import { signField, waitForSharedFile } from "../support/app/handover-actions";
import { expectServerRecords, startAtLocation } from "../support/app/record-actions";

const CHANGE_WARNING = /^Changed after Tom Hartley signed/;

async function startNewDispatch() {
  const context = await startAtLocation({
    records: [1, 2, 3].map((top) => ({
      tableKey: "samples",
      barcode: `P01-BH1-S${top}`,
      values: { top, ref: `S${top}`, type: "D" },
    })),
  });
  await screen.findByRole("heading", { name: "BH1" });
  await pressButton("Back");
  await chooseMenuItem("Dispatch samples");
  await pressButton("New dispatch");
  return context;
}

async function readSharedPdf(device: AppDevice, namePattern: RegExp) {
  await pressButton("Share PDF");
  const { bytes } = await waitForSharedFile(device, namePattern);
  return (await readPageTexts(bytes)).flat();
}

async function startAtDailyRecord() {
  const context = await startAtLocation({
    records: [
      {
        tableKey: "shifts",
        values: { startedAt: "2026-03-02T08:00:00.000Z", endedAt: "2026-03-02T16:00:00.000Z" },
      },
      { tableKey: "standingTime", values: { durationMinutes: 75, reason: "Access" } },
    ],
  });
  await screen.findByRole("heading", { name: "BH1" });
  await chooseMenuItem("Daily record");
  return context;
}

test("a daily record is signed on screen and shared offline with its standing time", async () => {
  const { device } = await startAtDailyRecord();
  await setOnline(device, false);

  expect(await screen.findByLabelText("Standing time: 1 h 15 min")).toBeOnTheScreen();
  await signField("Driller", "Tom Hartley");

  expect(await readSharedPdf(device, /^P01 BH1 daily record/)).toEqual(
    expect.arrayContaining(["1 h 15 min", "Tom Hartley"]),
  );
});

test("a shift that is edited after signing says so on screen and in the PDF", async () => {
  const { device } = await startAtDailyRecord();
  await signField("Driller", "Tom Hartley");

  await pressButton("Edit shift");
  await enterText("Rig", "Dando 3000");
  await pressButton("Save");

  expect(await screen.findByText(CHANGE_WARNING)).toBeOnTheScreen();
  expect(await readSharedPdf(device, /^P01 BH1 daily record/)).toContainEqual(
    expect.stringMatching(CHANGE_WARNING),
  );
});

test("a signature made in the shift's form stores a checksum too", async () => {
  const context = await startAtDailyRecord();

  await pressButton("Edit shift");
  await signField("Driller’s signature", "Tom Hartley");
  await pressButton("Save");

  const drillerSignature = expect.objectContaining({ contentChecksum: expect.any(String) });
  await expectServerRecords(context, [
    { values: expect.objectContaining({ drillerSignature }) },
    { tableKey: "standingTime" },
  ]);
});

test("a dispatch of scanned and picked samples reprints, signed, on another device", async () => {
  const context = await startNewDispatch();
  await pressControl("checkbox", "BH1 · Sample S1");
  await pressControl("tab", "Scan");
  await scanBarcode(context.device, "P01-BH1-S3");
  await pressButton("Continue with 2 samples");
  await enterText("Laboratory", "Pennine Soils");
  await enterText("Carrier", "Dales Couriers");
  await pressButton("Tests: Choose");
  await pressControl("checkbox", "Atterberg limits");
  await pressButton("Done");
  await signField("Handed over by", "Tom Hartley");

  await pressButton("Dispatch 2 samples");

  const texts = await readSharedPdf(context.device, /^P01 chain of custody/);
  expect(texts.filter((text) => text.startsWith("P01-"))).toEqual(["P01-BH1-S1", "P01-BH1-S3"]);
  expect(texts).toEqual(
    expect.arrayContaining(["Pennine Soils", "Dales Couriers", "Atterberg limits", "Tom Hartley"]),
  );
  await pressButton("BH1 · Sample S3");
  expect(await screen.findByText("Sent to the laboratory")).toBeOnTheScreen();

  const values = expect.objectContaining({ laboratory: "Pennine Soils" });
  await expectServerRecords(context, [{ top: 1, values }, { top: 2 }, { top: 3, values }]);
  const otherDevice = await signInOnNewDevice(context.account);
  await openProject();
  await chooseMenuItem("Dispatch samples");
  await pressButton("Pennine Soils");
  expect(await readSharedPdf(otherDevice, /^P01 chain of custody/)).toEqual(texts);
});

test("a half-made dispatch survives a restart of the app", async () => {
  const { device } = await startNewDispatch();
  await pressControl("checkbox", "BH1 · Sample S2");
  await pressButton("Continue with 1 sample");
  await enterText("Laboratory", "Pennine Soils");
  await pressButton("Back");
  await screen.findByRole("button", { name: "Continue dispatch" });

  await launchApp(device);
  await openProject();
  await chooseMenuItem("Dispatch samples");
  await pressButton("Continue dispatch");
  await pressButton("Continue with 1 sample");

  expect(await screen.findByDisplayValue("Pennine Soils")).toBeOnTheScreen();
});
