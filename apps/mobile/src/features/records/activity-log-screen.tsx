import { type DepthUnit, formatDepth } from "@rockhead/domain/units";
import type { PaneCount } from "@rockhead/ui/pane-count";
import { Screen } from "@rockhead/ui/screen";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScreenLoader } from "../../components/screen-loader";
import { joinDetails } from "../../presentation/details";
import {
  describeDepthProgress,
  getActivityName,
  LOCATION_STATUS_BADGES,
} from "../../presentation/locations";
import { useLocalQuery } from "../../queries/use-local-query";
import { navigateBack } from "../../services/navigate-back";
import { HeaderActions } from "./components/header-actions";
import { LogPanes } from "./components/log-panes";
import { LogSheets } from "./components/log-sheets";
import { type ActivityLog, readActivityLog } from "./read-activity-log";
import { useActivityLogController } from "./use-activity-log-controller";

export function ActivityLogScreen(): ReactElement {
  const { locationId } = useLocalSearchParams<{ locationId: string }>();
  const query = useLocalQuery(["activityLog", locationId], (store) =>
    readActivityLog(store, locationId),
  );
  return (
    <ScreenLoader title="Location" query={query}>
      {(log) => <LoadedActivityLog log={log} />}
    </ScreenLoader>
  );
}

function LoadedActivityLog({ log }: { readonly log: ActivityLog }): ReactElement {
  const controller = useActivityLogController(log);
  return (
    <Screen
      title={log.location.locId}
      subtitle={describeLocation(log, controller.paneCount, controller.source.depthUnit)}
      onBack={navigateBack}
      headerActions={<HeaderActions controller={controller} />}
    >
      <LogPanes controller={controller} />
      <LogSheets controller={controller} />
    </Screen>
  );
}

function describeLocation(
  { project, pack, location, loggedDepth }: ActivityLog,
  paneCount: PaneCount,
  depthUnit: DepthUnit,
): string {
  const { activityCode, plannedDepth, groundLevel, status } = location;
  const progress = describeDepthProgress(loggedDepth, plannedDepth, depthUnit);
  if (paneCount === 1) return joinDetails(LOCATION_STATUS_BADGES[status].label, progress);
  return joinDetails(
    project.name,
    getActivityName(pack, activityCode),
    progress,
    paneCount === 3 &&
      groundLevel !== null &&
      `ground level ${formatDepth(groundLevel, depthUnit)}`,
  );
}
