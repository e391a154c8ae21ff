import { ListGroup, ListTitle } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { Notice } from "@rockhead/ui/notice";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Layers from "lucide-react-native/icons/layers";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { View } from "react-native";

import { describeEdit } from "../../../presentation/authors";
import { useToday } from "../../../services/use-today";
import type { ScopedReview } from "../read-reviews";
import { describeContribution } from "../review-presentation";

interface ReviewSummaryProps {
  readonly scope: ScopedReview;
}

export function ReviewSummary({ scope }: ReviewSummaryProps): ReactElement {
  const today = useToday();
  const { location, contributions, issues } = scope.review;
  const packs = [scope.pack, ...scope.packsByVersion.values()];

  return (
    <View className="gap-4 pb-2">
      <ReviewMarkNotice scope={scope} />
      <ListGroup title="What arrived">
        {contributions.map((contribution) => (
          <ListRow
            key={contribution.userId}
            icon={User}
            title={describeEdit(scope.project, contribution, today)}
            subtitle={describeContribution(contribution, packs)}
          />
        ))}
        <ListRow
          icon={Layers}
          color="primary"
          title="Open the log"
          subtitle={contributions.length === 0 ? "Nothing logged yet" : undefined}
          onPress={() => router.push(`/locations/${location.id}`)}
        />
      </ListGroup>
      {issues.length > 0 ? (
        <ListTitle title="Flags" />
      ) : (
        <ListGroup title="Flags">
          <ListRow
            icon={CircleCheck}
            color="success"
            title="Nothing flagged"
            subtitle="No overrides, overlaps, duplicates, gaps or broken rules."
          />
        </ListGroup>
      )}
    </View>
  );
}

function ReviewMarkNotice({ scope: { project, review } }: ReviewSummaryProps): ReactElement | null {
  const today = useToday();
  const { reviewedAt, reviewedBy } = review.location;
  if (reviewedAt === null || reviewedBy === null) return null;
  if (!review.isReviewed) return <Notice message="Changed on this device since it was reviewed." />;
  const editText = describeEdit(project, { userId: reviewedBy, editedAt: reviewedAt }, today);
  return (
    <Notice tone="success" message={`Reviewed by ${editText}. A later edit clears the mark.`} />
  );
}
