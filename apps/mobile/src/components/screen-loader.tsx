import { EmptyState } from "@rockhead/ui/empty-state";
import { Screen } from "@rockhead/ui/screen";
import type { UseQueryResult } from "@tanstack/react-query";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { navigateBack } from "../services/navigate-back";
import { QueryBoundary } from "./query-boundary";

interface ScreenLoaderProps<Data> {
  /** Shown until `children` renders its own `Screen`. */
  readonly title: string;
  /** Null data means that the screen's subject is gone. */
  readonly query: UseQueryResult<Data | null>;
  readonly children: (data: Data) => ReactNode;
}

export function ScreenLoader<Data>({ title, query, children }: ScreenLoaderProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <Screen title={title} onBack={navigateBack}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="Not on this device"
            message="It has been deleted, hasn’t synced yet, or belongs to a project you’re not on."
            action={{ label: "Go back", onPress: navigateBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
