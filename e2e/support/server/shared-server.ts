import type { Backend } from "@rockhead/dev/node/server/backend";
import { connectToServer, type ServerConfig } from "@rockhead/dev/node/server/server-process";

/** Makes `config` the result of `getSharedServer` here and in processes started afterwards. */
export function registerSharedServer(config: ServerConfig): void {
  process.env.ROCKHEAD_SHARED_SERVER = JSON.stringify(config);
  // Isolated servers reuse the build.
  process.env.ROCKHEAD_SERVER_BINARY = config.binaryPath;
}

/** The server that the run's global setup started. */
export function getSharedServer(): Backend {
  const serializedConfig = process.env.ROCKHEAD_SHARED_SERVER;
  if (!serializedConfig) {
    throw new Error("ROCKHEAD_SHARED_SERVER is not set: the global setup has not run");
  }
  return connectToServer(JSON.parse(serializedConfig) as ServerConfig);
}
