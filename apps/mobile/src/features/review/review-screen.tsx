import { formatCount } from "@rockhead/domain/numbers";
import { EmptyState } from "@rockhead/ui/empty-state";
import { IconButton } from "@rockhead/ui/icon-button";
import { ProgressBar } from "@rockhead/ui/progress-bar";
import { Screen } from "@rockhead/ui/screen";
import { SearchField } from "@rockhead/ui/search-field";
import { Text } from "@rockhead/ui/text";
import { useLocalSearchParams } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FilterChips } from "../../components/filter-chips";
import { ScreenLoader } from "../../components/screen-loader";
import { joinDetails } from "../../presentation/details";
import { useManualSync } from "../../queries/use-sync";
import { navigateBack } from "../../services/navigate-back";
import { ReviewList } from "./components/review-list";
import type { ProjectReview } from "./read-reviews";
import { useProjectReview, useReviewController } from "./use-review-controller";

export function ReviewScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ScreenLoader title="Review" query={useProjectReview(projectId)}>
      {(projectReview) =>
        projectReview.project.locationCount > 0 ? (
          <Review projectReview={projectReview} />
        ) : (
          <EmptyReview />
        )
      }
    </ScreenLoader>
  );
}

function Review({ projectReview }: { readonly projectReview: ProjectReview }): ReactElement {
  const { project, reviews, uncheckedCount } = projectReview;
  const controller = useReviewController(projectReview);
  const { filters, updateFilters } = controller;
  const isSearching = filters.searchText !== undefined;
  const reviewedCount = reviews.filter(({ isReviewed }) => isReviewed).length;

  return (
    <Screen
      title="Review"
      subtitle={joinDetails(
        project.code,
        `${reviewedCount} of ${formatCount(project.locationCount, "location")} reviewed`,
      )}
      onBack={navigateBack}
      headerActions={
        <IconButton
          label={isSearching ? "Close search" : "Search"}
          icon={isSearching ? SearchX : Search}
          onPress={() => updateFilters({ searchText: isSearching ? undefined : "" })}
        />
      }
    >
      <View className="gap-2 px-4 pb-2">
        {isSearching && (
          <SearchField
            label="Search by ID"
            value={filters.searchText ?? ""}
            onChangeText={(searchText) => updateFilters({ searchText })}
            autoFocus
          />
        )}
        <FilterChips
          menus={controller.filterMenus}
          values={filters}
          onChange={(key, value) => updateFilters({ [key]: value })}
        />
        {uncheckedCount > 0 && (
          <View className="gap-1 p-1">
            <ProgressBar
              label="Locations checked"
              value={project.locationCount - uncheckedCount}
              total={project.locationCount}
            />
            <Text variant="secondary">{`Checking ${formatCount(uncheckedCount, "more location")}…`}</Text>
          </View>
        )}
      </View>
      {(controller.matches.length > 0 || uncheckedCount === 0) && (
        <ReviewList project={project} controller={controller} />
      )}
    </Screen>
  );
}

function EmptyReview(): ReactElement {
  const manualSync = useManualSync();
  return (
    <Screen title="Review" onBack={navigateBack}>
      <EmptyState
        icon={ClipboardCheck}
        title="Nothing to review yet"
        message="Locations appear here as the crews sync them."
        action={{ label: "Sync", isBusy: manualSync.isPending, onPress: () => manualSync.mutate() }}
      />
    </Screen>
  );
}
