import { once } from "node:events";

import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";
import { WebSocket } from "ws";

import { createTestOrganization } from "../../support/server";
import { describeContract } from "./describe-contract";

describeContract((getServer) => {
  let socket: WebSocket;

  afterEach(() => socket.terminate());

  test("a member is told which project changed", async () => {
    const organization = await createTestOrganization(getServer());
    const { id: projectId } = await organization.createProject();
    await openSocket(organization.admin.accessToken);
    expect(await receiveMessage()).toEqual({ isAuthenticated: true });
    const notification = receiveMessage();

    await organization.pushRows(projectId, { locations: [buildLocation(projectId)] });

    expect(await notification).toEqual({ projectId });
  });

  test("an invalid access token closes the socket with code 1008", async () => {
    await openSocket("invalid");

    const [closeCode] = await once(socket, "close");

    expect(closeCode).toBe(1008);
  });

  async function openSocket(accessToken: string): Promise<void> {
    socket = new WebSocket(`${getServer().url.replace("http", "ws")}/sync/live`);
    await once(socket, "open");
    socket.send(JSON.stringify({ accessToken }));
  }

  async function receiveMessage(): Promise<unknown> {
    const [message] = await once(socket, "message");
    return JSON.parse(String(message));
  }
});
