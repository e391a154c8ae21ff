import type { Photo } from "@rockhead/api-client";
import { buildProjectData, unwrapResult } from "@rockhead/dev/fixtures/project-data";
import { buildLocation, buildPhoto, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { createSptValue } from "@rockhead/domain/spt";
import { strFromU8, type Unzipped, unzipSync } from "fflate";
import Papa from "papaparse";

import type { ProjectData } from "../../project-data";
import { exportZip, type ZipExport, type ZipExportOptions } from "../export-zip";

const EMPTY_PROJECT = buildProjectData();
const LOCATION = buildLocation(EMPTY_PROJECT.project.id);
const IMAGE = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

async function exportProject(
  data: Partial<ProjectData>,
  options: Partial<ZipExportOptions<Photo>> = {},
): Promise<ZipExport & { files: Unzipped }> {
  const chunks: Uint8Array[] = [];
  const result = await exportZip(
    { ...EMPTY_PROJECT, locations: [LOCATION], ...data },
    {
      photos: [],
      readPhoto: async () => IMAGE,
      writeChunk: (chunk) => void chunks.push(chunk),
      ...options,
    },
  );
  return { ...unwrapResult(result), files: unzipSync(Buffer.concat(chunks)) };
}

function parseCsv(bytes: Uint8Array = new Uint8Array()): unknown[] {
  return Papa.parse(strFromU8(bytes), { header: true, skipEmptyLines: true }).data;
}

test("there is one CSV for the locations and one per table that has records", async () => {
  const deletedSample = buildRecord(LOCATION, { tableKey: "samples", deleted: true });

  const { files } = await exportProject({ records: [buildRecord(LOCATION), deletedSample] });

  expect(Object.keys(files)).toEqual(["Locations.csv", "Strata.csv"]);
});

test("a table's CSV has labelled columns and the calculated values", async () => {
  const values = { top: 2, base: 3.5, recovered: 1.2, remarks: "Joint at 45°,\nclay filled" };

  const { files } = await exportProject({
    records: [buildRecord(LOCATION, { tableKey: "coreRuns", values })],
  });

  expect(parseCsv(files["Core runs.csv"])).toMatchObject([
    { "Location ID": "BH1", "Top (m)": "2", "Recovery (%)": "80", Remarks: values.remarks },
  ]);
});

test("an SPT has columns for its N value and increments", async () => {
  const values = { top: 1.2, spt: createSptValue([2, 3, 3, 4, 4, 5]) };

  const { files } = await exportProject({
    records: [buildRecord(LOCATION, { tableKey: "spt", values })],
  });

  expect(parseCsv(files["SPT.csv"])).toMatchObject([{ "N value": "16", "Blows 6": "5" }]);
});

test.each(["=1+1", "+SUM(A1)", "- loose", "@A1", " =1+1", "=1\n+1"])(
  "the text %j cannot run as a formula",
  async (description) => {
    const { files } = await exportProject({
      records: [buildRecord(LOCATION, { values: { description } })],
    });

    expect(parseCsv(files["Strata.csv"])).toMatchObject([{ Description: `'${description}` }]);
  },
);

test("a negative number stays a number", async () => {
  const { files } = await exportProject({ locations: [{ ...LOCATION, groundLevel: -1.35 }] });

  expect(parseCsv(files["Locations.csv"])).toMatchObject([{ "Ground level (m)": "-1.35" }]);
});

test("photos get safe, unique names from their hole and depth", async () => {
  const location = { ...LOCATION, locId: "../BH/1" };
  const coreRun = buildRecord(location, { tableKey: "coreRuns", values: { top: 2, base: 3.5 } });
  const photos = [buildPhoto(location), buildPhoto(coreRun), buildPhoto(coreRun)];

  const { files } = await exportProject({ locations: [location], records: [coreRun] }, { photos });

  expect(Object.entries(files).filter(([path]) => path.endsWith(".jpg"))).toEqual([
    ["Photos/BH-1/BH-1 Location.jpg", IMAGE],
    ["Photos/BH-1/BH-1 2.00-3.50m Core run.jpg", IMAGE],
    ["Photos/BH-1/BH-1 2.00-3.50m Core run (2).jpg", IMAGE],
  ]);
});

test("an unavailable photo is flagged and keeps its caption in the index", async () => {
  const photos = [buildPhoto(LOCATION, { caption: "Rig set up" })];

  const result = await exportProject({}, { photos, readPhoto: async () => null });

  expect(result).toMatchObject({ photoCount: 0, flags: [{ locationId: LOCATION.id }] });
  expect(parseCsv(result.files["Photos/Photos.csv"])).toMatchObject([
    { Caption: "Rig set up", File: "" },
  ]);
});

test("each photo is written before the next one is read", async () => {
  const events: string[] = [];

  await exportZip(
    { ...EMPTY_PROJECT, locations: [LOCATION] },
    {
      photos: [buildPhoto(LOCATION), buildPhoto(LOCATION)],
      async readPhoto() {
        events.push("read");
        return IMAGE;
      },
      async writeChunk(chunk) {
        await Promise.resolve();
        if (chunk === IMAGE) events.push("written");
      },
    },
  );

  expect(events).toEqual(["read", "written", "read", "written"]);
});
