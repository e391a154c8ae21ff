import { createServer } from "node:net";

import { bindServer } from "../../node/system/ports";
import { requireDatabase, requireFreePort } from "../preflight";

const disconnectingServer = createServer((socket) => socket.destroy());
let port: number;

beforeAll(async () => {
  port = await bindServer(disconnectingServer);
});

afterAll(() => {
  disconnectingServer.close();
});

test("a port in use is named in the error", async () => {
  await expect(requireFreePort(port)).rejects.toThrow(`Port ${port} is in use`);
});

test("an unreachable database is named without its password", async () => {
  const result = requireDatabase(`postgres://user:hunter2@127.0.0.1:${port}/rockhead`);

  await expect(result).rejects.toThrow(`Cannot use PostgreSQL at 127.0.0.1:${port}/rockhead`);
  await expect(result).rejects.not.toThrow("hunter2");
});
