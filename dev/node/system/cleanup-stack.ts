type Cleanup = () => Promise<void>;

export interface CleanupStack {
  addCleanup(cleanup: Cleanup): void;
  /**
   * Runs the cleanups, the most recently added first, even if an earlier one fails.
   * A second call waits for the first.
   */
  runCleanups(): Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];
  let completion: Promise<void> | undefined;

  async function runRemainingCleanups(): Promise<void> {
    await cleanups.pop()?.().finally(runRemainingCleanups);
  }

  return {
    addCleanup: (cleanup) => void cleanups.push(cleanup),
    runCleanups: () => (completion ??= runRemainingCleanups()),
  };
}
