import { startIsolatedServer, type IsolatedServer, type ServerOptions } from "./isolated-server";
import { registerSharedServer } from "./shared-server";

let sharedServer: IsolatedServer | undefined;

/** Starts the one server of a Jest or Playwright run. */
export async function startSharedServer(options?: ServerOptions): Promise<IsolatedServer> {
  sharedServer = await startIsolatedServer(options);
  registerSharedServer(sharedServer.config);
  return sharedServer;
}

export async function stopSharedServer(): Promise<void> {
  await sharedServer?.dispose();
}
