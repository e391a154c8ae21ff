import { QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { createQueryClient } from "./queries/query-client";
import { routeContext } from "./route-context";
import { AppContext, createAppContextValue } from "./services/app-context";
import type { Services } from "./services/services";

export function AppRoot({ services }: { readonly services: Services }): ReactElement {
  const [app] = useState(() => createAppContextValue(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    void app.sessionManager.restoreSession();
    return () => void app.sessionManager.close();
  }, [app]);

  return (
    <AppContext value={app}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={routeContext} />
      </QueryClientProvider>
    </AppContext>
  );
}
