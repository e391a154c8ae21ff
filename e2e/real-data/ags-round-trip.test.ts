import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Project } from "@rockhead/api-client";
import { IMPORT_OPTIONS, unwrapResult } from "@rockhead/dev/fixtures/project-data";
import { SEED_PROJECTS } from "@rockhead/dev/seed/projects";
import { seedBackend } from "@rockhead/dev/seed/seed-backend";
import { listGroupRows, readAgs } from "@rockhead/formats/ags";
import { type AgsExport, exportAgs } from "@rockhead/formats/ags-export";
import { planAgsImport } from "@rockhead/formats/ags-import";
import type { ImportPlan } from "@rockhead/formats/import-plan";
import type { ProjectData } from "@rockhead/formats/project-data";

import {
  createSyncedDevice,
  disposeDevices,
  listProjectRecords,
  type TestDevice,
} from "../support/device";
import { createTestOrganization, getSharedServer } from "../support/server";
import { listDifferences } from "./ags-comparison";

const INPUT_DIRECTORY = process.env.AGS_INPUT_DIRECTORY ?? "";
const OUTPUT_DIRECTORY = process.env.AGS_OUTPUT_DIRECTORY;
const BRITISH_GRID_EPSG_CODE = 27700;
const FILE_TIMEOUT_MS = 600_000;

const inputFileNames = INPUT_DIRECTORY
  ? readdirSync(INPUT_DIRECTORY).filter((fileName) => /\.ags$/i.test(fileName))
  : [];
const describeWithInput = INPUT_DIRECTORY ? describe : describe.skip;

afterEach(disposeDevices);

describeWithInput("files in AGS_INPUT_DIRECTORY", () => {
  test.each(inputFileNames)(
    "%s survives import, sync and export from a second device",
    async (fileName) => {
      const sourceBytes = readFileSync(path.join(INPUT_DIRECTORY, fileName));
      const organization = await createTestOrganization();
      const engineer = await organization.addMember("engineer");
      const project = await organization.createProject({
        crs: "local",
        epsgCode: BRITISH_GRID_EPSG_CODE,
      });

      const fieldDevice = await createSyncedDevice(organization.server.url, engineer);
      const plan = await planImport(sourceBytes, await loadProjectData(fieldDevice, project));
      await fieldDevice.store.saveChanges(plan.changes);
      await fieldDevice.completeSync();
      const officeDevice = await createSyncedDevice(organization.server.url, organization.admin);
      const syncedData = await loadProjectData(officeDevice, project);
      const { bytes } = await exportToOutputDirectory(syncedData, fileName);

      const source = unwrapResult(await readAgs(sourceBytes));
      const exported = unwrapResult(await readAgs(bytes));
      expect(listDifferences(source, exported)).toEqual([]);
      expect((await planImport(sourceBytes, syncedData)).changes).toEqual([]);
    },
    FILE_TIMEOUT_MS,
  );
});

test.each(SEED_PROJECTS)("seed project $code exports with nothing flagged", async (spec) => {
  const server = getSharedServer();
  const { admin } = await seedBackend(server);
  const device = await createSyncedDevice(server.url, admin);
  const project = (await device.store.projects.listProjects()).find(
    ({ code }) => code === spec.code,
  );
  if (!project) throw new Error(`Seed project ${spec.code} did not sync`);
  const data = await loadProjectData(device, project);

  const { bytes, flags } = await exportToOutputDirectory(data, `seed-${spec.code}.ags`);

  expect(flags).toEqual([]);
  const { groups } = unwrapResult(await readAgs(bytes));
  expect(listGroupRows(groups, "LOCA")).toHaveLength(spec.locations.length);
  expect((await planImport(bytes, data)).changes).toEqual([]);
});

async function loadProjectData({ store }: TestDevice, project: Project): Promise<ProjectData> {
  return {
    project,
    packs: await store.packs.listPackVersions(project.packId),
    locations: await store.locations.listLocations(project.id),
    records: await listProjectRecords(store, project.id),
  };
}

async function planImport(bytes: Uint8Array, data: ProjectData): Promise<ImportPlan> {
  // Under "useFile", an empty `changes` also proves that the file and `data` do not differ.
  const options = { ...IMPORT_OPTIONS, differencePolicy: "useFile" } as const;
  return unwrapResult(await planAgsImport(bytes, data, options));
}

async function exportToOutputDirectory(data: ProjectData, fileName: string): Promise<AgsExport> {
  const result = await exportAgs(data, { producer: "Test Drilling", now: new Date() });
  if (OUTPUT_DIRECTORY) {
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), result.bytes);
  }
  return result;
}
