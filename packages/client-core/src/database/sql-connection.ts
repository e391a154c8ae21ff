export type SqlValue = string | number | null;

export interface SqlExecutor {
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. An entry point supplies the driver. */
export interface SqlConnection extends SqlExecutor {
  /** Runs several statements that take no parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export type OpenSqlConnection = (fileName: string) => Promise<SqlConnection>;
