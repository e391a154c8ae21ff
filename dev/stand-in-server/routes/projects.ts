import { randomUUID } from "node:crypto";

import type {
  CreateProjectRequest,
  AcceptPackVersionRequest,
  Project,
  UpdateProjectRequest,
} from "@rockhead/api-client";
import type { Hono } from "hono";

import { listUsers } from "../accounts";
import { canAccessProject, requireAdmin, requireProject, requireUser } from "../authorization";
import { createHttpError } from "../errors";
import { readJsonBody } from "../request-body";
import type { State, StoredProject } from "../state";
import { requirePublishedPack } from "./packs";

export function addProjectRoutes(app: Hono, state: State): void {
  app.get("/projects", (context) => {
    const user = requireUser(state, context);
    const projects = [...state.projects.values()]
      .filter((storedProject) => canAccessProject(user, storedProject))
      .map(({ project }) => buildProjectResponse(state, project));
    return context.json(projects);
  });

  app.post("/projects", async (context) => {
    const { orgId } = requireAdmin(state, context);
    const body = await readJsonBody<CreateProjectRequest>(context, "code", "name", "packId", "crs");
    return context.json(buildProjectResponse(state, createProject(state, orgId, body)), 201);
  });

  app.patch("/projects/:id", async (context) => {
    const { project } = requireProject(
      state,
      requireAdmin(state, context),
      context.req.param("id"),
    );
    const changes = await readJsonBody<UpdateProjectRequest>(context);
    const code = changes.code ?? project.code;
    if (code !== project.code && project.latestCursor > 0) {
      throw createHttpError(409, "project_code_locked", "code is fixed once the project has data");
    }
    requireUnusedCode(state, { ...project, code });
    return context.json(buildProjectResponse(state, Object.assign(project, changes)));
  });

  app.post("/projects/:id/pack-version", async (context) => {
    const { project } = requireProject(state, requireUser(state, context), context.req.param("id"));
    const { version } = await readJsonBody<AcceptPackVersionRequest>(context, "version");
    if (version > requirePublishedPack(state, project.orgId, project.packId).version) {
      throw createHttpError(409, "pack_not_published", `version ${version} is not published`);
    }
    project.packVersion = Math.max(project.packVersion, version);
    return context.json(buildProjectResponse(state, project));
  });
}

function createProject(
  state: State,
  orgId: string,
  request: CreateProjectRequest,
): StoredProject["project"] {
  const project = {
    clientName: null,
    epsgCode: null,
    memberIds: [],
    ...request,
    id: randomUUID(),
    orgId,
    packVersion: requirePublishedPack(state, orgId, request.packId).version,
    latestCursor: 0,
    checkpoint: null,
    createdAt: new Date().toISOString(),
  };
  requireUnusedCode(state, project);
  state.projects.set(project.id, {
    project,
    locations: new Map(),
    records: new Map(),
    photos: new Map(),
    checkpoints: new Set(),
    historyByMutationId: new Map(),
  });
  return project;
}

function requireUnusedCode(state: State, { id, orgId, code }: StoredProject["project"]): void {
  const isInUse = [...state.projects.values()].some(
    ({ project }) =>
      project.id !== id &&
      project.orgId === orgId &&
      project.code.toLowerCase() === code.toLowerCase(),
  );
  if (isInUse) throw createHttpError(409, "project_code_in_use", `code ${code} is in use`);
}

function buildProjectResponse(state: State, project: StoredProject["project"]): Project {
  const latestPack = requirePublishedPack(state, project.orgId, project.packId);
  return {
    ...project,
    packName: latestPack.name,
    latestPackVersion: latestPack.version,
    participants: listUsers(state, project.orgId).map(({ id, displayName }) => ({
      id,
      displayName,
    })),
  };
}
