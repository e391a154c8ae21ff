import { type ApiClient, unwrapResponse } from "./client";
import type { ConfigPack, PackDefinition } from "./generated/schema";

/** Without `version`, fetches the newest one, which may be a draft. */
export function fetchPack(api: ApiClient, id: string, version?: number): Promise<ConfigPack> {
  return unwrapResponse(api.GET("/packs/{id}", { params: { path: { id }, query: { version } } }));
}

export function createPack(api: ApiClient, definition: PackDefinition): Promise<ConfigPack> {
  return unwrapResponse(api.POST("/packs", { body: definition }));
}

/** Rejects with `stale_draft` if the pack has changed since `base` was fetched. */
export function savePackDraft(
  api: ApiClient,
  base: ConfigPack,
  definition: PackDefinition,
): Promise<ConfigPack> {
  const body = { ...definition, revision: base.revision };
  return unwrapResponse(api.PUT("/packs/{id}", { params: { path: { id: base.id } }, body }));
}

/** Rejects with `stale_draft` if the pack has changed since that `revision`. */
export function publishPackDraft(
  api: ApiClient,
  { id, revision }: ConfigPack,
): Promise<ConfigPack> {
  return unwrapResponse(
    api.POST("/packs/{id}/publish", { params: { path: { id } }, body: { revision } }),
  );
}
