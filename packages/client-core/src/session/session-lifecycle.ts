import type { Session } from "@rockhead/api-client";
import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";

import { createSerialExecutor } from "../concurrency";
import { getOfflineDaysRemaining } from "./offline-limit";
import { openSessionResources, type SessionResources } from "./session-resources";
import {
  deleteSession,
  loadLock,
  loadSession,
  loadUnsentWork,
  type SavedSession,
  saveLock,
  saveSession,
  saveUnsentWork,
} from "./session-storage";
import type {
  ActiveSession,
  LockReason,
  SessionLock,
  SessionOptions,
  SessionState,
} from "./session-types";

interface OpenSession {
  readonly resources: SessionResources;
  saved: SavedSession;
  active: ActiveSession;
}

/** The transitions of the session state. They run one at a time. */
export class SessionLifecycle {
  readonly state = createStore<SessionState>(() => ({ status: "restoring" }));
  private readonly enqueueTransition = createSerialExecutor();
  private readonly options: SessionOptions;
  private current: OpenSession | null = null;

  constructor(options: SessionOptions) {
    this.options = options;
  }

  restoreSession(): Promise<void> {
    return this.runBackgroundTransition(async () => {
      const saved = await loadSession(this.options);
      if (!saved) return this.publishSignedOut(await loadLock(this.options));
      this.current ??= await this.openSession(saved);
      await this.applyOfflineLimit();
    });
  }

  startSession(session: Session): Promise<void> {
    return this.enqueueTransition(async () => {
      await this.endCurrentSession(null);
      await saveLock(this.options, null);
      const saved = await this.saveContact(session);
      this.current = await this.openSession(saved, session.accessToken);
      await this.applyOfflineLimit();
    });
  }

  /** Resolves to the refresh token of the session that ended, even one that failed to open, if it is readable. */
  endSession(): Promise<string | undefined> {
    return this.enqueueTransition(async () => {
      const saved = await loadSession(this.options).catch(() => null);
      if (this.current) {
        await this.endCurrentSession(null);
      } else {
        await deleteSession(this.options, saved?.user.id);
        await this.publishSignedOut(null);
      }
      return saved?.refreshToken;
    });
  }

  async verifySession(): Promise<void> {
    // A refusal arrives through `onRevocation`. Any other failure leaves the saved session in force.
    await this.current?.resources.refreshTokens().catch(() => undefined);
    await this.runBackgroundTransition(() => this.applyOfflineLimit());
  }

  close(): Promise<void> {
    return this.enqueueTransition(async () => {
      const resources = this.current?.resources;
      this.current = null;
      this.state.setState({ status: "restoring" }, true);
      await resources?.close();
    });
  }

  private async openSession(saved: SavedSession, accessToken?: string): Promise<OpenSession> {
    const resources: SessionResources = await openSessionResources({
      ...this.options,
      userId: saved.user.id,
      tokens: { refreshToken: saved.refreshToken, accessToken },
      onRefresh: (session) => this.enqueueTransition(() => this.applyRefresh(resources, session)),
      onRevocation: () =>
        void this.runBackgroundTransition(async () => {
          if (this.current?.resources === resources) await this.endCurrentSession("revoked");
        }),
      onForeground: () => void this.verifySession(),
    });
    return { resources, saved, active: { ...resources.services, user: saved.user } };
  }

  private async applyRefresh(resources: SessionResources, session: Session): Promise<void> {
    const { current } = this;
    if (current?.resources !== resources) return;
    current.saved = await this.saveContact(session);
    if (!isEqual(current.active.user, session.user))
      current.active = { ...current.active, user: session.user };
    await this.applyOfflineLimit();
  }

  private async saveContact({ user, refreshToken }: Session): Promise<SavedSession> {
    const lastContactAt = this.options.clock.getCurrentTime().toISOString();
    const saved = { user, refreshToken, lastContactAt };
    await saveSession(this.options, saved);
    return saved;
  }

  /** Publishes the current session, or locks it if it has been offline for too long. */
  private async applyOfflineLimit(): Promise<void> {
    if (!this.current) return;
    const { saved, active } = this.current;
    const offlineDaysRemaining = getOfflineDaysRemaining(
      saved.lastContactAt,
      this.options.clock.getCurrentTime(),
    );
    if (offlineDaysRemaining === 0) return this.endCurrentSession("offlineLimit");
    this.state.setState({ status: "signedIn", session: active, offlineDaysRemaining }, true);
  }

  /** Deletes the tokens and keeps the user's database. */
  private async endCurrentSession(lockReason: LockReason | null): Promise<void> {
    if (!this.current) return;
    const { resources, active } = this.current;
    const lock = lockReason && { reason: lockReason, email: active.user.email };
    // A full disk or a corrupt database must not prevent the session from ending.
    await this.saveSignedOutState(active, lock).catch(() => undefined);
    await deleteSession(this.options, active.user.id);
    this.current = null;
    await this.publishSignedOut(lock).finally(resources.close);
  }

  private async saveSignedOutState(
    { store, user }: ActiveSession,
    lock: SessionLock | null,
  ): Promise<void> {
    await saveLock(this.options, lock);
    const { rowCount, photoCount } = await store.outbox.getPendingSummary();
    await saveUnsentWork(this.options, user, rowCount + photoCount);
  }

  private async publishSignedOut(lock: SessionLock | null): Promise<void> {
    const unsentWork = await loadUnsentWork(this.options);
    this.state.setState({ status: "signedOut", lock, unsentWork }, true);
  }

  /** Publishes a failure of `transition` as the state, because no user action awaits it. */
  private runBackgroundTransition(transition: () => Promise<void>): Promise<void> {
    return this.enqueueTransition(transition).catch((error: unknown) =>
      this.state.setState({ status: "failed", error }, true),
    );
  }
}
