import type { Server } from "node:http";

import type { User } from "@rockhead/api-client";
import { WebSocketServer, type WebSocket } from "ws";

import { canAccessProject } from "./authorization";
import type { State, StoredProject } from "./state";

const POLICY_VIOLATION_CLOSE_CODE = 1008;

export function serveLiveUpdates(server: Server, state: State): WebSocketServer {
  return new WebSocketServer({ server, path: "/sync/live" }).on("connection", (socket) => {
    socket.on("error", () => socket.terminate());
    socket.once("message", (message) => {
      const user = authenticateMessage(state, String(message));
      if (user) subscribeSocket(state, socket, user);
      else socket.close(POLICY_VIOLATION_CLOSE_CODE);
    });
  });
}

function authenticateMessage(state: State, message: string): User | undefined {
  try {
    const { accessToken } = JSON.parse(message) as { accessToken: string };
    return state.accountsByAccessToken.get(accessToken)?.user;
  } catch {
    return undefined;
  }
}

function subscribeSocket(state: State, socket: WebSocket, user: User): void {
  function announceChange(storedProject: StoredProject): void {
    if (canAccessProject(user, storedProject)) {
      socket.send(JSON.stringify({ projectId: storedProject.project.id }));
    }
  }

  state.changeListeners.add(announceChange);
  socket.on("close", () => state.changeListeners.delete(announceChange));
  socket.send(JSON.stringify({ isAuthenticated: true }));
}
