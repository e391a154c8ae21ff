import type { LocalStore } from "@rockhead/client-core/storage";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { openProjectStore } from "@rockhead/dev/fixtures/project-store";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { listExportLocations } from "../export-locations";

const project = buildProject();
const location = buildLocation(project.id);
const reviewedAt = "2027-01-09T10:00:00.000Z";
let store: LocalStore;

beforeEach(async () => {
  store = await openProjectStore(project);
  await saveNewRows(store, [location]);
  await store.saveChanges([
    { rowType: "location", before: location, after: { ...location, reviewedAt } },
  ]);
});

afterEach(() => store.close());

test("a reviewed location is exported with its mark", async () => {
  expect(await listExportLocations(store, project.id, null)).toMatchObject([{ reviewedAt }]);
});

test("an unsent edit after the review removes the mark from the export", async () => {
  await saveNewRows(store, [buildRecord(location)]);

  expect(await listExportLocations(store, project.id, null)).toMatchObject([{ reviewedAt: null }]);
});
