import type { Project } from "@rockhead/api-client";
import { formatCount } from "@rockhead/domain/numbers";
import type { LocationReview } from "@rockhead/domain/review";
import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { Icon } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { describeEdit } from "../../../presentation/authors";
import { joinDetails } from "../../../presentation/details";
import { LOCATION_STATUS_BADGES } from "../../../presentation/locations";
import { useToday } from "../../../services/use-today";
import { listIssueBadges } from "../review-presentation";

const REVIEWED_BADGE: BadgeProps = { label: "Reviewed", tone: "success", icon: Check };

interface ReviewRowProps {
  readonly review: LocationReview;
  readonly project: Project;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function ReviewRow({ review, project, isSelected, onPress }: ReviewRowProps): ReactElement {
  const today = useToday();
  const { location, recordCount } = review;
  const [latestContribution] = review.contributions;
  const badges = [
    ...(review.isReviewed ? [REVIEWED_BADGE] : []),
    ...listIssueBadges(review.issues),
  ];

  return (
    <Pressable
      onPress={() => onPress()}
      className={`flex-row items-center gap-2 px-4 py-3 ${isSelected ? "bg-primary-soft" : ""}`}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="heading" className="shrink">
            {location.locId}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              LOCATION_STATUS_BADGES[location.status].label,
              recordCount > 0 && formatCount(recordCount, "record"),
            )}
          </Text>
        </View>
        <Text variant="secondary">
          {latestContribution
            ? describeEdit(project, latestContribution, today)
            : "Nothing logged yet"}
        </Text>
        {badges.length > 0 && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
      <Icon glyph={ChevronRight} size={20} color="muted-foreground" />
    </Pressable>
  );
}
