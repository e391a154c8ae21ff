import type { ApiClient, HttpTransport, User } from "@rockhead/api-client";

import type { OpenSqlConnection } from "../database";
import type { Clock, GenerateId, KeyValueStore, LiveSocketConstructor } from "../platform";
import type { LocalStore } from "../storage";
import type { DeviceMonitors, SyncEngine } from "../sync";

export interface SessionOptions {
  readonly apiUrl: string;
  readonly transport: HttpTransport;
  readonly secureStore: KeyValueStore;
  readonly settingsStore: KeyValueStore;
  readonly openSqlConnection: OpenSqlConnection;
  readonly clock: Clock;
  readonly generateId: GenerateId;
  /** Without it, a session syncs only when `runSync` is called. */
  readonly automaticSync?: DeviceMonitors & { readonly WebSocket: LiveSocketConstructor };
}

/** Replaced when `user` changes. Its other members stay the same until sign-out. */
export interface ActiveSession {
  readonly user: User;
  readonly api: ApiClient;
  readonly store: LocalStore;
  readonly sync: SyncEngine;
}

/** `revoked`: the server refused the refresh token, as after a deactivation or password reset. */
export type LockReason = "revoked" | "offlineLimit";

/** Why the last session ended without a sign-out, and whose it was. */
export interface SessionLock {
  readonly reason: LockReason;
  readonly email: string;
}

export interface UnsentWork {
  readonly userId: string;
  readonly email: string;
  readonly displayName: string;
  readonly pendingCount: number;
}

export type SessionState =
  | { readonly status: "restoring" }
  /** The saved session could not be opened. `restoreSession` tries again. */
  | { readonly status: "failed"; readonly error: unknown }
  | {
      readonly status: "signedOut";
      readonly lock: SessionLock | null;
      readonly unsentWork: readonly UnsentWork[];
    }
  | {
      readonly status: "signedIn";
      readonly session: ActiveSession;
      /** Set during the last week of the offline limit. */
      readonly offlineDaysRemaining: number | null;
    };
