import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

/** Resolves to the bound port, which the operating system chooses if `port` is 0. */
export async function bindServer(server: Server, port = 0, host = LOOPBACK_HOST): Promise<number> {
  await once(server.listen(port, host), "listening");
  return (server.address() as AddressInfo).port;
}

/** Binds and releases `port`. Rejects if it is in use. */
export async function probePort(port: number, host = LOOPBACK_HOST): Promise<number> {
  const server = createServer();
  const boundPort = await bindServer(server, port, host);
  await once(server.close(), "close");
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** The URL at which this machine reaches a server bound to `bindAddress` (`host:port`). */
export function getLocalUrl(bindAddress: string): string {
  return `http://${bindAddress.replace(/^0\.0\.0\.0:/, `${LOOPBACK_HOST}:`)}`;
}
