import { openMemoryStore, saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import {
  buildLocation,
  buildPhoto,
  buildProject,
  buildRecord,
} from "@rockhead/dev/fixtures/synced-rows";

import { saveLocation } from "..";

const project = buildProject();
const location = buildLocation(project.id, { locId: "BH1" });
const record = buildRecord(location);

test.each([
  ["BH1", "RC101", location],
  ["BH1 · Core run · 7.50 – 9.00 m", "RC101 · Core run · 7.50 – 9.00 m", record],
  ["BH10 in the background", "BH10 in the background", location],
  ["Rig set up", "Rig set up", location],
])("after a rename to RC101 the caption %j reads %j", async (caption, expectedCaption, parent) => {
  const store = await openMemoryStore();
  await saveNewRows(store, [location, record, buildPhoto(parent, { caption })]);

  await saveLocation(store, project.code, location, { ...location, locId: "RC101" });

  expect(await store.photos.listLocationPhotos(location.id)).toMatchObject([
    { caption: expectedCaption },
  ]);
});
