import type { TableDef } from "@rockhead/api-client";
import type { SqlConnection } from "@rockhead/client-core/database";
import { buildField, buildPack, getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import type { Services } from "@rockhead/mobile/src/services/services";
import { fireEvent, screen } from "@testing-library/react-native";

import { launchApp, openProject, pressButton, signInOnNewDevice } from "../support/app";
import {
  expectServerRecords,
  fillFields,
  openNewRecord,
  saveRecord,
  startAtLocation,
} from "../support/app/record-actions";

async function restartAtNewStratum(services: Services) {
  await launchApp(services);
  await openProject();
  await pressButton("BH1");
  await openNewRecord("Strata", "stratum");
}

test("a half-filled form is restored after the app is killed, and can be discarded", async () => {
  const { device } = await startAtLocation();
  await openNewRecord("Strata", "stratum");
  await fillFields({ Base: "1.", Description: "Firm brown" });

  await restartAtNewStratum(device);

  expect(screen.getByText(/^Unsaved entry restored/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Base")).toHaveDisplayValue("1.");
  expect(screen.getByLabelText("Description")).toHaveDisplayValue("Firm brown");

  await pressButton("Discard it");
  await pressButton("Discard");
  await screen.findByRole("button", { name: "Copy…" });
  expect(screen.getByLabelText("Base")).toHaveDisplayValue("");
});

test("a save that the storage refuses is shown, keeps the values and can be repeated", async () => {
  const context = await startAtLocation();
  let connection!: SqlConnection;
  await restartAtNewStratum({
    ...context.device,
    openSqlConnection: async (name) => (connection = await context.device.openSqlConnection(name)),
  });
  await connection.runScript("PRAGMA query_only = ON");

  await fillFields({ Base: "1.2" });
  await pressButton("Save");
  await screen.findByRole("alert", { name: /Not saved yet.*free storage/ });

  await connection.runScript("PRAGMA query_only = OFF");
  await saveRecord();
  await expectServerRecords(context, [{ top: 0, base: 1.2 }]);
});

test("a double tap on Save & next saves once", async () => {
  const context = await startAtLocation();
  await openNewRecord("Standing time", "standing time");
  const saveButton = screen.getByRole("button", { name: "Save & next" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await expectServerRecords(context, [{ tableKey: "standingTime" }]);
  expect(context.device.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test("a record made under v1 keeps its form after v2 removes a field and requires another", async () => {
  const values = { top: 0, base: 1.2, geologyUnit: "ALLUVIUM" };
  const context = await startAtLocation({ records: [{ values }] });
  const { organization, project, account } = context;
  const strata = getStandardTable("strata");
  const fields: TableDef["fields"] = [
    ...strata.fields.filter(({ key }) => key !== "geologyUnit"),
    buildField("moisture", { label: "Moisture", required: true, order: 99 }),
  ];
  await organization.publishPackVersion(project.packId, buildPack([{ ...strata, fields }]));
  await account.api.POST("/projects/{id}/pack-version", {
    params: { path: { id: project.id } },
    body: { version: 2 },
  });
  await signInOnNewDevice(account);
  await openProject();
  await pressButton("BH1");

  await pressButton("0.00 – 1.20 m");
  expect(await screen.findByLabelText("Geology unit")).toHaveDisplayValue("ALLUVIUM");
  await fillFields({ Base: "1.4" });
  await saveRecord();

  await expectServerRecords(context, [{ packVersion: 1, values: { ...values, base: 1.4 } }]);
  await openNewRecord("Strata", "stratum");
  expect(screen.getByLabelText("Moisture")).toBeOnTheScreen();
});
