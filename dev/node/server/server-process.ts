import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { pathToFileURL } from "node:url";

import { hasExited, runProgram, stopProcess } from "../system/child-process";
import { getLocalUrl } from "../system/ports";
import { waitUntil } from "../system/wait-until";
import type { Backend } from "./backend";
import { openMailbox } from "./mailbox";

/** Plain data, so that it can be passed to another process as JSON. */
export interface ServerConfig {
  readonly binaryPath: string;
  readonly databaseUrl: string;
  readonly bindAddress: string;
  readonly publicUrl: string;
  readonly smtpUrl: string;
  readonly photoDirectory: string;
  /** Where the SMTP sink at `smtpUrl` stores mail. */
  readonly mailDirectory: string;
  /** Further variables of the server, such as `CORS_ALLOWED_ORIGINS`. */
  readonly environment: Readonly<Record<string, string>>;
}

/** Runs `rockhead-server serve` and resolves once it is healthy. */
export async function startServerProcess(config: ServerConfig): Promise<ChildProcess> {
  await mkdir(config.photoDirectory, { recursive: true });
  const child = spawn(config.binaryPath, ["serve"], {
    env: buildEnvironment(config),
    stdio: ["ignore", "ignore", "inherit"],
  });
  await once(child, "spawn");
  try {
    await waitUntil(`the server on ${config.bindAddress} is healthy`, () => {
      if (hasExited(child)) throw new Error("rockhead-server exited at startup; its log is above.");
      return isHealthy(getLocalUrl(config.bindAddress));
    });
  } catch (error) {
    await stopProcess(child, "SIGKILL");
    throw error;
  }
  return child;
}

export function connectToServer(config: ServerConfig): Backend {
  return {
    url: getLocalUrl(config.bindAddress),
    takeMail: openMailbox(config.mailDirectory).takeMail,
    async createOrganization(name, adminEmail) {
      const { stdout } = await runProgram(
        config.binaryPath,
        ["create-organization", "--name", name, "--admin-email", adminEmail],
        { env: buildEnvironment(config) },
      );
      const output = stdout.trimEnd();
      return output.slice(output.lastIndexOf("\n") + 1);
    },
  };
}

function isHealthy(serverUrl: string): Promise<boolean> {
  return fetch(`${serverUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

function buildEnvironment(config: ServerConfig): NodeJS.ProcessEnv {
  return {
    RUST_LOG: "error",
    ...process.env,
    DATABASE_URL: config.databaseUrl,
    BIND_ADDRESS: config.bindAddress,
    PUBLIC_URL: config.publicUrl,
    PHOTO_STORE_URL: pathToFileURL(config.photoDirectory).href,
    SMTP_URL: config.smtpUrl,
    MAIL_FROM: "Rockhead <no-reply@rockhead.test>",
    ...config.environment,
  };
}
