import type { CreateProjectRequest, Project, Role } from "@rockhead/api-client";
import type { ProjectRows } from "@rockhead/dev/node/api/project-rows";

import { createTestOrganization } from "../server";
import { signInOnNewDevice } from "./launch-app";
import { openProject } from "./user-actions";

interface ProjectSetup {
  readonly role?: Role;
  readonly project?: Partial<CreateProjectRequest>;
  /** The rows that the server holds before the device first syncs. */
  readonly buildRows?: (project: Project) => Partial<ProjectRows>;
}

/** Leaves a member of a new project P01, on the UK standard pack, at Project home. */
export async function startAtProjectHome(setup: ProjectSetup = {}) {
  const organization = await createTestOrganization();
  const account =
    setup.role === "admin"
      ? organization.admin
      : await organization.addMember(setup.role ?? "engineer");
  const project = await organization.createProject(setup.project);
  if (setup.buildRows) await organization.pushRows(project.id, setup.buildRows(project));
  const device = await signInOnNewDevice(account);
  await openProject(project.name);
  return { organization, account, project, device };
}
