import type { LogRecord, TableDef } from "@rockhead/api-client";
import { toDepthValues } from "@rockhead/domain/records";
import { findOpenShift, supportsOpenShifts } from "@rockhead/domain/shifts";
import type { DepthRange, LogSource } from "@rockhead/domain/strip-log";
import { findTable, TABLE_KEYS } from "@rockhead/domain/tables";
import type { Action } from "@rockhead/ui/button";
import { type PaneCount, usePaneCount } from "@rockhead/ui/pane-count";
import { router, useLocalSearchParams } from "expo-router";
import HardHat from "lucide-react-native/icons/hard-hat";
import { useState } from "react";

import {
  openRecordForm,
  type RecordFormRequest,
} from "../../components/record-form/open-record-form";
import { useSettings } from "../../services/app-context";
import { type ActivityLog, toLogSource } from "./read-activity-log";
import { useAndroidBack } from "./use-android-back";

/** No table has this key, since a table key cannot contain a hyphen. */
export const LOG_TAB_KEY = "strip-log";

type SheetName = "shift" | "split" | "completion";

export interface ActivityLogController {
  readonly log: ActivityLog;
  readonly source: LogSource;
  readonly paneCount: PaneCount;
  /** Undefined on a phone's Log tab, and for a location without tables. */
  readonly selectedTable: TableDef | undefined;
  /** The form that is open in a pane. */
  readonly editorRequest: RecordFormRequest | null;
  /** Differs for each opening: the pane can have advanced to another form under the same request. */
  readonly editorKey: number;
  readonly sheetName: SheetName | null;
  /** Start shift or End shift. Null if the location's tables do not support them. */
  readonly shiftAction: Action | null;
  readonly selectTab: (tabKey: string) => void;
  /** Opens the form in a pane, or as a screen if there is space for only one pane. */
  readonly openForm: (request: Omit<RecordFormRequest, "locationId">) => void;
  readonly openRecord: (record: Pick<LogRecord, "id" | "tableKey">) => void;
  readonly fillGap: (tableKey: string, gap: DepthRange) => void;
  readonly closeEditor: () => void;
  readonly editLocation: () => void;
  readonly openSheet: (sheetName: SheetName) => void;
  readonly closeSheet: () => void;
}

export interface ControllerProps {
  readonly controller: ActivityLogController;
}

export function useActivityLogController(log: ActivityLog): ActivityLogController {
  const { tableKey: tabKey } = useLocalSearchParams<{ tableKey?: string }>();
  const { depthUnit } = useSettings();
  const paneCount = usePaneCount();
  const [editorRequest, setEditorRequest] = useState<RecordFormRequest | null>(null);
  const [editorKey, setEditorKey] = useState(0);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeEditor = (): void => setEditorRequest(null);
  useAndroidBack(editorRequest !== null, closeEditor);
  const findTab = (key?: string): TableDef | undefined =>
    log.tables.find((table) => table.key === key);
  const selectTab = (tableKey: string): void => router.setParams({ tableKey });

  const openForm: ActivityLogController["openForm"] = (formRequest) => {
    const request = { ...formRequest, locationId: log.location.id };
    if (paneCount === 1) return openRecordForm(request);
    selectTab(request.tableKey);
    setEditorRequest(request);
    setEditorKey((key) => key + 1);
  };

  const shiftAction = {
    label: findOpenShift(log.records) ? "End shift" : "Start shift",
    icon: HardHat,
    onPress: () => setSheetName("shift"),
  };

  return {
    log,
    source: toLogSource(log, depthUnit),
    paneCount,
    selectedTable:
      tabKey === LOG_TAB_KEY && paneCount === 1 ? undefined : (findTab(tabKey) ?? log.tables[0]),
    editorRequest,
    editorKey,
    sheetName,
    shiftAction: hasShiftAction(log) ? shiftAction : null,
    selectTab,
    openForm,
    openRecord({ id, tableKey }) {
      if (tableKey === TABLE_KEYS.samples) router.push(`/samples/${id}`);
      else openForm({ tableKey, recordId: id });
    },
    fillGap(tableKey, gap) {
      const table = findTab(tableKey);
      openForm({ tableKey, prefill: table && toDepthValues(table, gap) });
    },
    closeEditor,
    editLocation: () => router.push(`/locations/${log.location.id}/edit`),
    openSheet(name) {
      closeEditor();
      setSheetName(name);
    },
    closeSheet: () => setSheetName(null),
  };
}

/** After a pack update removes the Shifts table, an open shift can end but no other can start. */
function hasShiftAction({ tables, records, pack, location }: ActivityLog): boolean {
  const canStartShift = findTable(pack, location.activityCode, TABLE_KEYS.shifts) !== undefined;
  return supportsOpenShifts(tables) && (canStartShift || Boolean(findOpenShift(records)));
}
