export type RunSerially = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Each `task` starts after the previous one has settled, whether or not that one failed. */
export function createSerialExecutor(): RunSerially {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };
}

/**
 * Each call resolves with a run of `task` that started after the call. Calls made during one run
 * share the next.
 */
export function coalesceCalls<Result>(
  task: () => Promise<Result>,
  runSerially: RunSerially = createSerialExecutor(),
): () => Promise<Result> {
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= runSerially(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
