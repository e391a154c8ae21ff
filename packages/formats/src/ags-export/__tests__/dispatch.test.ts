import { buildDispatch } from "@rockhead/dev/fixtures/dispatches";
import {
  buildProjectData,
  IMPORT_OPTIONS,
  unwrapResult,
} from "@rockhead/dev/fixtures/project-data";
import { buildLocation, buildProject, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { applyDispatch } from "@rockhead/domain/dispatch";

import { exportAgs } from "..";
import { listGroupRows, readAgs } from "../../ags";
import { planAgsImport } from "../../ags-import";

const project = buildProject();
const location = buildLocation(project.id);
const sample = buildRecord(location, {
  tableKey: "samples",
  values: { top: 1, ref: "S1", type: "D" },
});
const data = buildProjectData({
  project,
  locations: [location],
  records: applyDispatch([sample], buildDispatch()),
});
const options = { producer: "Sam Okafor", now: IMPORT_OPTIONS.now };

test("a dispatched sample is exported with its carrier and signer", async () => {
  const { bytes } = await exportAgs(data, options);
  const [row] = listGroupRows(unwrapResult(await readAgs(bytes)).groups, "SAMP");
  expect(Object.values(row!)).toEqual(
    expect.arrayContaining(["Dales Couriers", expect.stringMatching(/^Signed .* by Tom Hartley$/)]),
  );
});

test("importing that export does not replace the signature with its text", async () => {
  const { bytes } = await exportAgs(data, options);
  const importOptions = { ...IMPORT_OPTIONS, differencePolicy: "useFile" } as const;
  const { changes } = unwrapResult(await planAgsImport(bytes, data, importOptions));
  expect(changes).toEqual([]);
});
