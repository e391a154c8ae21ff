import { type PushRequest, type PushResponse, unwrapResponse } from "@rockhead/api-client";

import type { MutationBatch } from "../storage";
import { suppressUnhandledRejection, yieldToNetwork } from "./pipelining";
import { type FinishPushBody, startPushBody } from "./push-body";
import { assertApiResponse } from "./response-guard";
import type { SyncContext } from "./sync-context";

interface PreparedBatch extends MutationBatch {
  readonly finishBody: FinishPushBody;
}

interface BatchInFlight {
  readonly batch: MutationBatch;
  readonly response: Promise<PushResponse>;
}

/**
 * Pushes until the project's outbox is empty, and returns the number of mutations sent. While one
 * batch is in flight, the previous one is acknowledged and the next one compressed.
 */
export async function pushProject(context: SyncContext, projectId: string): Promise<number> {
  const { store, run } = context;
  let sentCount = 0;
  let current = await sendOldestBatch(context, projectId);

  while (current) {
    const { pendingRowCount } = await store.replication.getState(projectId);
    context.reportProgress("push", {
      completedCount: sentCount,
      totalCount: sentCount + pendingRowCount,
    });

    const batch: MutationBatch = current.batch;
    const nextBatch = await prepareBatch(context, projectId, batch);
    const response: PushResponse = await current.response;
    const next = nextBatch && sendBatch(context, nextBatch, response.checkpoint);
    if (next) await yieldToNetwork();
    await store.outbox.acknowledgeBatch(run, batch, response);

    sentCount += batch.mutations.length;
    // The second read finds the edits that were saved while the request was in flight.
    current = next ?? (await sendOldestBatch(context, projectId));
  }
  return sentCount;
}

async function sendOldestBatch(
  context: SyncContext,
  projectId: string,
): Promise<BatchInFlight | null> {
  const batch = await prepareBatch(context, projectId);
  if (!batch) return null;
  const { checkpoint } = await context.store.replication.getState(projectId);
  return sendBatch(context, batch, checkpoint);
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

function sendBatch(
  context: SyncContext,
  batch: PreparedBatch,
  checkpoint: string | null,
): BatchInFlight {
  return { batch, response: suppressUnhandledRejection(postBatch(context, batch, checkpoint)) };
}

async function postBatch(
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
