import type { TableDef } from "@rockhead/api-client";
import { findTable, TABLE_KEYS } from "@rockhead/domain/tables";
import { ActionBar } from "@rockhead/ui/action-bar";
import { type Action, Button } from "@rockhead/ui/button";
import { EmptyState } from "@rockhead/ui/empty-state";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RecordList } from "../record-list/record-list";
import { describeAddAction } from "../record-list/table-presentation";
import { ShiftStatus } from "../shifts/shift-status";
import type { ActivityLogController, ControllerProps } from "../use-activity-log-controller";
import { LocationNotices } from "./location-notices";
import { PrintFailureNotice } from "./print-failure-notice";
import { StripLogCard } from "./strip-log-card";
import { TableTabs } from "./table-tabs";

/** The tabs, the selected tab's content and its main action. On a phone it is the whole screen. */
export function RecordsPane({ controller }: ControllerProps): ReactElement {
  const { log, paneCount, selectedTable, editorRequest } = controller;
  const actionTable = selectedTable ?? log.tables[0];
  if (!actionTable) return <NoTablesState controller={controller} />;

  const action = getMainAction(controller, actionTable);
  return (
    <View className="flex-5">
      <View className="gap-2 px-4 pb-2 md:px-0">
        <LocationNotices controller={controller} />
        <PrintFailureNotice />
        <ShiftStatus controller={controller} />
        <TableTabs controller={controller} />
      </View>
      {selectedTable ? (
        <RecordList key={selectedTable.key} controller={controller} table={selectedTable} />
      ) : (
        <View className="flex-1 px-4 pb-2">
          <StripLogCard controller={controller} />
        </View>
      )}
      {action && paneCount === 1 && (
        <ActionBar>
          <Button {...action} className="flex-1" />
        </ActionBar>
      )}
      {action && paneCount > 1 && (
        <Button {...action} variant={editorRequest ? "soft" : "primary"} className="mt-2" />
      )}
    </View>
  );
}

function NoTablesState({ controller }: ControllerProps): ReactElement {
  return (
    <View className="flex-5">
      <EmptyState
        icon={Layers}
        title="Nothing to log for this activity"
        message="The project’s pack has no tables for it. Choose another activity."
        action={{ label: "Edit location", onPress: controller.editLocation }}
      />
    </View>
  );
}

/** Null for a table that the project's pack version no longer has. */
function getMainAction(controller: ActivityLogController, table: TableDef): Action | null {
  const { log, source, shiftAction, openForm } = controller;
  if (!findTable(log.pack, log.location.activityCode, table.key)) return null;
  if (table.key === TABLE_KEYS.shifts && shiftAction) return shiftAction;
  const lastRecord = log.records.filter((record) => record.tableKey === table.key).pop();
  return {
    label: describeAddAction(table, lastRecord, source.depthUnit),
    icon: Plus,
    onPress: () => openForm({ tableKey: table.key }),
  };
}
