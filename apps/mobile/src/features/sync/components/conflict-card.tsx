import type { Conflict } from "@rockhead/api-client";
import { type Action, Button } from "@rockhead/ui/button";
import { ListRow } from "@rockhead/ui/list-row";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { View } from "react-native";

import { openRowEditor } from "../../../components/open-row-editor";
import { QueryBoundary } from "../../../components/query-boundary";
import { joinDetails } from "../../../presentation/details";
import { getRowName } from "../../../presentation/row-names";
import { useRowSubject } from "../../../queries/row-subject";
import { useCommand } from "../../../queries/use-command";
import { useServices, useSettings } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import { type ConflictStatus, getConflictStatus } from "../conflict-presentation";
import { restoreValue } from "../restore-value";
import { ConflictComparison, type ConflictProps } from "./conflict-comparison";

export function ConflictCard({ conflict }: { readonly conflict: Conflict }): ReactElement {
  const query = useRowSubject(conflict.rowType, conflict.rowId);
  return (
    <QueryBoundary query={query}>
      {(subject) =>
        subject ? (
          <LoadedConflictCard conflict={conflict} subject={subject} />
        ) : (
          <Notice
            tone="neutral"
            message={`This ${conflict.rowType} hasn’t synced yet, or belongs to a project you’re no longer on.`}
          />
        )
      }
    </QueryBoundary>
  );
}

function LoadedConflictCard({ conflict, subject }: ConflictProps): ReactElement {
  const { depthUnit } = useSettings();
  const { project, row } = subject;
  const { action, note, isRestored = false } = getConflictStatus(conflict, row);
  const actions = useConflictActions(conflict);

  return (
    <View className="rounded-2xl bg-card">
      <ListRow
        title={getRowName(subject, depthUnit)}
        subtitle={joinDetails(project.code, project.name)}
        onPress={row.deleted ? undefined : () => openRowEditor(row)}
      />
      <View className="gap-3 px-4 pb-4">
        <ConflictComparison conflict={conflict} subject={subject} isRestored={isRestored} />
        {note !== undefined && <Text variant="secondary">{note}</Text>}
        {action && (
          <Button
            {...actions[action]}
            variant="soft"
            size="compact"
            className="md:self-end md:px-6"
          />
        )}
      </View>
    </View>
  );
}

function useConflictActions(
  conflict: Conflict,
): Record<NonNullable<ConflictStatus["action"]>, Action> {
  const { store } = useSession();
  const { haptics } = useServices();
  const restoration = useCommand(async () => {
    await restoreValue(store, conflict);
    haptics.signalSuccess();
  });
  return {
    restore: { label: "Restore", icon: Undo2, onPress: () => restoration.mutate() },
    choose: {
      label: "Choose position",
      icon: MapPin,
      onPress: () => router.push(`/conflicts/${conflict.id}`),
    },
  };
}
