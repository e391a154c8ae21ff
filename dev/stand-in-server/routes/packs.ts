import { randomUUID } from "node:crypto";

import type {
  ConfigPack,
  PackDefinition,
  PackSummary,
  PublishPackRequest,
  SavePackDraftRequest,
} from "@rockhead/api-client";
import type { Hono } from "hono";

import { requireAdmin, requireUser } from "../authorization";
import { createHttpError } from "../errors";
import { readJsonBody } from "../request-body";
import type { PackVersions, State } from "../state";

const DRAFT = { status: "draft", publishedAt: null } as const;

export function addPackRoutes(app: Hono, state: State): void {
  app.get("/packs", (context) => {
    const { orgId } = requireAdmin(state, context);
    const packs = [...state.packs.values()].filter(([newest]) => newest.orgId === orgId);
    return context.json(packs.map((versions) => summarizePack(state, versions)));
  });

  app.post("/packs", async (context) => {
    const { orgId } = requireAdmin(state, context);
    const body = await readJsonBody<PackDefinition>(context, "name", "profiles", "rules");
    const draft: ConfigPack = {
      ...body,
      ...DRAFT,
      id: randomUUID(),
      orgId,
      version: 1,
      revision: 1,
    };
    state.packs.set(draft.id, [draft]);
    return context.json(draft, 201);
  });

  app.get("/packs/:id", (context) => {
    const { orgId, role } = requireUser(state, context);
    const versions = requireVersions(state, orgId, context.req.param("id"));
    const requestedVersion = context.req.query("version");
    const pack = versions
      .filter(({ status }) => status === "published" || role === "admin")
      .find(({ version }) => !requestedVersion || version === Number(requestedVersion));
    if (!pack) throw createHttpError(404, "not_found", "the pack version does not exist");
    return context.json({ ...pack, revision: versions[0].revision });
  });

  app.put("/packs/:id", async (context) => {
    const versions = requireVersions(
      state,
      requireAdmin(state, context).orgId,
      context.req.param("id"),
    );
    const body = await readJsonBody<SavePackDraftRequest>(
      context,
      "name",
      "profiles",
      "rules",
      "revision",
    );
    return context.json(saveDraft(versions, body));
  });

  app.post("/packs/:id/publish", async (context) => {
    const [newest] = requireVersions(
      state,
      requireAdmin(state, context).orgId,
      context.req.param("id"),
    );
    return context.json(publishDraft(newest, await readJsonBody<PublishPackRequest>(context)));
  });
}

/** The newest published version. */
export function requirePublishedPack(state: State, orgId: string, packId: string): ConfigPack {
  const pack = requireVersions(state, orgId, packId).find(({ status }) => status === "published");
  if (!pack) throw createHttpError(409, "pack_not_published", `pack ${packId} is not published`);
  return pack;
}

function requireVersions(state: State, orgId: string, packId: string): PackVersions {
  const versions = state.packs.get(packId);
  if (versions?.[0].orgId !== orgId)
    throw createHttpError(404, "not_found", `pack ${packId} does not exist`);
  return versions;
}

function saveDraft(versions: PackVersions, request: SavePackDraftRequest): ConfigPack {
  const [{ id, orgId, revision, status }] = versions;
  if (request.revision !== revision)
    throw createHttpError(409, "stale_draft", `the current revision is ${revision}`);
  if (status === "draft") versions.shift();
  versions.unshift({
    ...request,
    ...DRAFT,
    id,
    orgId,
    version: versions.length + 1,
    revision: revision + 1,
  });
  return versions[0];
}

function publishDraft(pack: ConfigPack, { revision }: PublishPackRequest): ConfigPack {
  if (pack.status !== "draft" || (revision ?? pack.revision) !== pack.revision) {
    throw createHttpError(409, "stale_draft", "the draft was changed or already published");
  }
  pack.status = "published";
  pack.publishedAt = new Date().toISOString();
  pack.revision += 1;
  return pack;
}

function summarizePack(state: State, versions: PackVersions): PackSummary {
  const [{ id, name }] = versions;
  const projects = [...state.projects.values()].filter(({ project }) => project.packId === id);
  return {
    id,
    name,
    versions: versions.map(({ version, status, publishedAt }) => {
      const projectCount = projects.filter(({ project }) => project.packVersion === version).length;
      return { version, status, publishedAt, projectCount };
    }),
  };
}
