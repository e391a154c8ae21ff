import {
  fetchPack,
  hasErrorCode,
  unwrapResponse,
  type Project,
  type Role,
} from "@rockhead/api-client";

import {
  createMember,
  createOrganizationAdmin,
  signIn,
  type Account,
  type Login,
} from "../node/api/accounts";
import { pullRows, pushRows } from "../node/api/project-rows";
import type { Backend } from "../node/server/backend";
import { buildProjectRows } from "./build-project-rows";
import type { ProjectSpec } from "./project-spec";
import { SEED_PROJECTS } from "./projects";
import { seedPack } from "./seed-pack";
import { TEST_LOGIN_BY_ROLE } from "./test-logins";

type Accounts = Readonly<Record<Role, Account>>;

const ORGANIZATION_NAME = "Northfield Ground Engineering";

/** Creates whichever test logins, projects and rows are missing. Changes nothing that exists. */
export async function seedBackend(backend: Backend, now = new Date()): Promise<Accounts> {
  const accounts = await seedAccounts(backend);
  const existingProjects = await unwrapResponse(accounts.admin.api.GET("/projects"));
  for (const spec of SEED_PROJECTS) {
    const project =
      existingProjects.find(({ code }) => code === spec.code) ??
      (await createProject(accounts, spec));
    await seedRows(accounts, project, spec, now);
  }
  return accounts;
}

async function seedAccounts(backend: Backend): Promise<Accounts> {
  const signInOrCreate = (
    role: Role,
    createAccount: (login: Login) => Promise<Account>,
  ): Promise<Account> =>
    signIn(backend, TEST_LOGIN_BY_ROLE[role]).catch((error: unknown) => {
      if (!hasErrorCode(error, "invalid_credentials")) throw error;
      return createAccount(TEST_LOGIN_BY_ROLE[role]);
    });

  const admin = await signInOrCreate("admin", (login) =>
    createOrganizationAdmin(backend, ORGANIZATION_NAME, login),
  );
  return {
    admin,
    engineer: await signInOrCreate("engineer", (login) => createMember(backend, admin, login)),
    driller: await signInOrCreate("driller", (login) => createMember(backend, admin, login)),
  };
}

async function createProject(accounts: Accounts, spec: ProjectSpec): Promise<Project> {
  const { api } = accounts.admin;
  const { code, name, clientName, epsgCode } = spec;
  const packId = await seedPack(api, spec.packVersion);
  const memberIds = Object.values(accounts).map(({ user }) => user.id);
  return unwrapResponse(
    api.POST("/projects", {
      body: { code, name, clientName, crs: "local", epsgCode, packId, memberIds },
    }),
  );
}

async function seedRows(
  accounts: Accounts,
  project: Project,
  spec: ProjectSpec,
  now: Date,
): Promise<void> {
  const { admin, engineer, driller } = accounts;
  const { locations, records } = buildProjectRows({
    spec,
    projectId: project.id,
    pack: await fetchPack(admin.api, project.packId, spec.packVersion),
    userIds: { admin: admin.user.id, engineer: engineer.user.id, driller: driller.user.id },
    now,
  });
  const storedRows = await pullRows(admin.api, project.id);
  const storedIds = new Set([...storedRows.locations, ...storedRows.records].map(({ id }) => id));

  // The server takes a row's author from the access token, so each user pushes their own rows.
  for (const { api, user } of [admin, engineer, driller]) {
    const shouldPush = (row: { id: string; updatedBy: string }): boolean =>
      row.updatedBy === user.id && !storedIds.has(row.id);
    await pushRows(api, project.id, {
      locations: locations.filter(shouldPush),
      records: records.filter(shouldPush),
    });
  }
}
