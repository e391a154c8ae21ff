import type { SqlConnection } from "@rockhead/client-core/database";
import { openDatabaseAsync } from "expo-sqlite";

export async function openSqlConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    runScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
