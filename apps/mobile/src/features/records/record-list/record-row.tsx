import type { LogRecord, TableDef } from "@rockhead/api-client";
import type { StoredRecord } from "@rockhead/client-core/storage";
import { Badge } from "@rockhead/ui/badge";
import { Pressable } from "@rockhead/ui/pressable";
import { Text } from "@rockhead/ui/text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PENDING_BADGE } from "../../../presentation/badges";
import { useSettings } from "../../../services/app-context";
import { useToday } from "../../../services/use-today";
import { listRecordBadges, type RecordFlags } from "./record-badges";
import { describeRecord, keepLabelsWithNumbers } from "./record-presentation";
import { RecordSwatch } from "./record-swatch";

interface RecordRowProps extends RecordFlags {
  readonly record: StoredRecord;
  /** From the record's own pack version. */
  readonly table: TableDef;
  readonly isSelected: boolean;
  readonly onPress: (record: LogRecord) => void;
}

export function RecordRow({
  record,
  table,
  isSelected,
  onPress,
  ...flags
}: RecordRowProps): ReactElement {
  const { depthUnit } = useSettings();
  const today = useToday();
  const { title, summary } = describeRecord(record, table, depthUnit, today);
  const badges = listRecordBadges(record, flags);
  return (
    <Pressable
      onPress={() => onPress(record)}
      className={`min-h-16 flex-row items-center gap-3 px-4 py-2.5 ${isSelected ? "bg-primary-soft" : ""}`}
    >
      <RecordSwatch record={record} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="subheading" className="max-w-full">
            {title}
          </Text>
          {record.syncState === "local" && <Badge {...PENDING_BADGE} />}
        </View>
        {summary !== "" && (
          <Text variant="secondary" numberOfLines={2}>
            {keepLabelsWithNumbers(summary)}
          </Text>
        )}
        {badges.length > 0 && (
          <View className="flex-row flex-wrap gap-1 pt-1">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
    </Pressable>
  );
}
