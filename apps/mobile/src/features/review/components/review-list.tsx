import type { Project } from "@rockhead/api-client";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListCell } from "@rockhead/ui/list-group";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { ListDetailLayout } from "../../../components/list-detail";
import { LocationReviewDetail } from "../location-review-screen";
import type { ReviewController } from "../use-review-controller";
import { ReviewRow } from "./review-row";

interface ReviewListProps {
  readonly project: Project;
  readonly controller: ReviewController;
}

export function ReviewList({ project, controller }: ReviewListProps): ReactElement {
  const { matches, selectedLocationId } = controller;
  if (matches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No locations match"
        message="Try another ID or fewer filters."
        action={{ label: "Show all", onPress: controller.clearFilters }}
      />
    );
  }
  return (
    <View className="flex-1 md:pb-safe">
      <ListDetailLayout
        detail={
          selectedLocationId !== undefined && (
            <LocationReviewDetail key={selectedLocationId} locationId={selectedLocationId} />
          )
        }
      >
        <FlatList
          data={matches}
          keyExtractor={({ location }) => location.id}
          renderItem={({ item, index }) => (
            <ListCell index={index} rowCount={matches.length}>
              <ReviewRow
                review={item}
                project={project}
                isSelected={item.location.id === selectedLocationId}
                onPress={() => controller.openLocation(item.location.id)}
              />
            </ListCell>
          )}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerClassName="px-4 pb-safe-offset-4"
        />
      </ListDetailLayout>
    </View>
  );
}
