import { yieldToEventLoop } from "@rockhead/domain/event-loop";

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const TIME_SLICE_MS = 40;

/** Visits `items` in order. After each time slice, reports progress and yields to the event loop. */
export async function forEachWithProgress<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  let sliceEndTime = Date.now() + TIME_SLICE_MS;
  let visitedCount = 0;
  for (const item of items) {
    const pendingVisit = visitItem(item, visitedCount);
    if (pendingVisit) await pendingVisit;
    visitedCount += 1;
    if (Date.now() >= sliceEndTime) {
      onProgress?.(visitedCount / items.length);
      await yieldToEventLoop();
      sliceEndTime = Date.now() + TIME_SLICE_MS;
    }
  }
  onProgress?.(1);
}

/** Returns a listener for one phase, which covers `start` to `end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start * (1 - fraction) + end * fraction);
}
