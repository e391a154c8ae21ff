import { createPack, fetchPack, unwrapResponse } from "@rockhead/api-client";
import { STANDARD_PACK } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";
import { listPackChanges } from "@rockhead/domain/packs";
import { screen } from "@testing-library/react-native";

import {
  enterText,
  launchApp,
  openProject,
  pressButton,
  pressControl,
  signInOnNewDevice,
  startAtProjectHome,
} from "../support/app";
import {
  addStrataField,
  finishEditing,
  openStandardPack,
  publishVersion,
} from "../support/app/pack-actions";
import { openNewRecord } from "../support/app/record-actions";
import { syncNow } from "../support/app/sync-actions";
import { createTapCounter } from "../support/app/tap-counter";
import { createTestOrganization } from "../support/server";

async function startInPackEditor() {
  const organization = await createTestOrganization();
  const pack = await organization.publishPack();
  const device = await signInOnNewDevice(organization.admin);
  await openStandardPack();
  return { organization, pack, device };
}

async function startAtStaleDraft() {
  const { organization, pack } = await startInPackEditor();
  await addStrataField("Moisture");
  await organization.publishPackVersion(pack.id, { ...pack, locationTypes: ["BH"] });
  return { organization, pack };
}

async function startAtStaleDraftChoice() {
  const { organization, pack } = await startAtStaleDraft();
  await pressButton("Save draft");
  await pressButton("Compare and choose");
  await screen.findByText("Changes the location types");
  return { organization, pack };
}

async function nameProject() {
  await enterText("Project code", "P01");
  await enterText("Project name", "Mill Lane Flood Wall");
}

test("check 1: an empty organisation gets a pack with a CP profile and a project on v1", async () => {
  await signInOnNewDevice((await createTestOrganization()).admin);

  await pressControl("tab", "Admin");
  await pressButton("New pack");
  await pressControl("radio", "Blank pack");
  await enterText("Pack name", "Highways");
  await pressButton("Create pack");
  await pressButton("Add profile");
  await pressButton("Cable percussion");
  await publishVersion(1);
  await pressButton("Create a project");
  await nameProject();
  await pressButton("Create project");

  expect(await screen.findByText("P01 · Highways v1")).toBeOnTheScreen();
});

test("the template becomes a published pack and a project in at most 10 taps", async () => {
  await signInOnNewDevice((await createTestOrganization()).admin);
  const counter = createTapCounter();

  await counter.pressControl("tab", "Admin");
  for (const name of ["Publish a pack", "Create pack", "Publish v1", "Publish", "New project"]) {
    await counter.pressControl("button", name);
  }
  await nameProject();
  await counter.pressControl("button", "Create project");

  expect(await screen.findByText("P01 · UK standard v1")).toBeOnTheScreen();
  expect(counter.getTapCount()).toBeLessThanOrEqual(10);
});

test("New project after publishing starts on that pack, not on the newest project's", async () => {
  const organization = await createTestOrganization();
  await organization.createProject();
  await createPack(organization.admin.api, { ...STANDARD_PACK, name: "Highways" });
  await signInOnNewDevice(organization.admin);
  await pressControl("tab", "Admin");
  for (const name of ["Packs", "Highways", "Publish v1", "Publish"]) await pressButton(name);

  await pressButton("New project");

  expect(await screen.findByRole("radio", { name: "Highways" })).toBeChecked();
});

test("check 12: a field device accepts v2 and new forms show the new field", async () => {
  const { organization, device: fieldDevice } = await startAtProjectHome({
    buildRows: ({ id }) => ({ locations: [buildLocation(id)] }),
  });
  await signInOnNewDevice(organization.admin);
  await openStandardPack();
  await addStrataField("Moisture");
  await publishVersion(2);

  await launchApp(fieldDevice);
  await syncNow();
  await pressButton("UK standard v2 is available");
  await screen.findByText("Adds the field Moisture to Strata");
  await pressButton("Accept v2");
  await screen.findByRole("heading", { name: "Sync" });
  await pressControl("tab", "Projects");
  await screen.findByText("P01 · UK standard v2");
  await openProject();
  await pressButton("BH1");
  await openNewRecord("Strata", "stratum");

  expect(await screen.findByLabelText("Moisture")).toBeOnTheScreen();
});

