import {
  type ApiClient,
  createApiClient,
  type Session,
  unwrapResponse,
} from "@rockhead/api-client";
import type { StoreApi } from "zustand/vanilla";

import { assertApiResponse } from "../sync";
import { SessionLifecycle } from "./session-lifecycle";
import type { SessionOptions, SessionState } from "./session-types";
import { createTimeoutTransport } from "./timeout-transport";

export interface SessionManager {
  readonly state: StoreApi<SessionState>;
  /** For the routes that need no session: invitations and password reset. */
  readonly anonymousApi: ApiClient;
  /** Opens the saved session without waiting for the network. Never rejects. */
  restoreSession(): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  /** Signs in with the response to an accepted invitation or a password reset. */
  startSession(session: Session): Promise<void>;
  /** Works offline, and keeps the user's data and unsent work on the device. */
  signOut(): Promise<void>;
  /** Picks up a changed role or a revocation, and applies the offline limit. Never rejects. */
  verifySession(): Promise<void>;
  /** Releases the database, timers, socket and requests in flight. The saved session stays. */
  close(): Promise<void>;
}

export function createSessionManager(options: SessionOptions): SessionManager {
  const anonymousTransport = createTimeoutTransport(options.transport);
  const anonymousApi = createApiClient(options.apiUrl, anonymousTransport.sendRequest);
  const lifecycle = new SessionLifecycle(options);

  async function startSession(session: Session): Promise<void> {
    assertApiResponse(typeof session?.refreshToken === "string", "a sign-in request");
    await lifecycle.startSession(session);
  }

  return {
    state: lifecycle.state,
    anonymousApi,
    startSession,
    async signIn(email, password) {
      const body = { email: email.trim(), password };
      await startSession(await unwrapResponse(anonymousApi.POST("/auth/sign-in", { body })));
    },
    async signOut() {
      const refreshToken = await lifecycle.endSession();
      if (!refreshToken) return;
      // Not awaited: the device has deleted its only copy, and the token expires on its own.
      anonymousApi.POST("/auth/sign-out", { body: { refreshToken } }).catch(() => undefined);
    },
    restoreSession: () => lifecycle.restoreSession(),
    verifySession: () => lifecycle.verifySession(),
    close() {
      anonymousTransport.abortRequests();
      return lifecycle.close();
    },
  };
}
