import type { CrewMember, UpdateUserRequest, User } from "@rockhead/api-client";
import type { Hono } from "hono";

import { listUsers, revokeSecrets } from "../accounts";
import { requireAdmin } from "../authorization";
import { createHttpError } from "../errors";
import { readJsonBody } from "../request-body";
import type { State } from "../state";

export function addUserRoutes(app: Hono, state: State): void {
  app.get("/users", (context) => {
    const users = listUsers(state, requireAdmin(state, context).orgId);
    return context.json(users.map((user) => buildCrewMember(state, user)));
  });

  app.patch("/users/:id", async (context) => {
    const { orgId } = requireAdmin(state, context);
    const account = state.accounts.find(({ user }) => user.id === context.req.param("id"));
    if (account?.user.orgId !== orgId)
      throw createHttpError(404, "not_found", "the user does not exist");
    const { user } = account;
    const body = await readJsonBody<UpdateUserRequest>(context);
    const changes = { role: body.role ?? user.role, isActive: body.isActive ?? user.isActive };
    const otherUsers = listUsers(state, orgId).filter(({ id }) => id !== user.id);
    if (![changes, ...otherUsers].some(({ role, isActive }) => role === "admin" && isActive)) {
      throw createHttpError(409, "last_admin", "an organization needs one active admin");
    }
    Object.assign(user, changes);
    if (!user.isActive) revokeSecrets(state, account);
    if (body.projectIds) assignProjects(state, user, body.projectIds);
    return context.json(buildCrewMember(state, user));
  });
}

/** Makes `user` a member of exactly the projects `projectIds`. */
export function assignProjects(state: State, user: User, projectIds: readonly string[]): void {
  for (const { project } of state.projects.values()) {
    if (project.orgId !== user.orgId) continue;
    project.memberIds = project.memberIds.filter((id) => id !== user.id);
    if (projectIds.includes(project.id)) project.memberIds.push(user.id);
  }
}

function buildCrewMember(state: State, user: User): CrewMember {
  const projectIds = [...state.projects.values()]
    .filter(({ project }) => project.memberIds.includes(user.id))
    .map(({ project }) => project.id);
  return { ...user, projectIds };
}
