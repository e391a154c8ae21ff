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
