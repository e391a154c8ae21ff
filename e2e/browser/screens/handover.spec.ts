import { buildPhoto } from "@rockhead/dev/fixtures/synced-rows";

import {
  chooseMenuItem,
  chooseOption,
  enterText,
  inspectScreen,
  openProject,
  pressButton,
  signIn,
  test,
} from "../../support/browser";
import { downloadFile, pickFile } from "../../support/browser/device-actions";
import { buildSample, openSampleProject } from "../../support/browser/sample-project";
import { createTestOrganization } from "../../support/server";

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

const REVISED_AGS_TEXT = AGS_TEXT.replace("45.20", "45.35").replace("Firm brown", "Stiff brown");

test("Import, and the export of a file with problems", async ({ page }) => {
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
  await pickFile(page, "Another file", "Phase 1 revised.ags", REVISED_AGS_TEXT);
  await page.getByText(/^Nothing new to import/).waitFor();
  await inspectScreen(page, "import-differences");
  await pressButton(page, "Done");

  await chooseMenuItem(page, "Export");
  await pressButton(page, "Export AGS4");
  await page.getByText("Not exported yet").waitFor();
  await inspectScreen(page, "export-problems");
  await downloadFile(page, "Export anyway");
  await page
    .getByRole("button", { name: /Another stratum/ })
    .last()
    .click();
  await enterText(page, "Top", "1.2");
  await enterText(page, "Base", "2");
  await pressButton(page, "Save");
  await page.getByText("No problems left").waitFor();
  await inspectScreen(page, "export-corrected");
});

test("Export of a project and of one log", async ({ page }) => {
  await signIn(page, "driller");
  await openProject(page);

  await chooseMenuItem(page, "Export");
  await page.getByText("Whole project").waitFor();
  await inspectScreen(page, "export");
  await pressButton(page, "Back");

  await pressButton(page, /^BH2\b/);
  await page.getByRole("heading", { name: "BH2" }).waitFor();
  await chooseMenuItem(page, "Export log");
  await page.getByText("Only BH2").waitFor();
  await inspectScreen(page, "export-location");
  await downloadFile(page, "Export PDF");
});

test("Export without a photo's image, and a failed export", async ({ page, context }) => {
  const { organization, project, records } = await openSampleProject(page, [buildSample("S1", 1)]);
  await organization.pushRows(project.id, { photos: [buildPhoto(records[0]!)] });

  await chooseMenuItem(page, "Export");
  await chooseOption(page, /^Spreadsheets and photos/);
  await page.getByText(/^1 photo is not on this device/).waitFor();
  await context.setOffline(true);
  await page.getByText(/^You’re offline. 1 photo/).waitFor();
  await inspectScreen(page, "export-offline");
  await downloadFile(page, "Export ZIP");
  await page.getByText("Photos left out").waitFor();
  await inspectScreen(page, "export-photos-left-out");
  await pressButton(page, "Done");

  await chooseOption(page, /^AGS4 data/);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error("The test fails every download");
    };
  });
  await pressButton(page, "Export AGS4");
  await page.getByRole("alert", { name: /^Problem/ }).waitFor();
  await inspectScreen(page, "export-failure");
});

test("Export of an empty project", async ({ page }) => {
  const organization = await createTestOrganization();
  await organization.createProject();
  await signIn(page, organization.admin);
  await openProject(page);

  await chooseMenuItem(page, "Export");
  await page.getByText("Nothing to export yet").waitFor();
  await inspectScreen(page, "export-empty");
});
