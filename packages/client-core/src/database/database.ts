import { yieldToEventLoop } from "@rockhead/domain/event-loop";

import { createSerialExecutor, type RunSerially } from "../concurrency";
import type { SqlConnection, SqlExecutor } from "./sql-connection";

/** Keeps a long series of statements, such as an export, from suspending the waiting caller. */
const MAX_IDLE_CHECK_COUNT = 100;

export type Transaction = Omit<SqlConnection, "close">;

export interface Database extends SqlExecutor {
  /** `operation` must use only `transaction`: a call on the database would wait behind it forever. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /**
   * Lets other callers finish their series of statements. Bulk work calls it before each
   * transaction; otherwise a save would wait for one such transaction per statement.
   */
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

/**
 * Puts `connection` behind one queue. Without it, a save issued during another task's transaction
 * would join that transaction and be rolled back with it.
 */
export function createDatabase(connection: SqlConnection): Database {
  const runSerially = createSerialExecutor();
  let taskCount = 0;
  const enqueueTask: RunSerially = async (task) => {
    taskCount += 1;
    try {
      return await runSerially(task);
    } finally {
      taskCount -= 1;
    }
  };

  return {
    runStatement: (sql, parameters) => enqueueTask(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => enqueueTask(() => connection.queryRows(sql, parameters)),
    runTransaction: (operation) => enqueueTask(() => runInTransaction(connection, operation)),
    async waitUntilIdle() {
      for (let index = 0; taskCount > 0 && index < MAX_IDLE_CHECK_COUNT; index += 1) {
        await runSerially(async () => undefined);
        // A caller queues its next statement in a microtask, which runs before this timer.
        await yieldToEventLoop();
      }
    },
    close: () => enqueueTask(() => connection.close()),
  };
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.runScript("BEGIN IMMEDIATE");
  try {
    const result = await operation(connection);
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // After some errors (SQLITE_FULL) SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.runScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
