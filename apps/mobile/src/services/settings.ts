import type { KeyValueStore } from "@rockhead/client-core/platform";
import { DEFAULT_LABEL_SIZE, type LabelSize } from "@rockhead/domain/labels";
import type { DepthUnit } from "@rockhead/domain/units";
import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Preferences of the device, shared by everyone who signs in on it. */
export interface Settings {
  readonly depthUnit: DepthUnit;
  readonly labelSize: LabelSize;
  readonly isAutoPrintOn: boolean;
  readonly theme: "system" | "light" | "dark";
}

const DEFAULT_SETTINGS: Settings = {
  depthUnit: "m",
  labelSize: DEFAULT_LABEL_SIZE,
  isAutoPrintOn: true,
  theme: "system",
};

export function createSettingsState(storage: KeyValueStore): StoreApi<Settings> {
  return createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: "settings",
      storage: createJSONStorage(() => storage),
    }),
  );
}
