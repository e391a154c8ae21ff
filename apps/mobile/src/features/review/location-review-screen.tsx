import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListCell } from "@rockhead/ui/list-group";
import { usePaneCount } from "@rockhead/ui/pane-count";
import { useLocalSearchParams } from "expo-router";
import Check from "lucide-react-native/icons/check";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { DetailFrame, DetailLoader } from "../../components/list-detail";
import { describeLocationKind } from "../../presentation/locations";
import { useCommand } from "../../queries/use-command";
import { useLocalQuery } from "../../queries/use-local-query";
import { useServices, useSettings } from "../../services/app-context";
import { useIsAdmin, useSession } from "../../services/session-context";
import { IssueRow } from "./components/issue-row";
import { LogPreview } from "./components/log-preview";
import { ReviewSummary } from "./components/review-summary";
import { readLocationReview, type ScopedReview } from "./read-reviews";

export function LocationReviewScreen(): ReactElement {
  const { locationId } = useLocalSearchParams<{ locationId: string }>();
  return <LocationReviewDetail locationId={locationId} />;
}

export function LocationReviewDetail({
  locationId,
}: {
  readonly locationId: string;
}): ReactElement {
  const { depthUnit } = useSettings();
  const isAdmin = useIsAdmin();
  const query = useLocalQuery(["locationReview", locationId, depthUnit], (store) =>
    readLocationReview(store, locationId, depthUnit),
  );

  return (
    <DetailLoader
      title="Review"
      query={query}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No longer here"
          message="This location has been deleted or merged, or you’re no longer on its project."
        />
      }
    >
      {(scope) => (
        <DetailFrame
          title={scope.review.location.locId}
          subtitle={describeLocationKind(scope.review.location, scope.pack)}
          actions={isAdmin && <ReviewMarkButton review={scope.review} />}
        >
          <ReviewBody scope={scope} />
        </DetailFrame>
      )}
    </DetailLoader>
  );
}

function ReviewBody({ scope }: { readonly scope: ScopedReview }): ReactElement {
  const { issues, recordCount } = scope.review;
  const showsLog = usePaneCount() === 3 && recordCount > 0;
  return (
    <View className="flex-1 flex-row">
      <FlatList
        data={issues}
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={issues.length}>
            <IssueRow issue={item} scope={scope} />
          </ListCell>
        )}
        ListHeaderComponent={<ReviewSummary scope={scope} />}
        className="flex-1"
        contentContainerClassName="px-4 pb-safe-offset-6"
      />
      {showsLog && <LogPreview scope={scope} />}
    </View>
  );
}

function ReviewMarkButton({
  review: { location, isReviewed },
}: Pick<ScopedReview, "review">): ReactElement {
  const { store, user } = useSession();
  const { clock, haptics } = useServices();
  const toggle = useCommand(async () => {
    const mark = isReviewed
      ? { reviewedAt: null, reviewedBy: null }
      : { reviewedAt: clock.getCurrentTime().toISOString(), reviewedBy: user.id };
    await store.saveChanges([
      { rowType: "location", before: location, after: { ...location, ...mark } },
    ]);
    haptics.signalSuccess();
  });
  return (
    <Button
      label={isReviewed ? "Clear review mark" : "Mark reviewed"}
      icon={isReviewed ? undefined : Check}
      variant={isReviewed ? "outline" : "primary"}
      isBusy={toggle.isPending}
      onPress={() => toggle.mutate()}
      className="flex-1"
    />
  );
}
