import { URL } from "node:url";

import { createDatabaseIfMissing } from "../node/server/postgres";
import { probePort } from "../node/system/ports";

export async function requireFreePort(port: number, host?: string): Promise<void> {
  await probePort(port, host).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== "EADDRINUSE") throw cause;
    throw new Error(
      `Port ${port} is in use. Stop the process that listens on it, such as another "npm run dev".`,
    );
  });
}

/** Creates the database if it is missing. The error message omits the password of `databaseUrl`. */
export async function requireDatabase(databaseUrl: string): Promise<void> {
  const hint = "set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE";
  if (!URL.canParse(databaseUrl)) throw new Error(`DATABASE_URL is not a URL: ${hint}.`);
  await createDatabaseIfMissing(databaseUrl).catch((cause: NodeJS.ErrnoException) => {
    const { host, pathname } = new URL(databaseUrl);
    throw new Error(
      `Cannot use PostgreSQL at ${host}${pathname}: ${cause.message || cause.code}.\n` +
        `Start PostgreSQL there, or ${hint}.\n` +
        `"npm run dev:in-memory" runs without a database.`,
    );
  });
}
