import path from "node:path";

import type { Backend } from "@rockhead/dev/node/server/backend";
import { openMailbox } from "@rockhead/dev/node/server/mailbox";
import {
  createDatabaseIfMissing,
  createScratchDatabase,
  dropDatabase,
} from "@rockhead/dev/node/server/postgres";
import { resolveServerBinary } from "@rockhead/dev/node/server/server-binary";
import {
  connectToServer,
  startServerProcess,
  type ServerConfig,
} from "@rockhead/dev/node/server/server-process";
import { startSmtpSink } from "@rockhead/dev/node/server/smtp-sink";
import { runProgram, stopProcess } from "@rockhead/dev/node/system/child-process";
import { createCleanupStack, type CleanupStack } from "@rockhead/dev/node/system/cleanup-stack";
import { findFreePort, getLocalUrl, LOOPBACK_HOST } from "@rockhead/dev/node/system/ports";
import { createTemporaryDirectory } from "@rockhead/dev/node/system/temporary-directory";

export type ServerOptions = Partial<Pick<ServerConfig, "binaryPath" | "environment">>;

/** The Rust server with a database, SMTP sink and photo directory of its own. */
export interface IsolatedServer extends Backend {
  readonly config: ServerConfig;
  getProcessId(): number | undefined;
  killProcess(): Promise<void>;
  /** Kills the process if it is running, then starts a new one on the same port and database. */
  restartProcess(): Promise<void>;
  /** Takes a backup with pg_dump, replacing the previous one. */
  dumpDatabase(): Promise<void>;
  /** Replaces the database with the backup and restarts the process. */
  restoreDatabase(): Promise<void>;
  /** Stops the process and the sink, and deletes the database and files. */
  dispose(): Promise<void>;
}

export async function startIsolatedServer(options: ServerOptions = {}): Promise<IsolatedServer> {
  const cleanupStack = createCleanupStack();
  try {
    return await launchServer(await provisionServer(options, cleanupStack), cleanupStack);
  } catch (error) {
    await cleanupStack.runCleanups();
    throw error;
  }
}

async function provisionServer(
  options: ServerOptions,
  cleanupStack: CleanupStack,
): Promise<ServerConfig> {
  const binaryPath = options.binaryPath ?? (await resolveServerBinary());
  const databaseUrl = await createScratchDatabase();
  cleanupStack.addCleanup(() => dropDatabase(databaseUrl));
  const mailDirectory = await createTemporaryDirectory(cleanupStack);
  const smtpSink = await startSmtpSink(openMailbox(mailDirectory).storeMail);
  cleanupStack.addCleanup(smtpSink.stop);
  const bindAddress = `${LOOPBACK_HOST}:${await findFreePort()}`;
  return {
    binaryPath,
    databaseUrl,
    bindAddress,
    publicUrl: getLocalUrl(bindAddress),
    smtpUrl: smtpSink.url,
    mailDirectory,
    photoDirectory: await createTemporaryDirectory(cleanupStack),
    environment: options.environment ?? {},
  };
}

async function launchServer(
  config: ServerConfig,
  cleanupStack: CleanupStack,
): Promise<IsolatedServer> {
  const { databaseUrl } = config;
  const dumpPath = path.join(await createTemporaryDirectory(cleanupStack), "database.dump");
  let child = await startServerProcess(config);
  const killProcess = (): Promise<void> => stopProcess(child, "SIGKILL");
  cleanupStack.addCleanup(killProcess);

  async function restartProcess(): Promise<void> {
    await killProcess();
    child = await startServerProcess(config);
  }

  return {
    ...connectToServer(config),
    config,
    getProcessId: () => child.pid,
    killProcess,
    restartProcess,
    async dumpDatabase() {
      await runProgram("pg_dump", ["--format=custom", `--file=${dumpPath}`, databaseUrl]);
    },
    async restoreDatabase() {
      await killProcess();
      await dropDatabase(databaseUrl);
      await createDatabaseIfMissing(databaseUrl);
      await runProgram("pg_restore", [`--dbname=${databaseUrl}`, dumpPath]);
      await restartProcess();
    },
    dispose: cleanupStack.runCleanups,
  };
}
