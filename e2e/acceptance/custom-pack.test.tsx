import type { TableDef } from "@rockhead/api-client";
import { buildField, buildPack, buildTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  enterText,
  openProject,
  pressButton,
  pressControl,
  signInOnNewDevice,
} from "../support/app";
import { expectServerRecords, saveAndOpenNext, saveRecord } from "../support/app/record-actions";
import { createTestOrganization } from "../support/server";

/** Leaves an admin at a new record of `table`, the only table of the project's pack. */
async function startInForm(table: TableDef) {
  const organization = await createTestOrganization();
  const pack = await organization.publishPack(buildPack([table]));
  const project = await organization.createProject({ packId: pack.id });
  await organization.pushRows(project.id, { locations: [buildLocation(project.id)] });
  const device = await signInOnNewDevice(organization.admin);
  await openProject(project.name);
  await pressButton("BH1");
  await pressButton(`Add ${table.key} record`);
  return { organization, project, device };
}

test("No satisfies a required bool field in a table without depths", async () => {
  const context = await startInForm(
    buildTable([buildField("isSealed", { type: "bool", required: true })]),
  );

  await pressControl("radio", "No");
  await saveRecord();

  await expectServerRecords(context, [{ top: null, values: { isSealed: false } }]);
});

test("a sample whose optional ref is blank queues no label", async () => {
  const fields = [buildField("ref", { type: "text" }), buildField("type", { type: "text" })];
  await startInForm(buildTable(fields, { key: "samples", label: "Samples" }));

  await enterText("type", "B");
  await saveRecord();
  await act(async () => router.navigate("/printer"));

  expect(await screen.findByText("No labels waiting")).toBeOnTheScreen();
});

test("a form that waited after Save & next takes its default time from the first edit", async () => {
  const takenAt = buildField("takenAt", { type: "datetime", default: { kind: "now" } });
  const context = await startInForm(buildTable([buildField("blowCount"), takenAt]));
  const {
    organization,
    project,
    device: { clock },
  } = context;
  await enterText("blowCount", "1");
  await saveAndOpenNext();

  clock.advanceTime(40 * 60_000);
  const editTimeMs = clock.getCurrentTime().getTime();
  await enterText("blowCount", "2");
  await saveRecord();

  await expectServerRecords(context, [{}, {}]);
  const { records } = await organization.pullRows(project.id);
  const { values } = records.find((record) => record.values.blowCount === 2)!;
  expect(Date.parse(String(values.takenAt))).toBeGreaterThanOrEqual(editTimeMs);
});
