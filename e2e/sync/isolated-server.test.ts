import { existsSync } from "node:fs";

import { ConnectionError, unwrapResponse } from "@rockhead/api-client";
import { Client } from "pg";

import { createTestOrganization, type TestOrganization } from "../support/server";
import { startIsolatedServer, type IsolatedServer } from "../support/server/isolated-server";

let server: IsolatedServer;
let organization: TestOrganization;

beforeEach(async () => {
  server = await startIsolatedServer();
  organization = await createTestOrganization(server);
  await organization.createProject({ code: "P01" });
});

afterEach(() => server.dispose());

test("a killed server is unreachable until it restarts with its data", async () => {
  await server.killProcess();
  await expect(listProjects()).rejects.toThrow(ConnectionError);

  await server.restartProcess();

  expect(await listProjects()).toMatchObject([{ code: "P01" }]);
});

test("a restore discards what was written after the dump", async () => {
  await server.dumpDatabase();
  await organization.createProject({ code: "P02" });

  await server.restoreDatabase();

  expect(await listProjects()).toMatchObject([{ code: "P01" }]);
});

test("disposal deletes the database and the directories", async () => {
  const { databaseUrl, photoDirectory, mailDirectory } = server.config;

  await server.dispose();

  await expect(new Client(databaseUrl).connect()).rejects.toThrow("does not exist");
  expect([photoDirectory, mailDirectory].filter(existsSync)).toEqual([]);
});

function listProjects() {
  return unwrapResponse(organization.admin.api.GET("/projects"));
}
