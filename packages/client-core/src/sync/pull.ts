import { type Project, type PullResponse, unwrapResponse } from "@rockhead/api-client";

import { downloadPacks } from "./download-packs";
import { suppressUnhandledRejection, yieldToNetwork } from "./pipelining";
import { assertApiResponse } from "./response-guard";
import type { SyncContext } from "./sync-context";

/** Pulls every page after the stored cursor. The next page downloads while one is written. */
export async function pullProject(context: SyncContext, project: Project): Promise<void> {
  const { store, run } = context;
  const projectId = project.id;
  const start = await store.replication.getState(projectId);
  let { cursor } = start;
  let nextPage: Promise<PullResponse> | null = fetchPage(context, projectId, start);

  while (nextPage) {
    context.reportProgress("pull", {
      completedCount: cursor - start.cursor,
      totalCount: Math.max(project.latestCursor, cursor + 1) - start.cursor,
    });
    const page: PullResponse = await nextPage;
    nextPage = page.hasMore
      ? suppressUnhandledRejection(fetchPage(context, projectId, page))
      : null;
    if (nextPage) await yieldToNetwork();

    // A record is never stored before the pack version that defines its form.
    const packVersions = [project, ...page.records].map(({ packVersion }) => packVersion);
    await downloadPacks(context, project.packId, packVersions);
    await store.database.waitUntilIdle();
    const isApplied = await store.replication.applyPage(run, { projectId, cursor }, page);
    if (!isApplied) return pullProject(context, project);
    cursor = page.cursor;
  }
}

async function fetchPage(
  { api }: SyncContext,
  projectId: string,
  { cursor, checkpoint }: Pick<PullResponse, "cursor" | "checkpoint">,
): Promise<PullResponse> {
  const query = { projectId, cursor, checkpoint: checkpoint ?? undefined };
  const page = await unwrapResponse(api.GET("/sync/pull", { params: { query } }));
  assertApiResponse(typeof page?.cursor === "number", "GET /sync/pull");
  return page;
}
