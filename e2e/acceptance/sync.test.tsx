import { unwrapResponse } from "@rockhead/api-client";
import { buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { screen, waitFor } from "@testing-library/react-native";
import { WebSocket } from "ws";

import {
  enterText,
  launchApp,
  openProject,
  pressButton,
  pressControl,
  setOnline,
} from "../support/app";
import { saveRecord } from "../support/app/record-actions";
import {
  openStratum,
  saveStratumDescription,
  startWithSharedHole,
} from "../support/app/shared-hole-setup";
import { syncNow } from "../support/app/sync-actions";
import { editLocation, editRecordValues } from "../support/device";
import { syncConcurrentEdits } from "../support/device/concurrent-edits";

const HISTORY_PAGE_SIZE = 100;

async function startWithReplacedDescription() {
  const context = await startWithSharedHole();
  const { account, driller, stratum } = context;
  await syncConcurrentEdits(
    [account, (device) => editRecordValues(device, stratum.id, { description: "Stiff CLAY" })],
    [driller, (device) => editRecordValues(device, stratum.id, { description: "Soft CLAY" })],
  );
  await syncNow();
  return context;
}

test("Restore brings back the value that a later edit replaced", async () => {
  const { organization, project } = await startWithReplacedDescription();

  await pressButton(/1 value replaced/);
  await screen.findByText("Stiff CLAY");
  await pressButton("Restore");
  await screen.findByText("Restored");
  await pressButton("Back");
  await syncNow();

  const { records } = await organization.pullRows(project.id);
  expect(records).toMatchObject([{ values: { description: "Stiff CLAY" } }]);
});

test("History names each author and marks the value that lost a conflict", async () => {
  await startWithReplacedDescription();
  await pressControl("tab", "Projects");
  await openStratum();

  await pressButton("History");

  await screen.findByText("Added");
  const texts = screen.getAllByText(/^(Dan|Erin|Alex|Soft|Stiff|Another device)/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    "Dan Pryce",
    "Soft CLAY",
    "Erin Walsh",
    "Stiff CLAY",
    "Another device’s value was kept",
    "Alex Morgan",
  ]);
});

test("History loads older changes on request", async () => {
  const { driller, stratum } = await startWithSharedHole();
  await syncConcurrentEdits([
    driller,
    async (rig) => {
      for (let index = 0; index < HISTORY_PAGE_SIZE; index += 1)
        await editRecordValues(rig, stratum.id, { description: `CLAY ${index}` });
    },
  ]);
  await syncNow();
  await pressControl("tab", "Projects");
  await openStratum();
  await pressButton("History");

  await pressButton("Show older changes");

  await waitFor(() => expect(screen.queryAllByText("Show older changes").length).toBe(0));
  expect(screen.getByText("CLAY 99")).toBeOnTheScreen();
});

test("a position chosen offline reaches the server later", async () => {
  const { organization, project, account, driller, location, device } = await startWithSharedHole();
  await syncConcurrentEdits(
    [
      account,
      (other) => editLocation(other, location.id, { lat: 53, lon: -1, positionSource: "manual" }),
    ],
    [
      driller,
      (other) =>
        editLocation(other, location.id, {
          lat: 53.0001,
          lon: -1,
          positionSource: "gps",
          gpsAccuracyM: 3,
        }),
    ],
  );
  await syncNow();
  await setOnline(device, false);

  await pressButton("P01 · 11.1 m apart");
  await pressControl("radio", "GPS · ±3.0 m");
  await pressButton("Use position B");
  await screen.findByRole("heading", { name: "1 pending" });
  await setOnline(device, true);
  await syncNow();

  expect(await organization.pullRows(project.id)).toMatchObject({
    locations: [{ lat: 53.0001 }],
    conflicts: [{ isOpen: false }],
  });
});

test("discarding a rejected change brings back the server's value", async () => {
  await startWithSharedHole();
  await saveStratumDescription("Stiff CL\u0000AY");
  await syncNow("1 pending");

  await pressButton("Change not accepted");
  await screen.findByText(/^Description has a character that the server can’t store/);
  await pressButton("Discard change");
  await pressButton("Discard");

  await screen.findByRole("heading", { name: "Everything is synced" });
  await pressControl("tab", "Projects");
  await pressButton("BH1");
  expect(await screen.findByText("Firm brown CLAY")).toBeOnTheScreen();
});

test("the Sync tab counts a rejected change until it is dealt with", async () => {
  await startWithSharedHole();
  await saveStratumDescription("Stiff CL\u0000AY");
  await syncNow("1 pending");
  await screen.findByLabelText("Sync, 1 for your attention");

  await pressButton("Change not accepted");
  await pressButton("Discard change");
  await pressButton("Discard");

  expect(await screen.findByLabelText("Sync")).toBeOnTheScreen();
});

test("correcting a rejected change sends it", async () => {
  const { organization, project } = await startWithSharedHole();
  await saveStratumDescription("Stiff CL\u0000AY");
  await syncNow("1 pending");

  await pressButton("Change not accepted");
  await pressButton("Correct and resend");
  await enterText("Description", "Stiff CLAY");
  await saveRecord();
  await screen.findByText("Nothing left to fix");
  await pressButton("Back");
  await syncNow();

  const { records } = await organization.pullRows(project.id);
  expect(records).toMatchObject([{ values: { description: "Stiff CLAY" } }]);
});

test("a sync without a connection says that the work is safe", async () => {
  const { device } = await startWithSharedHole();
  await setOnline(device, false);
  await saveStratumDescription("Stiff CLAY");

  await syncNow("1 pending");

  expect(await screen.findByText(/^Can’t reach the server. Your work is safe/)).toBeOnTheScreen();
});

test("unsent work in a project that the user was removed from is still counted", async () => {
  const { organization, account, device } = await startWithSharedHole();
  await setOnline(device, false);
  await saveStratumDescription("Stiff CLAY");
  await unwrapResponse(
    organization.admin.api.PATCH("/users/{id}", {
      params: { path: { id: account.user.id } },
      body: { projectIds: [] },
    }),
  );
  await pressControl("tab", /^Sync/);

  await setOnline(device, true);

  expect(await screen.findByText("P01 has 1 unsent change")).toBeOnTheScreen();
});

test("an office tablet shows a rig's new record without a tap", async () => {
  const { organization, project, driller, location, device } = await startWithSharedHole("admin");
  await launchApp({ ...device, WebSocket });
  await openProject();
  await pressButton("BH1");
  await screen.findByText("Firm brown CLAY");

  const record = buildRecord(location, {
    values: { top: 1.2, base: 3, description: "Dense SAND" },
  });
  await organization.pushRows(project.id, { records: [record] }, driller);

  expect(await screen.findByText("Dense SAND")).toBeOnTheScreen();
});
