import type { Conflict } from "@rockhead/api-client";
import { Badge, type BadgeProps } from "@rockhead/ui/badge";
import { Text } from "@rockhead/ui/text";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { describeEdit, getAuthorName } from "../../../presentation/authors";
import {
  type FieldDifference,
  listFieldDifferences,
} from "../../../presentation/field-differences";
import type { RowSubject } from "../../../queries/row-subject";
import { useSettings } from "../../../services/app-context";
import { useToday } from "../../../services/use-today";

const KEPT_BADGE: BadgeProps = { label: "Kept", tone: "success", icon: Check };
const RESTORED_BADGE: BadgeProps = { ...KEPT_BADGE, label: "Restored" };
const REPLACED_BADGE: BadgeProps = { label: "Replaced" };

export interface ConflictProps {
  readonly conflict: Conflict;
  readonly subject: RowSubject;
}

interface SideValuesProps {
  readonly badge: BadgeProps;
  readonly editText: string;
  readonly differences: readonly FieldDifference[];
  readonly textKey: "beforeText" | "afterText";
}

export function ConflictComparison({
  conflict,
  subject,
  isRestored,
}: ConflictProps & { readonly isRestored: boolean }): ReactElement {
  const { depthUnit } = useSettings();
  const today = useToday();
  const { winner, loser } = conflict;
  const { project } = subject;
  const winnerName = getAuthorName(project, winner.userId);
  const loserName = getAuthorName(project, loser.userId);

  if (conflict.isOpen)
    return <Text>{`${winnerName} and ${loserName} saved different positions.`}</Text>;
  if (conflict.kind === "delete") {
    return (
      <Text>{`${loserName} deleted this while ${winnerName} was working on it, so it was kept.`}</Text>
    );
  }
  const differences = listFieldDifferences(loser.fields, winner.fields, { ...subject, depthUnit });
  return (
    <View className="flex-row flex-wrap gap-2">
      <SideValues
        badge={isRestored ? REPLACED_BADGE : KEPT_BADGE}
        editText={describeEdit(project, winner, today)}
        differences={differences}
        textKey="afterText"
      />
      <SideValues
        badge={isRestored ? RESTORED_BADGE : REPLACED_BADGE}
        editText={describeEdit(project, loser, today)}
        differences={differences}
        textKey="beforeText"
      />
    </View>
  );
}

function SideValues({ badge, editText, differences, textKey }: SideValuesProps): ReactElement {
  return (
    <View className="shrink grow basis-64 gap-2 rounded-xl border border-border p-3">
      <View className="flex-row items-center justify-between gap-2">
        <Badge {...badge} />
        <Text variant="secondary" className="shrink text-right">
          {editText}
        </Text>
      </View>
      {differences.map((difference) => (
        <View key={difference.path}>
          <Text variant="label">{difference.label}</Text>
          <Text>{difference[textKey] ?? "Left blank"}</Text>
        </View>
      ))}
    </View>
  );
}
