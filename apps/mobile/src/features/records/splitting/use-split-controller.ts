import type { LogRecord, TableDef } from "@rockhead/api-client";
import { splitLayer } from "@rockhead/domain/splitting";
import { findRecordTable, getRecordPack, getSingularLabel } from "@rockhead/domain/tables";
import { useToast } from "@rockhead/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import type { ActivityLogController } from "../use-activity-log-controller";
import { type ParsedSplit, parseSplitDepth } from "./split-form";

interface SplitController {
  readonly depthText: string;
  readonly split: ParsedSplit;
  readonly depthError: string | undefined;
  readonly isSaving: boolean;
  readonly saveError: Error | null;
  readonly changeDepthText: (text: string) => void;
  readonly submitSplit: () => void;
}

export function useSplitController(
  { log, source, openRecord, closeSheet }: ActivityLogController,
  table: TableDef,
): SplitController {
  const { store, user } = useSession();
  const { clock, generateId, haptics } = useServices();
  const showToast = useToast();
  const [depthText, setDepthText] = useState("");
  const [depthError, setDepthError] = useState<string>();
  const split = parseSplitDepth(depthText, table, source);
  const save = useMutation({
    mutationFn: ({ layer, upper, lower }: Record<"layer" | "upper" | "lower", LogRecord>) =>
      store.saveChanges([
        { rowType: "record", before: layer, after: upper },
        { rowType: "record", before: null, after: lower },
      ]),
    onSuccess(_, { lower }) {
      haptics.signalSuccess();
      closeSheet();
      showToast({
        message: `${getSingularLabel(table)} split`,
        action: { label: "Edit lower part", onPress: () => openRecord(lower) },
      });
    },
  });

  function refuseSplit(message: string): void {
    haptics.signalFailure();
    setDepthError(message);
  }

  function submitSplit(): void {
    if (save.isPending) return;
    if (!split.ok) return refuseSplit(split.message);
    const { layer, depth } = split;
    const result = splitLayer({
      layer,
      depth,
      lowerId: generateId(),
      table: findRecordTable(source, layer) ?? table,
      rules: getRecordPack(source, layer).rules,
      project: log.project,
      location: log.location,
      depthUnit: source.depthUnit,
      userId: user.id,
      now: clock.getCurrentTime(),
    });
    if (!result.ok) return refuseSplit(result.message);
    save.mutate({ layer, upper: result.upper, lower: result.lower });
  }

  return {
    depthText,
    split,
    depthError,
    isSaving: save.isPending,
    saveError: save.error,
    changeDepthText(text) {
      setDepthText(text);
      setDepthError(undefined);
    },
    submitSplit,
  };
}
