import type { TableDef } from "@rockhead/api-client";
import type { SqlConnection } from "@rockhead/client-core/database";
import { buildField, buildPack, getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import type { Services } from "@rockhead/mobile/src/services/services";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { launchApp, openProject, pressButton, signInOnNewDevice } from "../support/app";
import {
  expectServerRecords,
  fillFields,
  openNewRecord,
  saveRecord,
  startAtLocation,
} from "../support/app/record-actions";
import { startWithSharedHole } from "../support/app/shared-hole-setup";
import { syncConcurrentEdits } from "../support/device/concurrent-edits";

async function restartAtNewStratum(services: Services) {
  await launchApp(services);
  await openProject();
  await pressButton("BH1");
  await openNewRecord("Strata", "stratum");
}

async function startWithRestoredDraft() {
  const { device } = await startAtLocation();
  await openNewRecord("Strata", "stratum");
  await fillFields({ Base: "1.", Description: "Firm brown" });
  await restartAtNewStratum(device);
}

test("a half-filled form is restored after the app is killed", async () => {
  await startWithRestoredDraft();

  expect(screen.getByText(/^Unsaved entry restored/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Base")).toHaveDisplayValue("1.");
  expect(screen.getByLabelText("Description")).toHaveDisplayValue("Firm brown");
});

test("discarding a restored form leaves a blank one", async () => {
  await startWithRestoredDraft();

  await pressButton("Discard it");
  await pressButton("Discard");

  await screen.findByRole("button", { name: "Copy…" });
  expect(screen.getByLabelText("Base")).toHaveDisplayValue("");
});

describe("a half-filled form whose location another device deletes", () => {
  async function openOrphanedDraft() {
    const context = await startWithSharedHole();
    const { driller, location, device } = context;
    await pressButton("BH1");
    await openNewRecord("Strata", "stratum");
    await fillFields({ Base: "2" });
    await syncConcurrentEdits([driller, ({ store }) => store.deleteRow("location", location.id)]);
    await launchApp(device);
    await openProject();
    await pressButton("Open it");
    await screen.findByText(/^BH1 has been deleted/);
    return context;
  }

  test("is saved from Project home", async () => {
    const context = await openOrphanedDraft();

    await saveRecord();

    await expectServerRecords(context, [{ top: 1.2, base: 2 }]);
  });

  test("is no longer offered once it is discarded", async () => {
    await openOrphanedDraft();

    await pressButton("Discard it");
    await pressButton("Discard");

    await screen.findByRole("button", { name: "Add location" });
    await waitFor(() => expect(screen.queryAllByText("Open it").length).toBe(0));
  });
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
