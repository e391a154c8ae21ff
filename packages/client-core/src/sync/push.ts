import { type PushRequest, type PushResponse, unwrapResponse } from "@rockhead/api-client";

import type { MutationBatch } from "../storage";
import { suppressUnhandledRejection, yieldToNetwork } from "./pipelining";
import { type FinishPushBody, startPushBody } from "./push-body";
import { assertApiResponse } from "./response-guard";
import type { SyncContext } from "./sync-context";

interface PreparedBatch extends MutationBatch {
  readonly finishBody: FinishPushBody;
}

/** Pushes until the project's outbox is empty, and returns the number of mutations sent. */
export async function pushProject(context: SyncContext, projectId: string): Promise<number> {
  const { store, run } = context;
  let sentCount = 0;
  let batch = await prepareBatch(context, projectId);

  while (batch) {
    const { checkpoint, pendingRowCount } = await store.replication.getState(projectId);
    context.reportProgress("push", {
      completedCount: sentCount,
      totalCount: sentCount + pendingRowCount,
    });

    const response = sendBatch(context, batch, checkpoint);
    const nextBatch = suppressUnhandledRejection(prepareBatch(context, projectId, batch));
    await store.outbox.acknowledgeBatch(run, batch, await response);

    sentCount += batch.mutations.length;
    // The second read finds the edits that were saved while the request was in flight.
    batch = (await nextBatch) ?? (await prepareBatch(context, projectId));
  }
  return sentCount;
}

async function prepareBatch(
  { store }: SyncContext,
  projectId: string,
  batchInFlight?: MutationBatch,
): Promise<PreparedBatch | null> {
  const afterSequence = batchInFlight?.mutations.at(-1)?.sequence ?? 0;
  const batch = await store.outbox.readBatch(projectId, afterSequence);
  if (batch.mutations.length === 0) return null;
  if (batchInFlight) await yieldToNetwork();
  return { ...batch, finishBody: startPushBody(batch) };
}

async function sendBatch(
  { api, clock }: SyncContext,
  batch: PreparedBatch,
  checkpoint: string | null,
): Promise<PushResponse> {
  const response = await unwrapResponse(
    api.POST("/sync/push", {
      params: { query: { checkpoint: checkpoint ?? undefined } },
      headers: { "Content-Encoding": "gzip" },
      // openapi-fetch calls `bodySerializer` only if `body` is set.
      body: {} as PushRequest,
      bodySerializer: () => batch.finishBody(clock.getCurrentTime()),
    }),
  );
  assertApiResponse(
    Array.isArray(response?.rejections) &&
      response.acceptedCount + response.rejections.length === batch.mutations.length,
    "POST /sync/push",
  );
  return response;
}
