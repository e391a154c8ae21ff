import type { ProgressListener } from "@rockhead/formats/progress";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

export interface TaskProgress {
  /** From 0 to 1. */
  readonly fraction: number;
  readonly cancelTask: () => void;
}

export interface ProgressTask<Input, Result> {
  /** Null unless the task is running. */
  readonly progress: TaskProgress | null;
  readonly input: Input | undefined;
  readonly result: Result | undefined;
  readonly error: Error | null;
  readonly startTask: (input: Input) => void;
  /** Stops a running task, and clears the result and the error. */
  readonly resetTask: () => void;
}

/**
 * Long work with progress. After a reset, a restart or an unmount, the run's next call of
 * `onProgress` throws, which ends it.
 */
export function useProgressTask<Input, Result>(
  runTask: (input: Input, onProgress: ProgressListener) => Promise<Result>,
): ProgressTask<Input, Result> {
  const [fraction, setFraction] = useState(0);
  const activeRunRef = useRef<symbol | null>(null);
  const mutation = useMutation({
    mutationFn: (input: Input) => {
      const runId = Symbol();
      activeRunRef.current = runId;
      return runTask(input, (completedFraction) => {
        if (activeRunRef.current !== runId) throw new Error("The task was cancelled");
        setFraction(completedFraction);
      });
    },
  });

  useEffect(
    () => () => {
      activeRunRef.current = null;
    },
    [],
  );

  function startTask(input: Input): void {
    setFraction(0);
    mutation.mutate(input);
  }

  function resetTask(): void {
    activeRunRef.current = null;
    mutation.reset();
  }

  return {
    progress: mutation.isPending ? { fraction, cancelTask: resetTask } : null,
    input: mutation.variables,
    result: mutation.data,
    error: mutation.error,
    startTask,
    resetTask,
  };
}
