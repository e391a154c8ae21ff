import { randomUUID } from "node:crypto";

import {
  unwrapResponse,
  type ConfigPack,
  type CreateProjectRequest,
  type PackDefinition,
  type Project,
  type PullResponse,
  type Role,
} from "@rockhead/api-client";
import {
  createMember,
  createOrganizationAdmin,
  type Account,
  type Login,
} from "@rockhead/dev/node/api/accounts";
import { publishNewPack, publishPackVersion } from "@rockhead/dev/node/api/packs";
import { pullRows, pushRows, type ProjectRows } from "@rockhead/dev/node/api/project-rows";
import type { Backend } from "@rockhead/dev/node/server/backend";
import { extractOneTimeCode } from "@rockhead/dev/node/server/mailbox";
import { createUkStandardPack } from "@rockhead/domain/pack-templates";

import { getSharedServer } from "./shared-server";

interface MemberOptions {
  readonly displayName?: string;
  readonly projectIds?: string[];
}

/** An organization of one test's own. Its operations run as `admin`. */
export interface TestOrganization {
  readonly server: Backend;
  readonly admin: Account;
  addMember(role: Role, options?: MemberOptions): Promise<Account>;
  /** Publishes version 1 of a new pack, by default the UK standard pack. */
  publishPack(definition?: PackDefinition): Promise<ConfigPack>;
  publishPackVersion(packId: string, definition: PackDefinition): Promise<ConfigPack>;
  /** By default P01 on a new UK standard pack, with the admin and every member added so far. */
  createProject(overrides?: Partial<CreateProjectRequest>): Promise<Project>;
  pushRows(projectId: string, rows: Partial<ProjectRows>, author?: Account): Promise<void>;
  pullRows(projectId: string): Promise<PullResponse>;
  /** Waits for the next mail to `address` and resolves to its one-time code. */
  takeMailedCode(address: string): Promise<string>;
}

const DISPLAY_NAMES: Record<Role, string> = {
  admin: "Alex Morgan",
  engineer: "Erin Walsh",
  driller: "Dan Pryce",
};

export async function createTestOrganization(
  server: Backend = getSharedServer(),
): Promise<TestOrganization> {
  const admin = await createOrganizationAdmin(server, "Test Drilling", createLogin("admin"));
  const memberIds = [admin.user.id];
  const publishPack = (definition = createUkStandardPack(randomUUID)): Promise<ConfigPack> =>
    publishNewPack(admin.api, definition);

  return {
    server,
    admin,
    publishPack,
    async addMember(role, { displayName, projectIds } = {}) {
      const member = await createMember(server, admin, createLogin(role, displayName), projectIds);
      memberIds.push(member.user.id);
      return member;
    },
    async createProject(overrides = {}) {
      const body: CreateProjectRequest = {
        code: "P01",
        name: "Mill Lane Flood Wall",
        crs: "latlong",
        memberIds,
        ...overrides,
        packId: overrides.packId ?? (await publishPack()).id,
      };
      return unwrapResponse(admin.api.POST("/projects", { body }));
    },
    publishPackVersion: (packId, definition) => publishPackVersion(admin.api, packId, definition),
    pushRows: (projectId, rows, author = admin) => pushRows(author.api, projectId, rows),
    pullRows: (projectId) => pullRows(admin.api, projectId),
    takeMailedCode: async (address) => extractOneTimeCode(await server.takeMail(address)),
  };
}

export function createUniqueEmail(localPart = "user"): string {
  return `${localPart}.${randomUUID().slice(0, 8)}@rockhead.test`;
}

function createLogin(role: Role, displayName = DISPLAY_NAMES[role]): Login {
  return { role, displayName, email: createUniqueEmail(role), password: "stiff-grey-clay-42" };
}
