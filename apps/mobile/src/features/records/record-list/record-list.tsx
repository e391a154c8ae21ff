import type { TableDef } from "@rockhead/api-client";
import type { StoredRecord } from "@rockhead/client-core/storage";
import { isSplittableTable } from "@rockhead/domain/splitting";
import { findRecordTable, getRecordNoun } from "@rockhead/domain/tables";
import { findOverlaps } from "@rockhead/domain/validation";
import { Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import { ListCell } from "@rockhead/ui/list-group";
import Scissors from "lucide-react-native/icons/scissors";
import { type ReactElement, useRef } from "react";
import { FlatList } from "react-native";

import type { ActivityLogController } from "../use-activity-log-controller";
import { RecordRow } from "./record-row";
import { describeEmptyTable, getTableStyle } from "./table-presentation";

interface RecordListProps {
  readonly controller: ActivityLogController;
  readonly table: TableDef;
}

export function RecordList({ controller, table }: RecordListProps): ReactElement {
  const { log, source, editorRequest, openRecord } = controller;
  const records = log.records.filter((record) => record.tableKey === table.key);
  const overlappingIds = new Set(
    findOverlaps(records, log.pack).flatMap((pair) => [pair.upperRecord.id, pair.lowerRecord.id]),
  );
  const listRef = useRef<FlatList<StoredRecord>>(null);
  const measuredRecordsRef = useRef(records);

  function scrollToAppendedRecord(): void {
    const lastRecord = records.at(-1);
    const isAppended = !measuredRecordsRef.current.some(({ id }) => id === lastRecord?.id);
    measuredRecordsRef.current = records;
    if (isAppended) listRef.current?.scrollToEnd();
  }

  if (records.length === 0) {
    const { icon, emptyMessage } = getTableStyle(table.key);
    return <EmptyState icon={icon} title={describeEmptyTable(table)} message={emptyMessage} />;
  }
  return (
    <FlatList
      ref={listRef}
      data={records}
      keyExtractor={(record) => record.id}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToAppendedRecord}
      contentContainerClassName="px-4 pb-4 md:px-0 md:pb-0"
      ListFooterComponent={
        isSplittableTable(table) ? (
          <Button
            label={`Split ${getRecordNoun(table)}`}
            icon={Scissors}
            variant="plain"
            size="compact"
            onPress={() => controller.openSheet("split")}
            className="mt-1 self-center"
          />
        ) : null
      }
      renderItem={({ item: record, index }) => (
        <ListCell index={index} rowCount={records.length}>
          <RecordRow
            record={record}
            table={findRecordTable(source, record) ?? table}
            isSelected={record.id === editorRequest?.recordId}
            isOverlapping={overlappingIds.has(record.id)}
            hasDuplicateBarcode={log.duplicateBarcodeRecordIds.includes(record.id)}
            photoCount={log.photoCountsByParentId[record.id] ?? 0}
            onPress={openRecord}
          />
        </ListCell>
      )}
    />
  );
}
