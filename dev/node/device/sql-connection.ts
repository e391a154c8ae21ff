import type { SqlConnection, SqlValue } from "@rockhead/client-core/database";
import Sqlite from "better-sqlite3";

/** Real SQLite for code that runs in Node: the seed, tests and benchmarks. */
export async function openNodeSqlConnection(filePath: string): Promise<SqlConnection> {
  const sqlite = new Sqlite(filePath);
  return {
    async runScript(sql) {
      sqlite.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      sqlite.prepare(sql).run(...parameters);
    },
    async queryRows<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      return sqlite.prepare(sql).all(...parameters) as Row[];
    },
    async close() {
      sqlite.close();
    },
  };
}
