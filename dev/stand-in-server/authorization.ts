import type { User } from "@rockhead/api-client";
import type { Context } from "hono";

import { createHttpError } from "./errors";
import type { State, StoredProject } from "./state";

export function requireUser(state: State, context: Context): User {
  const accessToken = context.req.header("Authorization")?.replace("Bearer ", "") ?? "";
  const account = state.accountsByAccessToken.get(accessToken);
  if (!account) throw createHttpError(401, "unauthenticated", "the access token is not valid");
  return account.user;
}

export function requireAdmin(state: State, context: Context): User {
  const user = requireUser(state, context);
  if (user.role !== "admin") throw createHttpError(403, "admin_required", "role must be admin");
  return user;
}

export function requireProject(state: State, user: User, projectId = ""): StoredProject {
  const storedProject = state.projects.get(projectId);
  if (!storedProject || !canAccessProject(user, storedProject)) {
    throw createHttpError(403, "project_forbidden", `no access to project ${projectId}`);
  }
  return storedProject;
}

export function canAccessProject(user: User, { project }: StoredProject): boolean {
  const isMember = project.memberIds.includes(user.id);
  return project.orgId === user.orgId && (isMember || user.role === "admin");
}
