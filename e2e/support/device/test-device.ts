import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  type ActiveSession,
  createSessionManager,
  type SessionManager,
  type SessionOptions,
  type SessionState,
} from "@rockhead/client-core/session";
import type { LocalStore } from "@rockhead/client-core/storage";
import { createFakeMonitor } from "@rockhead/dev/fakes/fake-monitor";
import { createMemoryKeyValueStore } from "@rockhead/dev/fakes/memory-key-value-store";
import { WebSocket } from "ws";

import { createTestDisk } from "./test-disk";
import { createTestNetwork } from "./test-network";

export interface DeviceOptions {
  /** Starts the scheduler and live updates. Otherwise the device syncs only when told to. */
  readonly hasAutomaticSync?: boolean;
}

interface Credentials {
  readonly email: string;
  readonly password: string;
}

const openDevices = new Set<TestDevice>();

/** The app without its screens: the real session, store and sync engine on SQLite files. */
export class TestDevice {
  readonly directory = mkdtempSync(path.join(tmpdir(), "rockhead-device-"));
  readonly disk = createTestDisk(this.directory);
  readonly network = createTestNetwork();
  readonly secureStore = createMemoryKeyValueStore();
  readonly foregroundMonitor = createFakeMonitor();
  /** How far the device's clock is ahead of the real time. */
  clockOffsetMs = 0;
  manager: SessionManager;
  private readonly sessionOptions: SessionOptions;

  constructor(apiUrl: string, { hasAutomaticSync }: DeviceOptions = {}) {
    const { network, foregroundMonitor } = this;
    this.sessionOptions = {
      apiUrl,
      transport: network.transport,
      secureStore: this.secureStore,
      settingsStore: createMemoryKeyValueStore(),
      openSqlConnection: this.disk.openSqlConnection,
      clock: { getCurrentTime: () => new Date(Date.now() + this.clockOffsetMs) },
      generateId: randomUUID,
      automaticSync: hasAutomaticSync
        ? { networkMonitor: network.monitor, foregroundMonitor, WebSocket }
        : undefined,
    };
    this.manager = createSessionManager(this.sessionOptions);
    openDevices.add(this);
  }

  get state(): SessionState {
    return this.manager.state.getState();
  }

  get session(): ActiveSession {
    if (this.state.status !== "signedIn") throw new Error(`The session is ${this.state.status}`);
    return this.state.session;
  }

  get store(): LocalStore {
    return this.session.store;
  }

  signIn({ email, password }: Credentials): Promise<void> {
    return this.manager.signIn(email, password);
  }

  /** Rejects if the sync reports an error. Use `session.sync.runSync` for one that may fail. */
  async completeSync(): Promise<void> {
    const { errors } = await this.session.sync.runSync();
    if (errors.length > 0) throw new Error(`The sync failed: ${errors.join(", ")}`);
  }

  /** Loses everything in memory, an open transaction included, and launches again. */
  async restartApp(): Promise<void> {
    await this.manager.close();
    this.disk.clearFailures();
    this.manager = createSessionManager(this.sessionOptions);
    await this.manager.restoreSession();
  }

  async dispose(): Promise<void> {
    openDevices.delete(this);
    await this.manager.close();
    rmSync(this.directory, { recursive: true, force: true });
  }
}

/** A device that has signed in and finished its first sync. */
export async function createSyncedDevice(
  apiUrl: string,
  credentials: Credentials,
  options?: DeviceOptions,
): Promise<TestDevice> {
  const device = new TestDevice(apiUrl, options);
  await device.signIn(credentials);
  await device.completeSync();
  return device;
}

/** For `afterEach` or `afterAll`. */
export async function disposeDevices(): Promise<void> {
  await Promise.all([...openDevices].map((device) => device.dispose()));
}
