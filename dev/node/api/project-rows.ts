import { randomUUID } from "node:crypto";

import {
  unwrapResponse,
  type ApiClient,
  type PullResponse,
  type PushRequest,
} from "@rockhead/api-client";

export type ProjectRows = Pick<PullResponse, "locations" | "records" | "photos">;

/** Rows of each type per request, which keeps a push under its limit of 1,000 mutations. */
const BATCH_SIZE = 300;

/** A request that creates `rows`. */
export function buildPushRequest(projectId: string, rows: Partial<ProjectRows>): PushRequest {
  const { locations = [], records = [], photos = [] } = rows;
  return {
    projectId,
    sentAt: new Date().toISOString(),
    locations: locations.map(buildCreateMutation),
    records: records.map(buildCreateMutation),
    photos: photos.map(buildCreateMutation),
  };
}

/** Creates any number of rows on the server. Rejects if the server rejects one. */
export async function pushRows(
  api: ApiClient,
  projectId: string,
  { locations = [], records = [], photos = [] }: Partial<ProjectRows>,
): Promise<void> {
  const maxRowCount = Math.max(locations.length, records.length, photos.length);
  for (let start = 0; start < maxRowCount; start += BATCH_SIZE) {
    const body = buildPushRequest(projectId, {
      locations: locations.slice(start, start + BATCH_SIZE),
      records: records.slice(start, start + BATCH_SIZE),
      photos: photos.slice(start, start + BATCH_SIZE),
    });
    const { rejections } = await unwrapResponse(api.POST("/sync/push", { body }));
    if (rejections[0]) throw new Error(`A mutation was rejected: ${rejections[0].error.message}`);
  }
}

/** Everything that the server holds for the project after `cursor`, as one page. */
export async function pullRows(
  api: ApiClient,
  projectId: string,
  cursor = 0,
): Promise<PullResponse> {
  const page = await unwrapResponse(
    api.GET("/sync/pull", { params: { query: { projectId, cursor } } }),
  );
  if (!page.hasMore) return page;
  const remainder = await pullRows(api, projectId, page.cursor);
  return {
    ...remainder,
    locations: [...page.locations, ...remainder.locations],
    records: [...page.records, ...remainder.records],
    photos: [...page.photos, ...remainder.photos],
    conflicts: [...page.conflicts, ...remainder.conflicts],
  };
}

function buildCreateMutation<Row>(after: Row): { mutationId: string; before: null; after: Row } {
  return { mutationId: randomUUID(), before: null, after };
}
