import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";

import { useHasDetailPane, useSelectedId } from "../../components/list-detail";
import { useCommand } from "../../queries/use-command";
import { useLocalQuery } from "../../queries/use-local-query";
import { useSettings } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import { useToday } from "../../services/use-today";
import { readSyncOverview, type SyncOverview } from "./read-sync-overview";
import { buildSyncEntries, type SyncEntries, type SyncEntry } from "./sync-entries";

const INITIAL_SYNC_LOG_COUNT = 5;
const SYNC_LOG_PAGE_SIZE = 20;
const NO_ENTRIES: SyncEntries = { attention: [], pending: [], packs: [], history: [] };

export interface SyncController {
  readonly overviewQuery: UseQueryResult<SyncOverview>;
  readonly entries: SyncEntries;
  /** The entry in the detail pane. Undefined on a phone. */
  readonly selectedEntry: SyncEntry | undefined;
  readonly openEntry: (entry: SyncEntry) => void;
  readonly showOlderSyncLogs: () => void;
  readonly isSyncing: boolean;
  readonly startSync: () => void;
}

export function useSyncController(): SyncController {
  const { sync } = useSession();
  const today = useToday();
  const { depthUnit } = useSettings();
  const hasDetailPane = useHasDetailPane();
  const [syncLogLimit, setSyncLogLimit] = useState(INITIAL_SYNC_LOG_COUNT);
  const manualSync = useCommand(() => sync.runSync());
  const overviewQuery = useLocalQuery(
    ["syncOverview", syncLogLimit],
    (store) => readSyncOverview(store, syncLogLimit),
    { keepsPreviousData: true },
  );

  const overview = overviewQuery.data;
  const entries = overview ? buildSyncEntries(overview, depthUnit, today) : NO_ENTRIES;
  const selectableEntries = [...entries.attention, ...entries.history].filter(
    ({ detailKind }) => detailKind,
  );
  const [selectedId, setSelectedId] = useSelectedId(selectableEntries.map(({ id }) => id));

  return {
    overviewQuery,
    entries,
    selectedEntry: selectableEntries.find(({ id }) => id === selectedId),
    openEntry({ id, detailKind }) {
      if (hasDetailPane) setSelectedId(id);
      else if (detailKind) router.push(`/${detailKind}/${id}`);
    },
    showOlderSyncLogs: () => setSyncLogLimit(syncLogLimit + SYNC_LOG_PAGE_SIZE),
    isSyncing: manualSync.isPending,
    startSync: () => manualSync.mutate(),
  };
}
