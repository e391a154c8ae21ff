import type { StoreContext } from "../store-context";

/** JSON values that stay on the device, such as half-filled forms. Changes notify no listener. */
export interface DraftRepository {
  findDraft<Draft>(key: string): Promise<Draft | null>;
  listDraftKeys(keyPrefix: string): Promise<string[]>;
  saveDraft(key: string, draft: unknown): Promise<void>;
  deleteDraft(key: string): Promise<void>;
}

export function createDraftRepository({ database }: StoreContext): DraftRepository {
  return {
    async findDraft<Draft>(key: string) {
      const [row] = await database.queryRows<{ data: string }>(
        "SELECT data FROM drafts WHERE key = ?",
        [key],
      );
      return row ? (JSON.parse(row.data) as Draft) : null;
    },
    async listDraftKeys(keyPrefix) {
      const rows = await database.queryRows<{ key: string }>(
        "SELECT key FROM drafts WHERE instr(key, ?) = 1 ORDER BY key",
        [keyPrefix],
      );
      return rows.map(({ key }) => key);
    },
    saveDraft: (key, draft) =>
      database.runStatement("INSERT OR REPLACE INTO drafts (key, data) VALUES (?, ?)", [
        key,
        JSON.stringify(draft),
      ]),
    deleteDraft: (key) => database.runStatement("DELETE FROM drafts WHERE key = ?", [key]),
  };
}
