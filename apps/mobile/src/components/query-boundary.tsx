import { ConnectionError } from "@rockhead/api-client";
import { EmptyState } from "@rockhead/ui/empty-state";
import { Spinner } from "@rockhead/ui/spinner";
import type { UseQueryResult } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { describeError } from "../presentation/error-messages";

interface QueryBoundaryProps<Data> {
  readonly query: UseQueryResult<Data>;
  readonly children: (data: Data) => ReactNode;
}

/** Renders the loading, offline and error states of `query`, and `children` once it has data. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) {
    return (
      <View testID="loading-state" className="grow items-center justify-center p-8">
        <Spinner size="large" />
      </View>
    );
  }
  const isOffline = query.error instanceof ConnectionError;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={isOffline ? "This needs a connection" : "Couldn’t load this"}
      message={describeError(query.error)}
      action={{ label: "Try again", onPress: () => void query.refetch() }}
    />
  );
}
