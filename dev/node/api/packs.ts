import {
  createPack,
  fetchPack,
  publishPackDraft,
  savePackDraft,
  type ApiClient,
  type ConfigPack,
  type PackDefinition,
} from "@rockhead/api-client";

export async function publishNewPack(
  api: ApiClient,
  definition: PackDefinition,
): Promise<ConfigPack> {
  return publishPackDraft(api, await createPack(api, definition));
}

export async function publishPackVersion(
  api: ApiClient,
  packId: string,
  definition: PackDefinition,
): Promise<ConfigPack> {
  const draft = await savePackDraft(api, await fetchPack(api, packId), definition);
  return publishPackDraft(api, draft);
}
