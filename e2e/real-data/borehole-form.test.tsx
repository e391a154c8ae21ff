import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { listGroupRows, readAgs } from "@rockhead/formats/ags";
import { screen } from "@testing-library/react-native";

import { openProject, pressButton, setOnline, signInOnNewDevice } from "../support/app";
import {
  expectServerRecords,
  fillFields,
  openNewRecord,
  saveAndOpenNext,
  startAtLocation,
} from "../support/app/record-actions";

const INPUT_PATH = path.join(process.env.AGS_INPUT_DIRECTORY ?? "", "ni-small-causeway.ags");
const LOC_ID = "BH01";

const testWithInput = existsSync(INPUT_PATH) ? test : test.skip;

async function readStrata() {
  const result = await readAgs(new Uint8Array(readFileSync(INPUT_PATH)));
  if (!result.ok) throw new Error(result.message);
  return listGroupRows(result.groups, "GEOL")
    .filter((row) => row.LOCA_ID === LOC_ID)
    .map((row) => ({ top: row.GEOL_TOP!, base: row.GEOL_BASE!, description: row.GEOL_DESC! }));
}

testWithInput("a real borehole typed offline is identical on a second device", async () => {
  const strata = await readStrata();
  expect(strata).toHaveLength(8);
  const context = await startAtLocation({ location: { locId: LOC_ID } });

  await setOnline(context.device, false);
  await openNewRecord("Strata", "stratum");
  for (const { base, description } of strata) {
    await fillFields({ Base: base, Description: description });
    await saveAndOpenNext();
  }
  await expectServerRecords(context, []);
  await setOnline(context.device, true);
  await expectServerRecords(
    context,
    strata.map(({ top, base }) => ({ top: Number(top), base: Number(base) })),
  );

  await signInOnNewDevice(context.organization.admin);
  await openProject();
  await pressButton(LOC_ID);
  for (const { top, base, description } of strata) {
    await pressButton(`${top} – ${base} m`);
    // The form drops outer spaces, and nothing else.
    expect((await screen.findByLabelText("Description")).props.value).toBe(description.trim());
    await pressButton("Back");
  }
});
