import type { Conflict, HistoryEntry } from "@rockhead/api-client";
import { Badge } from "@rockhead/ui/badge";
import { Card } from "@rockhead/ui/card";
import { Text } from "@rockhead/ui/text";
import GitMerge from "lucide-react-native/icons/git-merge";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FieldDifferenceRow } from "../../../components/field-difference-row";
import { getAuthorName } from "../../../presentation/authors";
import { formatDayAndTime } from "../../../presentation/dates";
import type { RowSubject } from "../../../queries/row-subject";
import { useSettings } from "../../../services/app-context";
import { useToday } from "../../../services/use-today";
import { summarizeEntry } from "../history-presentation";

interface EntryCardProps {
  readonly entry: HistoryEntry;
  readonly subject: RowSubject;
  readonly conflicts: readonly Conflict[];
}

export function EntryCard({ entry, subject, conflicts }: EntryCardProps): ReactElement {
  const today = useToday();
  const { depthUnit } = useSettings();
  const { actionLabel, differences } = summarizeEntry(entry, conflicts, { ...subject, depthUnit });

  return (
    <Card className="gap-3 md:flex-row md:gap-6">
      <View className="flex-row items-start gap-2 md:w-72">
        <View className="flex-1">
          <Text variant="subheading">{getAuthorName(subject.project, entry.userId)}</Text>
          <Text variant="secondary">{formatDayAndTime(entry.editedAt, today)}</Text>
        </View>
        <Badge label={actionLabel} tone={entry.isCreation ? "success" : "neutral"} />
      </View>
      {differences.length > 0 && (
        <View className="gap-3 border-t border-border pt-3 md:flex-1 md:border-t-0 md:border-l md:pt-0 md:pl-6">
          {differences.map((difference) => (
            <FieldDifferenceRow key={difference.path} difference={difference}>
              {difference.conflictLabel !== null && (
                <View className="mt-1.5 items-start">
                  <Badge label={difference.conflictLabel} tone="info" icon={GitMerge} />
                </View>
              )}
            </FieldDifferenceRow>
          ))}
        </View>
      )}
    </Card>
  );
}
