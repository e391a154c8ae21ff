import type { Unsubscribe } from "../platform";
import type { LocalStore } from "../storage";
import { createBackoffTimer } from "./backoff";
import { type DeviceMonitors, subscribeToResume } from "./resume-events";
import type { SyncEngine } from "./sync-engine";

const SAVE_DEBOUNCE_MS = 1500;

interface SchedulerOptions extends DeviceMonitors {
  readonly store: LocalStore;
  readonly sync: SyncEngine;
}

/**
 * Syncs now, when the device resumes, shortly after a save, and with backoff while work remains.
 * The reported network state never prevents an attempt: it is often wrong on site.
 */
export function startSyncScheduler(options: SchedulerOptions): Unsubscribe {
  const requestSync = (): void => void options.sync.runSync();
  const subscriptions = [
    syncAfterSaves(options, requestSync),
    syncUntilFinished(options, requestSync),
  ];
  requestSync();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function syncAfterSaves({ store }: SchedulerOptions, requestSync: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe((source) => {
    if (source !== "user") return;
    clearTimeout(timer);
    timer = setTimeout(requestSync, SAVE_DEBOUNCE_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

function syncUntilFinished(options: SchedulerOptions, requestSync: () => void): Unsubscribe {
  const { store, sync } = options;
  const backoff = createBackoffTimer(requestSync);
  // The first attempt on a new network often fails, so it must not inherit a long delay.
  const unsubscribeFromResume = subscribeToResume(options, () => {
    backoff.reset();
    requestSync();
  });
  let isStopped = false;
  const unsubscribeFromResults = sync.subscribeToResults(async ({ errors }) => {
    const needsRetry = errors.length > 0 || (await hasPhotosToUpload(store));
    if (needsRetry && !isStopped) backoff.scheduleRetry();
    else backoff.reset();
  });
  return () => {
    isStopped = true;
    unsubscribeFromResume();
    unsubscribeFromResults();
    backoff.reset();
  };
}

/** A failed read counts as true, so that it is retried. */
function hasPhotosToUpload(store: LocalStore): Promise<boolean> {
  return store.photos.listPhotosToUpload().then(
    (photos) => photos.length > 0,
    () => true,
  );
}
