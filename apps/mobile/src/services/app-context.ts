import { createPrinterPairing, type PrinterPairing } from "@rockhead/client-core/printing";
import {
  createSessionManager,
  type SessionManager,
  type SessionState,
} from "@rockhead/client-core/session";
import { createContext, use } from "react";
import { type StoreApi, useStore } from "zustand";

import type { Services } from "./services";
import { createSessionServicesState, type SessionServices } from "./session-services";
import { createSettingsState, type Settings } from "./settings";

interface AppContextValue {
  readonly services: Services;
  readonly sessionManager: SessionManager;
  readonly settings: StoreApi<Settings>;
  readonly printerPairing: PrinterPairing;
  readonly sessionServices: StoreApi<SessionServices | null>;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function createAppContextValue(services: Services): AppContextValue {
  const dependencies = {
    services,
    sessionManager: createSessionManager({ ...services, automaticSync: services }),
    settings: createSettingsState(services.settingsStore),
    printerPairing: createPrinterPairing(services.labelPrinter, services.settingsStore),
  };
  // After a failed read the app shows no paired printer, and labels stay queued.
  dependencies.printerPairing.restorePairing().catch(() => undefined);
  return { ...dependencies, sessionServices: createSessionServicesState(dependencies) };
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

export function useSessionServicesState(): SessionServices | null {
  return useStore(useAppContext().sessionServices);
}

export function usePrinterPairing(): PrinterPairing {
  return useAppContext().printerPairing;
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
