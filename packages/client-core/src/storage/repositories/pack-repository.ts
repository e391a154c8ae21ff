import type { ConfigPack } from "@rockhead/api-client";

import type { StoreContext } from "../store-context";

export interface PackRepository {
  /** Returns the same object on each call, because a published version never changes. */
  findPack(packId: string, version: number): Promise<ConfigPack | null>;
  /** The versions on this device, oldest first. */
  listPackVersions(packId: string): Promise<ConfigPack[]>;
  savePack(pack: ConfigPack): Promise<void>;
}

export function createPackRepository({ database, commitChange }: StoreContext): PackRepository {
  const cache = new Map<string, ConfigPack>();

  async function findPack(packId: string, version: number): Promise<ConfigPack | null> {
    const cacheKey = `${packId}/${version}`;
    if (!cache.has(cacheKey)) {
      const [row] = await database.queryRows<{ data: string }>(
        "SELECT data FROM packs WHERE id = ? AND version = ?",
        [packId, version],
      );
      if (row && !cache.has(cacheKey)) cache.set(cacheKey, JSON.parse(row.data));
    }
    return cache.get(cacheKey) ?? null;
  }

  return {
    findPack,
    async listPackVersions(packId) {
      const rows = await database.queryRows<{ version: number }>(
        "SELECT version FROM packs WHERE id = ? ORDER BY version",
        [packId],
      );
      const packs = await Promise.all(rows.map(({ version }) => findPack(packId, version)));
      return packs.filter((pack) => pack !== null);
    },
    savePack: (pack) =>
      commitChange("sync", (transaction) =>
        transaction.runStatement(
          "INSERT OR IGNORE INTO packs (id, version, data) VALUES (?, ?, ?)",
          [pack.id, pack.version, JSON.stringify(pack)],
        ),
      ),
  };
}
