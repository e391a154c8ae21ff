import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";
import { screen, waitFor } from "@testing-library/react-native";

import {
  enterText,
  openProject,
  pressButton,
  pressControl,
  signInOnNewDevice,
  startAtProjectHome,
} from "../support/app";
import { createTestOrganization } from "../support/server";

function startWithThreeLocations() {
  return startAtProjectHome({
    buildRows: ({ id }) => ({
      locations: [
        buildLocation(id, { locId: "BH10", status: "complete" }),
        buildLocation(id, { locId: "TP1", status: "planned", plannedDepth: 3.048 }),
        buildLocation(id, { locId: "BH2", status: "active" }),
      ],
    }),
  });
}

async function expectListedIds(expectedIds: string[]) {
  await waitFor(() =>
    expect(screen.getAllByText(/^(BH|TP)\d+$/).map(({ props }) => props.children)).toEqual(
      expectedIds,
    ),
  );
}

test("a user without projects is told so", async () => {
  const organization = await createTestOrganization();

  await signInOnNewDevice(await organization.addMember("driller"));

  expect(await screen.findByText("No projects assigned")).toBeOnTheScreen();
});

test("an admin downloads an unassigned project by opening it", async () => {
  const organization = await createTestOrganization();
  const project = await organization.createProject({ memberIds: [] });
  await organization.pushRows(project.id, {
    locations: [buildLocation(project.id, { locId: "BH7" })],
  });
  await signInOnNewDevice(organization.admin);

  await openProject();

  await expectListedIds(["BH7"]);
});

test("locations are listed in natural order", async () => {
  await startWithThreeLocations();

  await expectListedIds(["BH2", "BH10", "TP1"]);
});

test("search ignores case", async () => {
  await startWithThreeLocations();

  await pressButton("Search");
  await enterText("Search by ID", "tp");

  await expectListedIds(["TP1"]);
});

test("the status filter keeps only that status", async () => {
  await startWithThreeLocations();
  await screen.findByText("BH2");

  await pressButton("Status");
  await pressControl("radio", "Complete");

  await expectListedIds(["BH10"]);
});

test("depths follow the units setting", async () => {
  await startWithThreeLocations();

  await pressControl("tab", "Settings");
  await pressButton("Units");
  await pressControl("radio", "Feet");
  await pressControl("tab", "Projects");

  expect(await screen.findByText("0.00 of 10.00 ft")).toBeOnTheScreen();
});
