import { once } from "node:events";
import { createServer } from "node:net";

import { bindServer } from "../../node/system/ports";
import { requireDatabase, requireFreePort } from "../preflight";

const disconnectingServer = createServer((socket) => socket.destroy());
let port: number;

beforeAll(async () => {
  port = await bindServer(disconnectingServer);
});

afterAll(() => once(disconnectingServer.close(), "close"));

test("a port in use is named in the error", async () => {
  await expect(requireFreePort(port)).rejects.toThrow(`Port ${port} is in use`);
});

describe("the error for an unreachable database", () => {
  const connectToDatabase = () =>
    requireDatabase(`postgres://user:hunter2@127.0.0.1:${port}/rockhead`);

  test("names its address", async () => {
    await expect(connectToDatabase()).rejects.toThrow(
      `Cannot use PostgreSQL at 127.0.0.1:${port}/rockhead`,
    );
  });

  test("omits its password", async () => {
    await expect(connectToDatabase()).rejects.not.toThrow("hunter2");
  });
});
