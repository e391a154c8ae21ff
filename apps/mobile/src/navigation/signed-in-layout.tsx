import type { ActiveSession } from "@rockhead/client-core/session";
import { OverlayHost } from "@rockhead/ui/overlay-host";
import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";

import { createQueryClient } from "../queries/query-client";
import { refreshQueriesOnChange } from "../queries/use-local-query";
import { useSessionServicesState, useSessionState } from "../services/app-context";
import { SessionContext } from "../services/session-context";
import { type SessionServices, SessionServicesContext } from "../services/session-services";

export function SignedInLayout(): ReactElement | null {
  const state = useSessionState();
  const sessionServices = useSessionServicesState();
  if (state.status !== "signedIn" || !sessionServices) return null;

  const { user } = state.session;
  return (
    // The key gives each user of a shared device a new query cache.
    <SessionProviders key={user.id} session={state.session} sessionServices={sessionServices}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={user.role === "admin"}>
          <Stack.Screen name="(admin)" />
        </Stack.Protected>
      </Stack>
    </SessionProviders>
  );
}

interface SessionProvidersProps extends PropsWithChildren {
  readonly session: ActiveSession;
  readonly sessionServices: SessionServices;
}

function SessionProviders({
  session,
  sessionServices,
  children,
}: SessionProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => refreshQueriesOnChange(session.store, queryClient), [session.store, queryClient]);

  return (
    <SessionContext value={session}>
      <SessionServicesContext value={sessionServices}>
        <QueryClientProvider client={queryClient}>
          <OverlayHost>{children}</OverlayHost>
        </QueryClientProvider>
      </SessionServicesContext>
    </SessionContext>
  );
}
