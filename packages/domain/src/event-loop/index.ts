/** Resolves in a later macrotask, so pending touches, renders and outgoing requests run first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
