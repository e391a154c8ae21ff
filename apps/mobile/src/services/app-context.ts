import {
  createSessionManager,
  type SessionManager,
  type SessionState,
} from "@rockhead/client-core/session";
import { createContext, use } from "react";
import { type StoreApi, useStore } from "zustand";

import type { Services } from "./services";
import { createSettingsState, type Settings } from "./settings";

interface AppContextValue {
  readonly services: Services;
  readonly sessionManager: SessionManager;
  readonly settings: StoreApi<Settings>;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function createAppContextValue(services: Services): AppContextValue {
  return {
    services,
    sessionManager: createSessionManager({ ...services, automaticSync: services }),
    settings: createSettingsState(services.settingsStore),
  };
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useSessionManager(): SessionManager {
  return useAppContext().sessionManager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().state);
}

export function useSettings(): Settings {
  return useStore(useAppContext().settings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useAppContext().settings.setState;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error("AppContext requires an AppRoot ancestor");
  return value;
}
