/** Lets a request that was just issued leave the device before long synchronous work starts. */
export function yieldToNetwork(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Marks the rejection of `promise` as handled, for a result that may never be awaited. */
export function suppressUnhandledRejection<Result>(promise: Promise<Result>): Promise<Result> {
  promise.catch(() => undefined);
  return promise;
}
