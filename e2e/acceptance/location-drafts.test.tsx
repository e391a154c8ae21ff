import { randomUUID } from "node:crypto";

import { mergeLocations } from "@rockhead/client-core/locations";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";
import { act, screen, waitFor } from "@testing-library/react-native";

import { enterText, launchApp, openProject, pressButton, startAtProjectHome } from "../support/app";
import type { AppDevice } from "../support/app/app-device";
import {
  expectServerLocation,
  openLocationEditor,
  saveLocationForm,
} from "../support/app/location-actions";
import { startAtLocation } from "../support/app/record-actions";
import { syncConcurrentEdits } from "../support/device/concurrent-edits";

const DRAFT_NOTICE = /^You have an unsaved edit of BH1/;

/** From the activity log. */
async function typePlannedDepth() {
  await openLocationEditor();
  await enterText("Planned depth", "12");
}

/** A return to the foreground syncs without leaving the editor. */
async function pullChanges({ foregroundMonitor }: AppDevice) {
  await act(async () => foregroundMonitor.setState(false));
  await act(async () => foregroundMonitor.setState(true));
}

async function pullDeletionWhileEditing() {
  const context = await startAtLocation();
  const { organization, project } = context;
  const { locations } = await organization.pullRows(project.id);
  await typePlannedDepth();
  await syncConcurrentEdits([
    organization.admin,
    ({ store }) => store.deleteRow("location", locations[0]!.id),
  ]);
  await pullChanges(context.device);
  await screen.findByText(/^BH1 has been deleted/);
  return context;
}

async function restartAndOpenDraft() {
  const { device } = await pullDeletionWhileEditing();
  await launchApp(device);
  await openProject();
  await screen.findByText(DRAFT_NOTICE);
  await pressButton("Open it");
}

test("a half-filled location survives a restart of the app", async () => {
  const { device } = await startAtProjectHome();
  await pressButton("Add location");
  await enterText("Planned depth", "12,5");

  await launchApp(device);
  await openProject();
  await pressButton("Add location");

  expect(await screen.findByLabelText("Planned depth")).toHaveDisplayValue("12,5");
  expect(screen.getByText(/^Unsaved entry restored/)).toBeOnTheScreen();
});

test("saving the draft of a location that another device deleted restores the location", async () => {
  const context = await pullDeletionWhileEditing();

  await saveLocationForm();

  await expectServerLocation(context, { locId: "BH1", plannedDepth: 12 });
});

test("Project home opens the draft of a deleted location", async () => {
  await restartAndOpenDraft();

  expect(await screen.findByLabelText("Planned depth")).toHaveDisplayValue("12");
});

test("discarding the draft of a deleted location removes its notice", async () => {
  await restartAndOpenDraft();

  await pressButton("Discard it");
  await pressButton("Discard");
  await pressButton("Back");

  await screen.findByText("No locations yet");
  await waitFor(() => expect(screen.queryAllByText(DRAFT_NOTICE).length).toBe(0));
});

test("the draft of a location that another device merged is saved to the remaining one", async () => {
  // A merge keeps the row with the lower id.
  const [remainingId, removedId] = [randomUUID(), randomUUID()].sort();
  const context = await startAtProjectHome({
    buildRows: ({ id }) => ({
      locations: [
        buildLocation(id, { id: remainingId, locId: "bh1", groundLevel: 4 }),
        buildLocation(id, { id: removedId }),
      ],
    }),
  });
  const { organization, project } = context;
  await pressButton("BH1");
  await typePlannedDepth();
  await syncConcurrentEdits([
    organization.admin,
    async ({ store }) => {
      const [remaining, removed] = await store.locations.listLocationsByLocId(project.id, "BH1");
      await mergeLocations(store, project.code, removed!, remaining!);
    },
  ]);
  await pullChanges(context.device);
  await screen.findByText(/^This has been merged with another BH1/);

  await saveLocationForm();

  await expectServerLocation(context, { id: remainingId, groundLevel: 4, plannedDepth: 12 });
});

test("deleting a location in its editor leaves no draft to restore", async () => {
  await startAtLocation();
  await typePlannedDepth();

  await pressButton("Delete location");
  await pressButton("Undo");
  await pressButton("BH1");
  await openLocationEditor();

  expect(await screen.findByLabelText("Planned depth")).not.toHaveDisplayValue("12");
});
