import type { LocationSummary } from "@rockhead/client-core/storage";
import { Badge } from "@rockhead/ui/badge";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { QueryBoundary } from "../../../components/query-boundary";
import { describeDepthProgress, LOCATION_STATUS_BADGES } from "../../../presentation/locations";
import { useLocalQuery } from "../../../queries/use-local-query";
import { useSettings } from "../../../services/app-context";
import { readLocationShortcuts } from "../read-location-shortcuts";
import { DepthBar } from "./depth-bar";

export function LocationShortcuts({
  projectId,
}: {
  readonly projectId: string;
}): ReactElement | null {
  const query = useLocalQuery(["locationShortcuts", projectId], (store) =>
    readLocationShortcuts(store, projectId),
  );
  // A covered screen does not read, so its spinner would never stop.
  if (query.isPending && !query.isFetching) return null;
  return (
    <QueryBoundary query={query}>
      {(summaries) =>
        summaries.map((summary) => <ShortcutRow key={summary.location.id} summary={summary} />)
      }
    </QueryBoundary>
  );
}

function ShortcutRow({ summary }: { readonly summary: LocationSummary }): ReactElement {
  const { location, loggedDepth } = summary;
  const { depthUnit } = useSettings();
  return (
    <Pressable
      onPress={() => router.push(`/locations/${location.id}`)}
      className="gap-2 border-t border-border px-4 pt-3 pb-4"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="max-w-full">
            {location.locId}
          </Text>
          <Text variant="secondary">
            {describeDepthProgress(loggedDepth, location.plannedDepth, depthUnit)}
          </Text>
        </View>
        <Badge {...LOCATION_STATUS_BADGES[location.status]} />
      </View>
      <DepthBar summary={summary} />
    </Pressable>
  );
}
