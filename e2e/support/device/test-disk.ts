import path from "node:path";

import type { OpenSqlConnection } from "@rockhead/client-core/database";
import { openNodeSqlConnection } from "@rockhead/dev/node/device/sql-connection";

/** SQLite files in one directory, whose calls can be made to fail. */
export interface TestDisk {
  readonly openSqlConnection: OpenSqlConnection;
  getCallCount(): number;
  /** Lets `successCount` more calls succeed, then fails `failureCount` calls. */
  failCalls(successCount: number, failureCount: number): void;
  clearFailures(): void;
}

export function createTestDisk(directory: string): TestDisk {
  let callCount = 0;
  let failureRange = { start: 0, end: 0 };

  async function runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    const callIndex = callCount++;
    if (callIndex >= failureRange.start && callIndex < failureRange.end) {
      throw new Error("database or disk is full");
    }
    return call();
  }

  function failCalls(successCount: number, failureCount: number): void {
    const start = callCount + successCount;
    failureRange = { start, end: start + failureCount };
  }

  return {
    getCallCount: () => callCount,
    failCalls,
    clearFailures: () => failCalls(0, 0),
    async openSqlConnection(fileName) {
      const connection = await openNodeSqlConnection(path.join(directory, fileName));
      return {
        runScript: (sql) => runCall(() => connection.runScript(sql)),
        runStatement: (sql, parameters) => runCall(() => connection.runStatement(sql, parameters)),
        queryRows: (sql, parameters) => runCall(() => connection.queryRows(sql, parameters)),
        close: connection.close,
      };
    },
  };
}
