import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";
import { fireEventAsync, screen } from "@testing-library/react-native";

import { pressButton, pressControl, startAtProjectHome } from "../support/app";

/** The fake receiver is 222 m south of BH1 and 56 m north of BH3. */
async function openMapList() {
  const context = await startAtProjectHome({
    buildRows: ({ id }) => ({
      locations: [
        buildLocation(id, { locId: "BH1", lat: 53.7965, lon: -1.5476 }),
        buildLocation(id, { locId: "BH2" }),
        buildLocation(id, { locId: "BH3", lat: 53.794, lon: -1.5476 }),
      ],
    }),
  });
  await pressButton("Map list");
  await fireEventAsync(await screen.findByTestId("map-view"), "layout", {
    nativeEvent: { layout: { width: 360, height: 360 } },
  });
  await screen.findByText("222 m N");
  return context;
}

test("the map's list orders by distance and includes a location without a position", async () => {
  await openMapList();

  await pressControl("radio", "Nearest first");

  const texts = screen
    .getAllByText(/^(BH\d|\d+ m [NS]|No position)$/)
    .map(({ props }) => props.children);
  expect(texts).toEqual(["BH3", "56 m S", "BH1", "222 m N", "BH2", "No position"]);
});

async function openSelectedLog() {
  await pressButton("BH3");
  await pressButton("Open BH3");
  return screen.findByRole("heading", { name: "BH3" });
}

test("a selected location opens its log", async () => {
  await openMapList();

  expect(await openSelectedLog()).toBeOnTheScreen();
});

test("a covered map stops using GPS", async () => {
  const { device } = await openMapList();

  await openSelectedLog();

  expect(device.positionProvider.getWatchCount()).toBe(0);
});
