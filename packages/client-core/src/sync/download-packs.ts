import { fetchPack, hasErrorCode } from "@rockhead/api-client";

import { assertApiResponse } from "./response-guard";
import type { SyncContext } from "./sync-context";

type PackContext = Pick<SyncContext, "api" | "store">;

/** Downloads those of `versions` that the device does not hold. */
export async function downloadPacks(
  context: PackContext,
  packId: string,
  versions: readonly number[],
): Promise<void> {
  for (const version of new Set(versions)) {
    if (await context.store.packs.findPack(packId, version)) continue;
    try {
      await downloadPack(context, packId, version);
    } catch (error) {
      // A replayed record can name a version that a restored server has lost.
      if (!hasErrorCode(error, "not_found")) throw error;
    }
  }
}

async function downloadPack(
  { api, store }: PackContext,
  id: string,
  version: number,
): Promise<void> {
  const pack = await fetchPack(api, id, version);
  assertApiResponse(pack?.id === id, "GET /packs/{id}");
  if (pack.status === "published") await store.packs.savePack(pack);
}
