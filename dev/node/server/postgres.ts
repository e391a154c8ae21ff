import { randomBytes } from "node:crypto";
import { URL } from "node:url";

import { Client, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/rockhead";
const MAINTENANCE_DATABASE = "postgres";
const CONNECTION_TIMEOUT_MS = 10_000;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Creates an empty database on the server that `DATABASE_URL` names, and resolves to its URL. */
export async function createScratchDatabase(): Promise<string> {
  const name = `rockhead_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runMaintenance(databaseUrl, async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenance(databaseUrl, async (client) => {
    await client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
  });
}

async function runMaintenance(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<void>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
