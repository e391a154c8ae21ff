import type {
  Photo,
  PullResponse,
  PushRequest,
  PushResponse,
  RowType,
  User,
} from "@rockhead/api-client";
import type { Hono } from "hono";

import { requireProject, requireUser } from "../authorization";
import { createHttpError } from "../errors";
import { commitWrites, writeRow } from "../project-writes";
import { readJsonBody } from "../request-body";
import type { Mutation, RowTable, State, StoredProject, SyncedRow } from "../state";
import { buildHistoryEntry } from "./history";

export function addSyncRoutes(app: Hono, state: State): void {
  app.post("/sync/push", async (context) => {
    const user = requireUser(state, context);
    const body = await readJsonBody<PushRequest>(
      context,
      "projectId",
      "locations",
      "records",
      "photos",
    );
    const storedProject = requireProject(state, user, body.projectId);
    requireKnownCheckpoint(storedProject, context.req.query("checkpoint"));
    return context.json(applyPush(state, storedProject, user, body));
  });

  app.get("/sync/pull", (context) => {
    const { projectId, cursor = "0", checkpoint } = context.req.query();
    const storedProject = requireProject(state, requireUser(state, context), projectId);
    requireKnownCheckpoint(storedProject, checkpoint);
    return context.json(buildPullResponse(storedProject, Number(cursor)));
  });

  // A WebSocket upgrade goes to `serveLiveUpdates` instead of this handler.
  app.get("/sync/live", () => {
    throw createHttpError(400, "invalid_request", "a WebSocket upgrade is expected");
  });
}

function applyPush(
  state: State,
  storedProject: StoredProject,
  user: User,
  request: PushRequest,
): PushResponse {
  const { project, historyByMutationId } = storedProject;
  const initialCursor = project.latestCursor;

  function applyMutations<Row extends SyncedRow>(
    rowType: RowType,
    table: RowTable<Row>,
    mutations: readonly Mutation<Row>[],
    getServerFields?: (row: Row) => Partial<Row>,
  ): void {
    for (const mutation of mutations) {
      const { mutationId, after } = mutation;
      if (historyByMutationId.has(mutationId)) continue;
      historyByMutationId.set(mutationId, buildHistoryEntry(rowType, mutation, user.id));
      writeRow(storedProject, table, { ...after, ...getServerFields?.(after), updatedBy: user.id });
    }
  }

  applyMutations("location", storedProject.locations, request.locations);
  applyMutations("record", storedProject.records, request.records);
  applyMutations<Photo>("photo", storedProject.photos, request.photos, ({ id }) => ({
    remoteId: state.photoFiles.has(id) ? id : null,
  }));
  if (project.latestCursor > initialCursor) commitWrites(state, storedProject);

  const acceptedCount = request.locations.length + request.records.length + request.photos.length;
  return { acceptedCount, rejections: [], conflicts: [], checkpoint: project.checkpoint };
}

function buildPullResponse(
  { project, locations, records, photos }: StoredProject,
  cursor: number,
): PullResponse {
  const listChangedRows = <Row>(table: RowTable<Row>): Row[] =>
    [...table.values()].filter(({ version }) => version > cursor).map(({ row }) => row);
  return {
    locations: listChangedRows(locations),
    records: listChangedRows(records),
    photos: listChangedRows(photos),
    conflicts: [],
    cursor: project.latestCursor,
    checkpoint: project.checkpoint,
    hasMore: false,
  };
}

function requireKnownCheckpoint(
  { checkpoints }: StoredProject,
  checkpoint: string | undefined,
): void {
  if (checkpoint && !checkpoints.has(checkpoint)) {
    throw createHttpError(409, "checkpoint_unknown", `checkpoint ${checkpoint} is unknown`);
  }
}
