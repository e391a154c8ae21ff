import {
  chooseMenuItem,
  drawSignature,
  enterText,
  inspectScreen,
  openProject,
  pressButton,
  selectTab,
  signIn,
  test,
} from "../../support/browser";
import { downloadFile, pickFile } from "../../support/browser/device-actions";
import { buildSample, openSampleProject, scanBarcode } from "../../support/browser/sample-project";

const CSV_TEXT =
  "Hole ID,Lat,Long,Depth,Landowner\nBH2,53.79,-1.55,20,Council\nTP1,53.80,-1.55,3,\nTP2,53.80,-1.56,deep,";
const AGS_TEXT = `"GROUP","LOCA"
"HEADING","LOCA_ID","LOCA_GL"
"DATA","BH101","45.20"

"GROUP","GEOL"
"HEADING","LOCA_ID","GEOL_TOP","GEOL_BASE","GEOL_DESC","GEOL_BGS"
"DATA","BH101","0.00","1.20","Firm brown CLAY","ALV"
"DATA","BH101","0.00","1.20","Dense grey SAND","ALV"
"DATA","BH101","1.20"

"GROUP","LLPL"
"HEADING","LOCA_ID","LLPL_LL"
"DATA","BH101","48"`;

test("Import and Export", async ({ page }) => {
  await openSampleProject(page, []);
  await chooseMenuItem(page, "Import");
  await page.getByText("Locations from CSV").waitFor();
  await inspectScreen(page, "import-start");
  await pickFile(page, "Choose a file", "1998 survey.ags", '"**PROJ"');
  await page.getByText(/This is an AGS3 file/).waitFor();
  await inspectScreen(page, "import-failure");
  await pickFile(page, "Choose another file", "Planned holes.csv", CSV_TEXT);
  await page.getByText(/Ready to import/).waitFor();
  await inspectScreen(page, "import-csv");
  await pickFile(page, "Another file", "Phase 1.ags", AGS_TEXT);
  await pressButton(page, /^Strata/);
  await inspectScreen(page, "import-headings");
  await pressButton(page, "Close");
  await pressButton(page, "Import");
  await page.getByText(/^Imported 1 location/).waitFor();
  await inspectScreen(page, "import-done");
  await pressButton(page, "Done");

  await chooseMenuItem(page, "Export");
  await page.getByText("Whole project").waitFor();
  await inspectScreen(page, "export");
  await pressButton(page, "Export AGS4");
  await page.getByText("Not exported yet").waitFor();
  await inspectScreen(page, "export-problems");
  await downloadFile(page, "Export anyway");
});

test("Daily record and a location's PDF log", async ({ page }) => {
  await signIn(page, "driller");
  await openProject(page);
  await pressButton(page, /^BH2\b/);
  await page.getByRole("heading", { name: "BH2" }).waitFor();
  await chooseMenuItem(page, "Daily record");
  await page.getByText("Depth at start").waitFor();
  await inspectScreen(page, "daily-record");
  await downloadFile(page, "Share PDF");
  await pressButton(page, /\d shifts/);
  await inspectScreen(page, "daily-record-shifts");
  await page.getByRole("radio").last().click();
  await pressButton(page, "Back");

  await chooseMenuItem(page, "Export log");
  await page.getByText("Whole project").waitFor();
  await inspectScreen(page, "export-location");
  await downloadFile(page, "Export PDF");
});

test("Sample dispatch", async ({ page }) => {
  await openSampleProject(
    page,
    [1, 2, 3, 4, 5, 6, 7, 8].map((top) => buildSample(`S${top}`, top)),
  );
  await chooseMenuItem(page, "Dispatch samples");
  await page.getByText("Nothing sent yet").waitFor();
  await inspectScreen(page, "dispatch-empty");
  await pressButton(page, "New dispatch");
  await page.getByRole("checkbox", { name: /Sample S1/ }).click();
  await page.getByRole("checkbox", { name: /Sample S2/ }).click();
  await inspectScreen(page, "dispatch-pick");
  await selectTab(page, "Scan");
  await scanBarcode(page, "P01-BH1-S5");
  await page.getByText("P01-BH1-S5 added.").waitFor();
  await inspectScreen(page, "dispatch-scan");

  await selectTab(page, "Sign");
  await pressButton(page, "Dispatch 3 samples");
  await inspectScreen(page, "dispatch-form-errors");
  await enterText(page, "Laboratory", "Pennine Soil Laboratories");
  await enterText(page, "Carrier", "Dales Couriers");
  await pressButton(page, "Tests: Choose");
  await page.getByRole("checkbox", { name: "Water content" }).click();
  await page.getByRole("checkbox", { name: "Triaxial" }).click();
  await inspectScreen(page, "dispatch-tests");
  await pressButton(page, "Done");
  await pressButton(page, "Handed over by: Tap to sign");
  await drawSignature(page);
  await pressButton(page, "Done");
  await selectTab(page, /^Chosen/);
  await inspectScreen(page, "dispatch-chosen");

  await pressButton(page, "Continue with 3 samples");
  await pressButton(page, "Dispatch 3 samples");
  await downloadFile(page, "Share PDF");
  await inspectScreen(page, "dispatch-detail");
  await pressButton(page, "Back");
  await page.getByRole("button", { name: /^Pennine/ }).waitFor();
  await inspectScreen(page, "dispatch-list");
  await page.setViewportSize({ width: 1280, height: 800 });
  await downloadFile(page, "Share PDF");
});
