import type { Unsubscribe } from "@rockhead/client-core/platform";
import type { GpsFix } from "@rockhead/domain/coordinates";

/** With `approximate`, fixes arrive but can be kilometres out. */
export type PositionPermission = "granted" | "approximate" | "denied" | "servicesOff";

export interface PositionProvider {
  /** Never prompts. A permission that has not been requested yet is `denied`. */
  getPermission(): Promise<PositionPermission>;
  /** Shows the system's prompt if the system still allows it. */
  requestPermission(): Promise<PositionPermission>;
  /** Reports about one fix a second. Needs permission. */
  watchFixes(onFix: (fix: GpsFix) => void, onError: (error: Error) => void): Unsubscribe;
  /** The system's cached fix if it is recent, or else null. Never prompts, waits or rejects. */
  getRecentFix(): Promise<GpsFix | null>;
}
