import { CardGrid } from "@rockhead/ui/card-grid";
import { EmptyState } from "@rockhead/ui/empty-state";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import SearchX from "lucide-react-native/icons/search-x";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { QueryBoundary } from "../../../components/query-boundary";
import type { ProjectScope } from "../../../queries/scopes";
import type { LocationListController } from "../use-location-list-controller";
import { LocationCard } from "./location-card";

interface LocationListProps {
  readonly scope: ProjectScope;
  readonly controller: LocationListController;
}

export function LocationList({
  scope: { project, pack },
  controller,
}: LocationListProps): ReactElement {
  if (project.locationCount === 0) {
    return (
      <ListEmptyState
        icon={MapPin}
        title="No locations yet"
        message="Add the first hole, or bring in the planned ones from a CSV or AGS file."
        action={{
          label: "Import locations",
          onPress: () => router.push(`/projects/${project.id}/import`),
        }}
      />
    );
  }
  return (
    <QueryBoundary query={controller.summaries.query}>
      {({ rows }) =>
        rows.length > 0 ? (
          <CardGrid
            {...controller.summaries.listProps}
            items={rows}
            getKey={({ location }) => location.id}
            renderCard={(summary) => <LocationCard summary={summary} pack={pack} />}
          />
        ) : (
          <ListEmptyState
            icon={SearchX}
            title="No locations match"
            message="Try another ID or fewer filters."
            action={{ label: "Show all", onPress: controller.clearFilters }}
          />
        )
      }
    </QueryBoundary>
  );
}

/** Ends above the floating Add location button, which would otherwise cover its action. */
function ListEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <View className="flex-1 pb-18">
      <EmptyState {...props} />
    </View>
  );
}
