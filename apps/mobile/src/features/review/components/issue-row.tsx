import type { ReviewIssue } from "@rockhead/domain/review";
import { findRecordTable } from "@rockhead/domain/tables";
import { Icon } from "@rockhead/ui/icon";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { openRowEditor } from "../../../components/open-row-editor";
import { getRowName } from "../../../presentation/row-names";
import type { ScopedReview } from "../read-reviews";
import { SEVERITY_ICONS } from "../review-presentation";

interface IssueRowProps {
  readonly issue: ReviewIssue;
  readonly scope: ScopedReview;
}

export function IssueRow({
  issue: { kind, severity, message, reason, record },
  scope,
}: IssueRowProps): ReactElement {
  const { review, depthUnit, positionConflictId } = scope;
  const table = record && findRecordTable(scope, record);

  function openSubject(): void {
    if (kind === "position" && positionConflictId) router.push(`/conflicts/${positionConflictId}`);
    else openRowEditor(record ?? review.location);
  }

  return (
    <Pressable onPress={openSubject} className="min-h-16 flex-row items-center gap-3 px-4 py-2.5">
      <Icon glyph={SEVERITY_ICONS[severity]} color={severity} />
      <View className="flex-1">
        <Text variant="strong">
          {record ? getRowName({ record, table }, depthUnit) : "Location"}
        </Text>
        <Text variant="secondary">{message}</Text>
        {reason !== undefined && (
          <Text variant="label" color="foreground">{`Overridden: ${reason}`}</Text>
        )}
      </View>
      <Icon glyph={ChevronRight} size={20} color="muted-foreground" />
    </Pressable>
  );
}
