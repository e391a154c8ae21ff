import type { Clock } from "@rockhead/client-core/platform";
import type { GpsFix } from "@rockhead/domain/coordinates";
import type {
  PositionPermission,
  PositionProvider,
} from "@rockhead/mobile/src/services/position-provider";

type FakePosition = Omit<GpsFix, "timestampMs">;

export interface FakePositionProvider extends PositionProvider {
  setPermission(permission: PositionPermission): void;
  /** Active watches receive `position` at once, then every second. Null simulates no signal. */
  setPosition(position: FakePosition | null): void;
  getWatchCount(): number;
}

const DEFAULT_POSITION: FakePosition = { lat: 53.7945, lon: -1.5476, accuracyM: 3.5 };
const FIX_INTERVAL_MS = 1_000;

/** Starts with permission granted and an accurate position. `clock` supplies the timestamps. */
export function createFakePositionProvider(
  clock: Clock = { getCurrentTime: () => new Date() },
): FakePositionProvider {
  const fixEmitters = new Set<() => void>();
  let permission: PositionPermission = "granted";
  let position: FakePosition | null = DEFAULT_POSITION;

  function readFix(): GpsFix | null {
    if (!position || permission === "denied" || permission === "servicesOff") return null;
    return { ...position, timestampMs: clock.getCurrentTime().getTime() };
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    getRecentFix: async () => readFix(),
    watchFixes(onFix) {
      function emitFix(): void {
        const fix = readFix();
        if (fix) onFix(fix);
      }
      const timer = setInterval(emitFix, FIX_INTERVAL_MS);
      fixEmitters.add(emitFix);
      return () => {
        clearInterval(timer);
        fixEmitters.delete(emitFix);
      };
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPosition(nextPosition) {
      position = nextPosition;
      fixEmitters.forEach((emitFix) => emitFix());
    },
    getWatchCount: () => fixEmitters.size,
  };
}
