import { type ApiClient, unwrapResponse } from "@rockhead/api-client";
import { createStore, type StoreApi } from "zustand/vanilla";

import { coalesceCalls, createSerialExecutor } from "../concurrency";
import type { Clock, GenerateId, Unsubscribe } from "../platform";
import type { LocalStore, SyncErrorCode } from "../storage";
import { downloadPacks } from "./download-packs";
import { assertApiResponse } from "./response-guard";
import type { SyncContext } from "./sync-context";
import { toSyncErrorCode } from "./sync-error-code";
import { syncProjects } from "./sync-projects";
import type { SyncResult, SyncStatus } from "./sync-status";

interface SyncEngineOptions {
  readonly api: ApiClient;
  readonly store: LocalStore;
  readonly clock: Clock;
  readonly generateId: GenerateId;
  readonly userId: string;
}

type ResultListener = (result: SyncResult) => void;

export interface SyncEngine {
  readonly status: StoreApi<SyncStatus>;
  /**
   * Resolves when a sync that started after this call has finished, and never rejects. Calls made
   * during one sync share the next.
   */
  runSync(): Promise<SyncResult>;
  /** Adds a project that an admin is not assigned to, to this and every later sync. */
  downloadProject(projectId: string): Promise<SyncResult>;
  /** Pins the project to `version` for every device. Rejects without a connection. */
  acceptPackVersion(projectId: string, version: number): Promise<void>;
  /** Calls `listener` after each sync, failed ones included. */
  subscribeToResults(listener: ResultListener): Unsubscribe;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const status = createStore<SyncStatus>(() => ({
    phase: "idle",
    progress: null,
    lastError: null,
  }));
  const listeners = new Set<ResultListener>();
  const enqueueTask = createSerialExecutor();

  const runSync = coalesceCalls(async () => {
    const result = await syncAndLog(options, (phase, progress) =>
      status.setState({ phase, progress: progress ?? null }),
    );
    status.setState({ phase: "idle", progress: null, lastError: result.errors[0] ?? null });
    for (const listener of listeners) listener(result);
    return result;
  }, enqueueTask);

  return {
    status,
    runSync,
    async downloadProject(projectId) {
      await options.store.replication.subscribeToProject(projectId);
      return runSync();
    },
    // Queued, so that a project list fetched earlier cannot overwrite the new pin.
    acceptPackVersion: (projectId, version) =>
      enqueueTask(() => acceptPackVersion(options, projectId, version)),
    subscribeToResults(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

async function syncAndLog(
  options: SyncEngineOptions,
  reportProgress: SyncContext["reportProgress"],
): Promise<SyncResult> {
  const { store, clock, generateId } = options;
  const run = { id: generateId(), startedAt: clock.getCurrentTime().toISOString() };
  const errors = new Set<SyncErrorCode>();
  const reportError = (error: unknown): void => void errors.add(toSyncErrorCode(error));

  await syncProjects({ ...options, run, reportProgress, reportError }).catch(reportError);
  if (errors.size > 0) await store.syncLogs.logErrors(run, [...errors]).catch(reportError);
  return { errors: [...errors] };
}

async function acceptPackVersion(
  options: SyncEngineOptions,
  id: string,
  version: number,
): Promise<void> {
  const project = await unwrapResponse(
    options.api.POST("/projects/{id}/pack-version", {
      params: { path: { id } },
      body: { version },
    }),
  );
  assertApiResponse(project?.id === id, "POST /projects/{id}/pack-version");
  await downloadPacks(options, project.packId, [project.packVersion]);
  await options.store.projects.saveProject(project);
}
