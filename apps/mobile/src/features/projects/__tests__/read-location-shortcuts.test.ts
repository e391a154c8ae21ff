import type { LocationStatus } from "@rockhead/api-client";
import { openProjectStore } from "@rockhead/dev/fixtures/project-store";
import { buildLocation, buildProject } from "@rockhead/dev/fixtures/synced-rows";

import { readLocationShortcuts } from "../read-location-shortcuts";

/** Stores BH1, BH2 and so on with `statuses`. */
async function listShortcutLocIds(statuses: readonly LocationStatus[]) {
  const project = buildProject();
  const store = await openProjectStore(project);
  await store.saveChanges(
    statuses.map((status, index) => ({
      rowType: "location",
      before: null,
      after: buildLocation(project.id, { locId: `BH${index + 1}`, status }),
    })),
  );
  return (await readLocationShortcuts(store, project.id)).map(({ location }) => location.locId);
}

test("active locations come before planned and complete ones", async () => {
  expect(await listShortcutLocIds(["complete", "planned", "active"])).toEqual([
    "BH3",
    "BH2",
    "BH1",
  ]);
});

test("at most five locations are listed", async () => {
  expect(
    await listShortcutLocIds([
      "active",
      "active",
      "active",
      "planned",
      "planned",
      "planned",
      "complete",
    ]),
  ).toHaveLength(5);
});
