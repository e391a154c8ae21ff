import { yieldToEventLoop } from "@rockhead/domain/event-loop";

/** Lets a request that was just issued leave the device before long synchronous work starts. */
export function yieldToNetwork(): Promise<void> {
  return yieldToEventLoop();
}

/** Marks the rejection of `promise` as handled, for a result that may never be awaited. */
export function suppressUnhandledRejection<Result>(promise: Promise<Result>): Promise<Result> {
  promise.catch(() => undefined);
  return promise;
}
