import type { LiveSocket, LiveSocketConstructor, Unsubscribe } from "../platform";
import { createBackoffTimer } from "./backoff";
import { type DeviceMonitors, subscribeToResume } from "./resume-events";
import type { SyncEngine } from "./sync-engine";

interface LiveUpdateOptions extends DeviceMonitors {
  readonly apiUrl: string;
  readonly WebSocket: LiveSocketConstructor;
  readonly sync: Pick<SyncEngine, "runSync">;
  getAccessToken(): Promise<string>;
}

interface SocketHandlers {
  onMessage(): void;
  onDisconnect(): void;
}

/**
 * Syncs on each message, and reconnects with backoff. The first message confirms authentication,
 * so its sync covers the changes that were missed while disconnected.
 */
export function startLiveUpdates(options: LiveUpdateOptions): Unsubscribe {
  const backoff = createBackoffTimer(reconnectSocket);
  const handlers: SocketHandlers = {
    onMessage() {
      backoff.reset();
      void options.sync.runSync();
    },
    onDisconnect: backoff.scheduleRetry,
  };
  let closeSocket = openSocket(options, handlers);

  function reconnectSocket(): void {
    closeSocket();
    closeSocket = openSocket(options, handlers);
  }

  // A socket that outlived a suspension or a change of network can be dead without a close event.
  const unsubscribe = subscribeToResume(options, () => {
    backoff.reset();
    reconnectSocket();
  });
  return () => {
    unsubscribe();
    backoff.reset();
    closeSocket();
  };
}

/** No handler is called after the returned function has closed the socket. */
function openSocket(
  { apiUrl, WebSocket, getAccessToken }: LiveUpdateOptions,
  handlers: SocketHandlers,
): Unsubscribe {
  let socket: LiveSocket | undefined;
  let isClosed = false;
  const guardHandler = (handler: () => void) => (): void => {
    if (!isClosed) handler();
  };

  async function connectSocket(): Promise<void> {
    const accessToken = await getAccessToken();
    if (isClosed) return;
    socket = new WebSocket(`${apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/sync/live`);
    socket.addEventListener(
      "open",
      guardHandler(() => socket?.send(JSON.stringify({ accessToken }))),
    );
    socket.addEventListener("message", guardHandler(handlers.onMessage));
    socket.addEventListener("close", guardHandler(handlers.onDisconnect));
    // A close event follows every error. Some implementations throw if no listener is set.
    socket.addEventListener("error", () => undefined);
  }

  connectSocket().catch(guardHandler(handlers.onDisconnect));
  return () => {
    isClosed = true;
    socket?.close();
  };
}
