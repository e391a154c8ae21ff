import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { describePhotoSubject } from "../photo-presentation";

const location = buildLocation(buildProject().id);

test("a location is described by its ID", () => {
  expect(describePhotoSubject({ location }, "m")).toBe("BH1");
});

test("a core run is described by its depths", () => {
  const table = getStandardTable("coreRuns");
  const record = buildRecord(location, { tableKey: table.key, values: { top: 2, base: 3.5 } });

  expect(describePhotoSubject({ location, record, table }, "m")).toBe(
    "BH1 · Core run · 2.00 – 3.50 m",
  );
});

test("a sample is described by its ref", () => {
  const table = getStandardTable("samples");
  const record = buildRecord(location, { tableKey: table.key, values: { top: 2.2, ref: "S3" } });

  expect(describePhotoSubject({ location, record, table }, "m")).toBe("BH1 · Sample S3 · 2.20 m");
});
