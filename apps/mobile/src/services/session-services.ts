import {
  createPhotoLibrary,
  type PhotoLibrary,
  type PhotoUploader,
  startPhotoUploader,
} from "@rockhead/client-core/photos";
import {
  type PrinterPairing,
  type PrintQueue,
  startPrintQueue,
} from "@rockhead/client-core/printing";
import type { ActiveSession, SessionManager, SessionState } from "@rockhead/client-core/session";
import { buildLabelContent } from "@rockhead/domain/labels";
import { renderLabel } from "@rockhead/formats/zpl";
import { createContext, use } from "react";
import { createStore, type StoreApi } from "zustand";

import type { Services } from "./services";
import type { Settings } from "./settings";

/** The services that combine the signed-in user's data with the device's hardware. */
export interface SessionServices {
  readonly photoLibrary: PhotoLibrary;
  readonly photoUploader: PhotoUploader;
  readonly printQueue: PrintQueue;
  stop(): void;
}

interface SessionDependencies {
  readonly services: Services;
  readonly sessionManager: SessionManager;
  readonly settings: StoreApi<Settings>;
  readonly printerPairing: PrinterPairing;
}

export const SessionServicesContext = createContext<SessionServices | null>(null);

export function useSessionServices(): SessionServices {
  const sessionServices = use(SessionServicesContext);
  if (!sessionServices)
    throw new Error("useSessionServices requires a route under app/(signed-in)");
  return sessionServices;
}

/** Starts the services when a session opens and stops them when it ends. Null in between. */
export function createSessionServicesState(
  dependencies: SessionDependencies,
): StoreApi<SessionServices | null> {
  const state = createStore<SessionServices | null>(() => null);
  dependencies.sessionManager.state.subscribe((current, previous) => {
    const session = findSession(current);
    if (session?.store === findSession(previous)?.store) return;
    state.getState()?.stop();
    state.setState(session && startSessionServices(session, dependencies), true);
  });
  return state;
}

function findSession(state: SessionState): ActiveSession | null {
  return state.status === "signedIn" ? state.session : null;
}

function startSessionServices(
  { api, store, sync, user }: ActiveSession,
  { services, settings, printerPairing }: SessionDependencies,
): SessionServices {
  const photoUploader = startPhotoUploader({ api, store, sync, fileStore: services.fileStore });
  const printQueue = startPrintQueue({
    store,
    printer: services.labelPrinter,
    pairing: printerPairing,
    clock: services.clock,
    renderLabel(source) {
      const { depthUnit, labelSize } = settings.getState();
      return renderLabel(buildLabelContent(source, depthUnit), labelSize);
    },
  });
  const unsubscribeFromSettings = settings.subscribe((current, previous) => {
    // A barcode that was too long for the previous size may fit now.
    if (current.labelSize !== previous.labelSize) void printQueue.printJobs();
  });

  return {
    photoLibrary: createPhotoLibrary({ ...services, api, store, userId: user.id }),
    photoUploader,
    printQueue,
    stop() {
      unsubscribeFromSettings();
      photoUploader.stop();
      void printQueue.stop();
    },
  };
}
