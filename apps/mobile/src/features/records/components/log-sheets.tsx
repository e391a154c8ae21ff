import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

import { CompletionSheet } from "../completion/completion-sheet";
import { ShiftSheet } from "../shifts/shift-sheet";
import { SplitSheet } from "../splitting/split-sheet";
import type { ControllerProps } from "../use-activity-log-controller";

/** The open sheet. The checklist is hidden while one of its fixes is open, and then returns. */
export function LogSheets({ controller }: ControllerProps): ReactElement | null {
  const { sheetName, selectedTable, editorRequest } = controller;
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  if (sheetName === "shift") return <ShiftSheet controller={controller} />;
  if (sheetName === "split" && selectedTable) {
    return <SplitSheet controller={controller} table={selectedTable} />;
  }
  if (sheetName === "completion" && !editorRequest)
    return <CompletionSheet controller={controller} />;
  return null;
}
