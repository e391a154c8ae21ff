type Cleanup = () => Promise<void>;

export interface CleanupStack {
  addCleanup(cleanup: Cleanup): void;
  /** Runs each cleanup once, the most recently added first, even if an earlier one fails. */
  runCleanups(): Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];

  async function runCleanups(): Promise<void> {
    await cleanups.pop()?.().finally(runCleanups);
  }

  return { addCleanup: (cleanup) => void cleanups.push(cleanup), runCleanups };
}
