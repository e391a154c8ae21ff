import {
  unwrapResponse,
  type ApiClient,
  type ConfigPack,
  type PackDefinition,
} from "@rockhead/api-client";

export async function publishNewPack(
  api: ApiClient,
  definition: PackDefinition,
): Promise<ConfigPack> {
  return publishDraft(api, await unwrapResponse(api.POST("/packs", { body: definition })));
}

export async function publishPackVersion(
  api: ApiClient,
  packId: string,
  definition: PackDefinition,
): Promise<ConfigPack> {
  const params = { path: { id: packId } };
  const { revision } = await unwrapResponse(api.GET("/packs/{id}", { params }));
  const body = { ...definition, revision };
  return publishDraft(api, await unwrapResponse(api.PUT("/packs/{id}", { params, body })));
}

export function fetchPackVersion(api: ApiClient, id: string, version: number): Promise<ConfigPack> {
  return unwrapResponse(api.GET("/packs/{id}", { params: { path: { id }, query: { version } } }));
}

function publishDraft(api: ApiClient, { id, revision }: ConfigPack): Promise<ConfigPack> {
  return unwrapResponse(
    api.POST("/packs/{id}/publish", { params: { path: { id } }, body: { revision } }),
  );
}
