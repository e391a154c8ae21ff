import { randomUUID } from "node:crypto";

import {
  type HistoryEntry,
  type Location,
  type LogRecord,
  type Project,
  unwrapResponse,
  type UpdateUserRequest,
} from "@rockhead/api-client";
import { saveNewRows } from "@rockhead/dev/fixtures/memory-store";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import type { Account } from "@rockhead/dev/node/api/accounts";
import type { Backend } from "@rockhead/dev/node/server/backend";

import {
  createSyncedDevice,
  disposeDevices,
  listProjectRecords,
  syncInOrder,
  type TestDevice,
} from "../support/device";
import { createTestOrganization, type TestOrganization } from "../support/server";

export interface Crew {
  readonly organization: TestOrganization;
  readonly driller: Account;
  readonly engineer: Account;
  readonly packId: string;
}

/** Two devices that both hold a project with one location and one stratum. */
export interface Scenario extends Crew {
  readonly project: Project;
  readonly location: Location;
  readonly stratum: LogRecord;
  /** The driller's device. */
  readonly rig: TestDevice;
  /** The engineer's device. */
  readonly office: TestDevice;
}

export async function createCrew(server?: Backend): Promise<Crew> {
  const organization = await createTestOrganization(server);
  return {
    organization,
    driller: await organization.addMember("driller"),
    engineer: await organization.addMember("engineer"),
    packId: (await organization.publishPack()).id,
  };
}

/** Creates a project and makes it the only one of the driller and the engineer. */
export async function assignNewProject({
  organization,
  driller,
  engineer,
  packId,
}: Crew): Promise<Project> {
  const code = `P${randomUUID().slice(0, 8)}`;
  const project = await organization.createProject({ code, packId, memberIds: [] });
  for (const member of [driller, engineer])
    await updateUser(organization, member, { projectIds: [project.id] });
  return project;
}

export async function createScenario(crew: Crew): Promise<Scenario> {
  const project = await assignNewProject(crew);
  const rig = await createSyncedDevice(crew.organization.server.url, crew.driller);
  const office = await createSyncedDevice(crew.organization.server.url, crew.engineer);
  const location = buildLocation(project.id);
  const stratum = buildRecord(location);
  await saveNewRows(rig.store, [location, stratum]);
  await syncInOrder(rig, office);
  return { ...crew, project, location, stratum, rig, office };
}

/** Registers the hooks of a test file whose tests share one crew, and returns their scenario factory. */
export function setUpScenarios(): () => Promise<Scenario> {
  let crew: Crew;
  beforeAll(async () => {
    crew = await createCrew();
  });
  afterEach(disposeDevices);
  return () => createScenario(crew);
}

export async function updateUser(
  { admin }: TestOrganization,
  { user }: Account,
  body: UpdateUserRequest,
): Promise<void> {
  await unwrapResponse(admin.api.PATCH("/users/{id}", { params: { path: { id: user.id } }, body }));
}

export async function fetchHistory(
  organization: TestOrganization,
  projectId: string,
  cursor?: number,
): Promise<HistoryEntry[]> {
  const params = { path: { id: projectId }, query: { cursor } };
  const { entries, nextCursor } = await unwrapResponse(
    organization.admin.api.GET("/projects/{id}/history", { params }),
  );
  if (nextCursor === null) return entries;
  return [...entries, ...(await fetchHistory(organization, projectId, nextCursor))];
}

/** Asserts that each device has nothing pending and shows exactly the server's rows. */
export async function expectConvergence(
  { organization, project }: Pick<Scenario, "organization" | "project">,
  devices: readonly TestDevice[],
): Promise<void> {
  const { locations, records, photos } = await organization.pullRows(project.id);
  const serverRows = [...locations, ...records, ...photos].filter((row) => !row.deleted);

  for (const { store } of devices) {
    const deviceRows = [
      ...(await store.locations.listLocations(project.id)),
      ...(await listProjectRecords(store, project.id)),
      ...(await store.photos.listProjectPhotos(project.id)),
    ];
    expect(sortById(deviceRows)).toEqual(
      sortById(serverRows).map((row) => expect.objectContaining(row)),
    );
    expect(await store.projects.findProject(project.id)).toMatchObject({ pendingCount: 0 });
  }
}

function sortById<Row extends { id: string }>(rows: Row[]): Row[] {
  return rows.sort((left, right) => left.id.localeCompare(right.id));
}
