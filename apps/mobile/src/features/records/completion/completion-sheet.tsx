import { Button } from "@rockhead/ui/button";
import { Sheet, SheetBody } from "@rockhead/ui/sheet";
import { Text } from "@rockhead/ui/text";
import { useToast } from "@rockhead/ui/toast";
import type { ReactElement } from "react";

import type { ControllerProps } from "../use-activity-log-controller";
import { useUpdateLocation } from "../use-update-location";
import { Checklist } from "./checklist";

export function CompletionSheet({ controller }: ControllerProps): ReactElement {
  const { location } = controller.log;
  const showToast = useToast();
  const updateLocation = useUpdateLocation(location);

  function reportCompletion(): void {
    controller.closeSheet();
    showToast({ message: `${location.locId} is complete` });
  }

  return (
    <Sheet title={`Complete ${location.locId}`} onClose={controller.closeSheet}>
      <SheetBody>
        <Text color="muted-foreground" className="px-1">
          Check these while you’re still on site. You can edit a complete location later.
        </Text>
        <Checklist controller={controller} />
        <Button
          label="Mark as complete"
          isBusy={updateLocation.isPending}
          onPress={() =>
            updateLocation.mutate({ status: "complete" }, { onSuccess: reportCompletion })
          }
        />
      </SheetBody>
    </Sheet>
  );
}
