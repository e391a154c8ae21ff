import { getStandardTable } from "@rockhead/dev/fixtures/pack-definitions";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { getRowName } from "../row-names";

const location = buildLocation(buildProject().id);

test("a location is named by its ID", () => {
  expect(getRowName({ location }, "m")).toBe("BH1");
});

test("a core run is named by its depths", () => {
  const table = getStandardTable("coreRuns");
  const record = buildRecord(location, { tableKey: table.key, values: { top: 2, base: 3.5 } });

  expect(getRowName({ location, record, table }, "m")).toBe("BH1 · Core run · 2.00 – 3.50 m");
});

test("a sample is named by its ref", () => {
  const table = getStandardTable("samples");
  const record = buildRecord(location, { tableKey: table.key, values: { top: 2.2, ref: "S3" } });

  expect(getRowName({ location, record, table }, "m")).toBe("BH1 · Sample S3 · 2.20 m");
});
