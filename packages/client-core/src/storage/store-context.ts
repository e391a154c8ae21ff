import type { Database, Transaction } from "../database";
import type { Clock, GenerateId } from "../platform";

/** `user` for a change that leaves work for the next sync; `sync` for a result of syncing. */
export type ChangeSource = "user" | "sync";

export interface StoreContext {
  readonly database: Database;
  readonly clock: Clock;
  readonly generateId: GenerateId;
  readonly userId: string;
  /** Runs `operation` in a transaction and notifies the store's listeners after the commit. */
  commitChange<Result>(
    source: ChangeSource,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
}
