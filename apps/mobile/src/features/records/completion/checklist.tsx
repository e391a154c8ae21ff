import { getCompletionStatus } from "@rockhead/domain/completion";
import { findOpenShift } from "@rockhead/domain/shifts";
import { ListGroup } from "@rockhead/ui/list-group";
import { ListRow } from "@rockhead/ui/list-row";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactElement } from "react";

import { usePrintJobCount } from "../../../queries/use-print-queue";
import type { ControllerProps } from "../use-activity-log-controller";
import { useUpdateLocation } from "../use-update-location";
import { listChecklistItems } from "./checklist-presentation";

/** What remains before the location is complete. An outstanding row leads to its fix. */
export function Checklist({ controller }: ControllerProps): ReactElement {
  const { location, records, pack } = controller.log;
  const updateLocation = useUpdateLocation(location);
  const printJobCount = usePrintJobCount();
  const items = listChecklistItems({
    status: getCompletionStatus(location, records, pack),
    location,
    depthUnit: controller.source.depthUnit,
    endShift: findOpenShift(records) && controller.shiftAction?.onPress,
    fillGap: controller.fillGap,
    openRecord: controller.openRecord,
    editLocation: controller.editLocation,
    setFinalDepth: (finalDepth) => updateLocation.mutate({ finalDepth }),
    printLabels(firstSample) {
      if (printJobCount > 0) router.push("/printer");
      else controller.openRecord(firstSample);
    },
  });

  return (
    <ListGroup>
      {items.map(({ title, fix }, index) => (
        <ListRow
          key={index}
          title={title}
          subtitle={fix?.label}
          icon={fix ? CircleDashed : CircleCheck}
          color={fix ? undefined : "success"}
          onPress={fix?.onPress}
        />
      ))}
    </ListGroup>
  );
}
