import { createSerialExecutor } from "../concurrency";
import type { SqlConnection, SqlExecutor } from "./sql-connection";

export type Transaction = Omit<SqlConnection, "close">;

export interface Database extends SqlExecutor {
  /** `operation` must use only `transaction`: a call on the database would wait behind it forever. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Puts `connection` behind one queue. Without it, a save issued during another task's transaction
 * would join that transaction and be rolled back with it.
 */
export function createDatabase(connection: SqlConnection): Database {
  const enqueueTask = createSerialExecutor();

  return {
    runStatement: (sql, parameters) => enqueueTask(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => enqueueTask(() => connection.queryRows(sql, parameters)),
    runTransaction: (operation) => enqueueTask(() => runInTransaction(connection, operation)),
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
