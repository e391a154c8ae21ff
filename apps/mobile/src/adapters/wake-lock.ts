import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { WakeLock } from "../services/services";

// Android rejects both calls once its activity has gone, and the lock has then gone with it.
export const wakeLock: WakeLock = {
  acquire: (tag) => void activateKeepAwakeAsync(tag).catch(() => undefined),
  release: (tag) => void deactivateKeepAwake(tag).catch(() => undefined),
};
