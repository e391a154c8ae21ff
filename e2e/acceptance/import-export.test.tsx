import { unwrapResult } from "@rockhead/dev/fixtures/project-data";
import { buildLocation, buildPhoto, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { readPageTexts } from "@rockhead/dev/node/documents/pdf";
import { listGroupRows, readAgs } from "@rockhead/formats/ags";
import { fireEventAsync, screen } from "@testing-library/react-native";

import {
  chooseMenuItem,
  pressButton,
  pressControl,
  setOnline,
  startAtProjectHome,
  type AppDevice,
} from "../support/app";
import { waitForSharedFile } from "../support/app/handover-actions";
import { fillFields, saveRecord } from "../support/app/record-actions";

const CSV_TEXT = "Hole ID,Depth\nBH1,10\nTP2,3\nBH3,deep";

async function previewImport({ fileExchange }: AppDevice, name: string, text: string) {
  fileExchange.setPickedFile(name, new TextEncoder().encode(text));
  await chooseMenuItem("Import");
  await pressButton("Choose a file");
}

test("a CSV is previewed and then imported offline", async () => {
  const { device } = await startAtProjectHome();
  await setOnline(device, false);

  await previewImport(device, "holes.csv", CSV_TEXT);
  expect(await screen.findByLabelText("To add: 2 rows")).toBeOnTheScreen();
  expect(screen.getByText(/^Line 4: “deep” under Depth/)).toBeOnTheScreen();
  await pressButton("Import");
  await screen.findByText("Imported 2 locations.");
  await pressButton("Done");

  expect(await screen.findByRole("button", { name: "TP2" })).toBeOnTheScreen();
});

test("the preview shows each location's ground level", async () => {
  const { device } = await startAtProjectHome();

  await previewImport(device, "levels.csv", "ID,Level\nBH1,45.2");

  expect(await screen.findByText("No position · level 45.20 m")).toBeOnTheScreen();
});

test("a second import of a file has nothing to do", async () => {
  const { device } = await startAtProjectHome();
  await previewImport(device, "holes.csv", CSV_TEXT);
  await pressButton("Import");
  await screen.findByText("Imported 2 locations.");

  await pressButton("Another file");

  expect(await screen.findByText(/^Nothing to import/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Import" })).not.toBeOnTheScreen();
});

describe("a file whose level differs from the project's", () => {
  const agsText = '"GROUP","LOCA"\n"HEADING","LOCA_ID","LOCA_GL"\n"DATA","BH1","45.20"';

  async function previewDifference(name: string, text: string) {
    const { device } = await startAtProjectHome({
      buildRows: ({ id }) => ({ locations: [buildLocation(id, { groundLevel: 45.35 })] }),
    });
    await screen.findByText("BH1");
    await previewImport(device, name, text);
    await screen.findByText("Ground level: 45.35 here, 45.2 in the file.");
  }

  test("has nothing to import by default", async () => {
    await previewDifference("site.ags", agsText);

    expect(screen.queryByRole("button", { name: "Import" })).not.toBeOnTheScreen();
  });

  test.each([
    ["Use the file’s", "site.ags", agsText],
    ["Surveyed", "levels.csv", "ID,Level\nBH1,45.20"],
  ])("is imported after %s is chosen", async (optionLabel, name, text) => {
    await previewDifference(name, text);

    await pressControl("radio", optionLabel);
    await pressButton("Import");

    expect(await screen.findByText("Imported 1 location.")).toBeOnTheScreen();
  });
});

test("an AGS3 file gets a message that names the fix", async () => {
  const { device } = await startAtProjectHome();

  await previewImport(device, "old.ags", '"**PROJ"\r\n"*PROJ_ID"\r\n"P01"');

  expect(await screen.findByText(/This is an AGS3 file. Convert it to AGS4/)).toBeOnTheScreen();
});

test("an AGS export links to a problem's record and shares the corrected data", async () => {
  const { device } = await startAtProjectHome({
    buildRows({ id }) {
      const location = buildLocation(id);
      return { locations: [location], records: [buildRecord(location), buildRecord(location)] };
    },
  });
  await screen.findByText("BH1");
  await chooseMenuItem("Export");
  await pressButton("Export AGS4");

  const [problemRow] = await screen.findAllByRole("button", { name: /^Stratum at 0.00 – 1.20 m/ });
  await fireEventAsync.press(problemRow!);
  expect(device.fileExchange.sharedFiles).toEqual([]);
  await fillFields({ Top: "1.2", Base: "2" });
  await saveRecord();
  await screen.findByText("No problems left");
  await pressButton("Export AGS4");

  const { bytes } = await waitForSharedFile(device, /^P01 BH1 .*\.ags$/);
  expect(listGroupRows(unwrapResult(await readAgs(bytes)).groups, "GEOL")).toMatchObject([
    { GEOL_BASE: "1.20" },
    { GEOL_BASE: "2.00" },
  ]);
});

test("an AGS export names the organisation as its producer", async () => {
  const { device } = await startAtProjectHome({
    buildRows: ({ id }) => ({ locations: [buildLocation(id)] }),
  });
  await screen.findByText("BH1");
  await chooseMenuItem("Export");

  await pressButton("Export AGS4");

  const { bytes } = await waitForSharedFile(device, /\.ags$/);
  expect(listGroupRows(unwrapResult(await readAgs(bytes)).groups, "TRAN")).toMatchObject([
    { TRAN_PROD: "Test Drilling" },
  ]);
});

test("unticking a location leaves it out of the whole project's export", async () => {
  const { device } = await startAtProjectHome({
    buildRows: ({ id }) => ({
      locations: [buildLocation(id), buildLocation(id, { locId: "TP2" })],
    }),
  });
  await screen.findByText("BH1");
  await chooseMenuItem("Export");

  await pressControl("checkbox", "BH1");
  await pressButton("Export AGS4");

  const { bytes } = await waitForSharedFile(device, /\.ags$/);
  expect(listGroupRows(unwrapResult(await readAgs(bytes)).groups, "LOCA")).toMatchObject([
    { LOCA_ID: "TP2" },
  ]);
});

test("Export log shares a PDF of that location only", async () => {
  const { device } = await startAtProjectHome({
    buildRows({ id }) {
      const location = buildLocation(id);
      return {
        locations: [location, buildLocation(id, { locId: "TP2" })],
        records: [buildRecord(location)],
      };
    },
  });
  await pressButton("BH1");
  await screen.findByRole("heading", { name: "BH1" });
  await chooseMenuItem("Export log");

  await pressButton("Export PDF");

  const { bytes } = await waitForSharedFile(device, /^P01 BH1 .*\.pdf$/);
  expect(await readPageTexts(bytes)).toEqual([expect.arrayContaining(["BH1", "Firm brown CLAY"])]);
});

test("an offline ZIP export lists the photos that are not on the device", async () => {
  const { device } = await startAtProjectHome({
    buildRows({ id }) {
      const location = buildLocation(id);
      return { locations: [location], photos: [buildPhoto(location)] };
    },
  });
  await screen.findByText("BH1");
  await setOnline(device, false);
  await chooseMenuItem("Export");
  await pressControl("radio", "Spreadsheets and photos");
  await screen.findByText(/You’re offline. 1 photo is not on this device/);

  await pressButton("Export ZIP");

  await waitForSharedFile(device, /\.zip$/);
  expect(await screen.findByText(/A photo is not on this device/)).toBeOnTheScreen();
});
