import {
  ConnectionError,
  createApiClient,
  type HttpTransport,
  type Session,
} from "@rockhead/api-client";

import type { Unsubscribe } from "../platform";
import { openLocalStore } from "../storage";
import {
  createSyncEngine,
  startLiveUpdates,
  startSyncScheduler,
  subscribeToRisingEdge,
} from "../sync";
import { createAuthenticatedTransport } from "./authenticated-transport";
import type { ActiveSession, SessionOptions } from "./session-types";
import { createTimeoutTransport } from "./timeout-transport";
import { createTokenSource, type Tokens, type TokenSource } from "./token-source";

interface OpenSessionOptions extends SessionOptions {
  readonly userId: string;
  readonly tokens: Tokens;
  onRefresh(session: Session): Promise<void>;
  onRevocation(): void;
  onForeground(): void;
}

/** The resources that exist while one user is signed in. */
export interface SessionResources {
  readonly services: Omit<ActiveSession, "user">;
  refreshTokens(): Promise<unknown>;
  close(): Promise<void>;
}

export async function openSessionResources(options: OpenSessionOptions): Promise<SessionResources> {
  const { apiUrl, clock, generateId, userId } = options;
  const connection = await options.openSqlConnection(`rockhead-${userId}.db`);
  const store = await openLocalStore({ connection, clock, generateId, userId });

  const { sendRequest, abortRequests } = createTimeoutTransport(options.transport);
  let isClosed = false;
  const transport: HttpTransport = async (request) => {
    if (isClosed) throw new ConnectionError(`The session of user ${userId} has ended`);
    return sendRequest(request);
  };
  const tokenSource = createTokenSource({
    ...options,
    anonymousApi: createApiClient(apiUrl, transport),
  });
  const api = createApiClient(apiUrl, createAuthenticatedTransport(transport, tokenSource));
  const sync = createSyncEngine({ api, store, clock, generateId, userId });
  const services = { api, store, sync };
  const subscriptions = startAutomaticSync(options, services, tokenSource);

  return {
    services,
    refreshTokens: () => tokenSource.refreshAccessToken(),
    close() {
      isClosed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      abortRequests();
      return store.close();
    },
  };
}

function startAutomaticSync(
  { apiUrl, automaticSync, onForeground }: OpenSessionOptions,
  { store, sync }: SessionResources["services"],
  { getAccessToken }: TokenSource,
): Unsubscribe[] {
  if (!automaticSync) return [];
  return [
    startSyncScheduler({ ...automaticSync, store, sync }),
    startLiveUpdates({ ...automaticSync, sync, apiUrl, getAccessToken }),
    subscribeToRisingEdge(automaticSync.foregroundMonitor, onForeground),
  ];
}