test("a problem blocks publishing and leads to the editor that corrects it", async () => {
  await startInPackEditor();
  await pressButton("Cable percussion");
  await pressButton("Thickness");
  await enterText("Formula", "base - depth");
  await finishEditing("Thickness");
  await finishEditing("Cable percussion");

  await pressButton("Publish v2");
  expect(await screen.findByLabelText("Publish")).toBeDisabled();
  await pressButton(/There is no field “depth”/);
  await enterText("Formula", "abs(base -");
  await pressButton("Top");
  await pressButton(")");
  await finishEditing("Thickness");

  expect(await screen.findByLabelText("Publish")).toBeEnabled();
});

test("the problem of a missing sample Ref leads to a screen that adds it", async () => {
  await startInPackEditor();
  await pressButton("Cable percussion");
  await pressControl("tab", "Samples");
  await pressButton("Ref");
  await pressButton("Remove field");
  await finishEditing("Cable percussion");
  await pressButton("Publish v2");

  await pressButton(/Add the ready-made field Ref/);
  await pressButton("Add field");
  await pressButton("Ref");
  await finishEditing("Ref");
  await finishEditing("Table settings");

  expect(await screen.findByLabelText("Publish")).toBeEnabled();
});

test("a space typed in a unit stays for the next word", async () => {
  await startInPackEditor();
  await pressButton("Cable percussion");
  await pressButton("Thickness");

  await enterText("Unit", "% ");

  expect(screen.getByLabelText("Unit")).toHaveDisplayValue("% ", { normalizer: (text) => text });
});

test("the standard pack that New project publishes avoids the name of an unpublished one", async () => {
  const organization = await createTestOrganization();
  await createPack(organization.admin.api, STANDARD_PACK);
  await signInOnNewDevice(organization.admin);
  await pressControl("tab", "Admin");
  await pressButton("Create a project");

  await pressButton("Publish UK standard");

  expect(await screen.findByRole("radio", { name: "UK standard 2" })).toBeChecked();
});

test("Undo brings back a removed field", async () => {
  await startInPackEditor();
  await pressButton("Cable percussion");
  await pressButton("Geology unit");
  await pressButton("Remove field");

  await pressButton("Undo");

  expect(await screen.findByRole("button", { name: "Geology unit" })).toBeOnTheScreen();
});

test("an unsaved draft survives a restart", async () => {
  const { device } = await startInPackEditor();
  await addStrataField("Moisture");

  await launchApp(device);
  await openStandardPack();

  expect(await screen.findByText(/Restored your unsaved changes/)).toBeOnTheScreen();
  expect(screen.getByText("1 change since v1")).toBeOnTheScreen();
});

test("saving a stale draft says that it was not saved", async () => {
  await startAtStaleDraft();

  await pressButton("Save draft");

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

test("a stale draft is saved only once the admin has chosen to keep it", async () => {
  const { organization, pack } = await startAtStaleDraftChoice();

  await pressButton("Keep mine");
  await pressButton("Save draft");
  await screen.findByText(/Draft saved/);

  const savedDraft = await fetchPack(organization.admin.api, pack.id, 3);
  expect(listPackChanges(pack, savedDraft)).toMatchObject([
    { description: "Adds the field Moisture to Strata" },
  ]);
});

test("Keep theirs leaves the editor on the other admin's version", async () => {
  await startAtStaleDraftChoice();

  await pressButton("Keep theirs");

  expect(await screen.findByText("No changes since v2")).toBeOnTheScreen();
});

test("Keep both saves the stale changes as a separate pack", async () => {
  const { organization, pack } = await startAtStaleDraftChoice();
  const { api } = organization.admin;

  await pressButton("Keep both");
  await screen.findByText("No changes since v2");

  const copy = (await unwrapResponse(api.GET("/packs"))).find(({ id }) => id !== pack.id)!;
  expect(listPackChanges(pack, await fetchPack(api, copy.id, 1))).toContainEqual(
    expect.objectContaining({ description: "Adds the field Moisture to Strata" }),
  );
});
