import type { PrintJob } from "@rockhead/client-core/printing";
import { buildLabelContent } from "@rockhead/domain/labels";
import { Badge } from "@rockhead/ui/badge";
import type { Action } from "@rockhead/ui/button";
import { IconButton } from "@rockhead/ui/icon-button";
import { ListRow } from "@rockhead/ui/list-row";
import type { ReactElement } from "react";
import { View } from "react-native";

import { joinDetails } from "../../../presentation/details";
import { useSettings } from "../../../services/app-context";

const NO_BREAK_SPACE = "\u00a0";

interface JobRowProps {
  readonly job: PrintJob;
  readonly hasFailed?: boolean;
  readonly action: Required<Action>;
}

export function JobRow({ job, hasFailed, action }: JobRowProps): ReactElement {
  const { title, depthRange, container } = buildLabelContent(job, useSettings().depthUnit);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        job.project.code,
        depthRange,
        container.replaceAll(" ", NO_BREAK_SPACE),
      )}
      trailing={
        <View className="-mr-2 flex-row items-center">
          {hasFailed && <Badge label="Failed" tone="critical" />}
          <IconButton {...action} label={`${action.label} ${joinDetails(title, container)}`} />
        </View>
      }
    />
  );
}
