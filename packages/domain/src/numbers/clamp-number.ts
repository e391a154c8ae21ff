/** `max` takes precedence if it is less than `min`. A worklet, so gestures can call it on the UI thread. */
export function clampNumber(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}
