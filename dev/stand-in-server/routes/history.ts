import { isDeepStrictEqual } from "node:util";

import type { HistoryEntry, HistoryPage, RowType } from "@rockhead/api-client";
import type { Hono } from "hono";

import { requireProject, requireUser } from "../authorization";
import type { Mutation, State, SyncedRow } from "../state";

const METADATA_PATHS = [
  "id",
  "projectId",
  "tableKey",
  "packVersion",
  "sha256",
  "remoteId",
  "createdAt",
  "updatedAt",
  "updatedBy",
  "reviewedBy",
];

export function addHistoryRoute(app: Hono, state: State): void {
  app.get("/projects/:id/history", (context) => {
    const { historyByMutationId } = requireProject(
      state,
      requireUser(state, context),
      context.req.param("id"),
    );
    const rowId = context.req.query("rowId");
    const entries = [...historyByMutationId.values()]
      .filter((entry) => !rowId || entry.rowId === rowId)
      .reverse();
    return context.json<HistoryPage>({ entries, nextCursor: null });
  });
}

export function buildHistoryEntry(
  rowType: RowType,
  { mutationId, before, after }: Mutation<SyncedRow>,
  userId: string,
): HistoryEntry {
  const beforeFields = before ? flattenRow(before) : {};
  const afterFields = flattenRow(after);
  const changes = Object.keys({ ...beforeFields, ...afterFields })
    .filter((path) => !METADATA_PATHS.includes(path))
    .map((path) => ({
      path,
      before: beforeFields[path] ?? null,
      after: afterFields[path] ?? null,
      isApplied: true,
    }))
    .filter((change) => !isDeepStrictEqual(change.before, change.after));
  return {
    mutationId,
    rowType,
    rowId: after.id,
    userId,
    editedAt: after.updatedAt,
    receivedAt: new Date().toISOString(),
    isCreation: before === null,
    changes,
  };
}

function flattenRow(row: SyncedRow): Record<string, unknown> {
  if (!("values" in row)) return row;
  const { values, ...fields } = row;
  const valueEntries = Object.entries(values).map(
    ([key, value]) => [`values.${key}`, value] as const,
  );
  return { ...fields, ...Object.fromEntries(valueEntries) };
}
