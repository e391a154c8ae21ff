/** Well above the 500 ms at which the camera repeats a detection. */
const RELEASE_DELAY_MS = 2000;

/** Records one detection, and returns whether it is a new scan. */
type AcceptDetection = (barcode: string, timestampMs: number) => boolean;

/** Accepts each barcode once, and again only after it has been out of view. */
export function createRepeatLatch(): AcceptDetection {
  const lastTimestampsByBarcode = new Map<string, number>();
  return (barcode, timestampMs) => {
    const lastTimestampMs = lastTimestampsByBarcode.get(barcode) ?? -Infinity;
    lastTimestampsByBarcode.set(barcode, timestampMs);
    return timestampMs - lastTimestampMs >= RELEASE_DELAY_MS;
  };
}
