import type { ActiveSession } from "@rockhead/client-core/session";
import { createContext, use } from "react";

export const SessionContext = createContext<ActiveSession | null>(null);

/** The signed-in user with their local store, API client and sync engine. */
export function useSession(): ActiveSession {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a route under app/(signed-in)");
  return session;
}

export function useIsAdmin(): boolean {
  return useSession().user.role === "admin";
}
