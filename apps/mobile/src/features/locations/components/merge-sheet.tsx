import type { Location } from "@rockhead/api-client";
import { type LocationMerge, mergeLocations, undoMerge } from "@rockhead/client-core/locations";
import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { Notice } from "@rockhead/ui/notice";
import { Text } from "@rockhead/ui/text";
import { useToast } from "@rockhead/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { ErrorNotice } from "../../../components/error-notice";
import { RadioGroup } from "../../../components/forms/radio-group";
import type { LocationScope } from "../../../queries/scopes";
import { useCommand } from "../../../queries/use-command";
import { useServices, useSettings } from "../../../services/app-context";
import { useSession } from "../../../services/session-context";
import { describeLargeSeparation, summarizeDetails } from "../merge-presentation";
import { openMergedLog } from "../open-merged-log";

export interface MergeSubject {
  readonly scope: LocationScope;
  readonly duplicate: Location;
}

interface MergeSheetProps extends MergeSubject {
  readonly onClose: () => void;
}

export function MergeSheet({ scope, duplicate, onClose }: MergeSheetProps): ReactElement {
  const { project, pack, location } = scope;
  const { store } = useSession();
  const { haptics } = useServices();
  const { depthUnit } = useSettings();
  const showToast = useToast();
  const [preferredId, setPreferredId] = useState(location.id);
  const separationWarning = describeLargeSeparation(location, duplicate);

  const undo = useCommand((savedMerge: LocationMerge) => undoMerge(store, savedMerge));
  const merge = useMutation({
    mutationFn: () =>
      preferredId === location.id
        ? mergeLocations(store, project.code, location, duplicate)
        : mergeLocations(store, project.code, duplicate, location),
    onSuccess(savedMerge) {
      haptics.signalSuccess();
      onClose();
      showToast({
        message: `Merged into one ${savedMerge.remainingLocation.locId}`,
        action: { label: "Undo", onPress: () => undo.mutate(savedMerge) },
      });
      openMergedLog(savedMerge.remainingLocation);
    },
  });

  return (
    <ConfirmDialog
      title={`Merge into one ${location.locId}?`}
      message="Every record and photo of both goes into one log. You can undo it straight away."
      confirmLabel="Merge"
      isBusy={merge.isPending}
      onConfirm={() => merge.mutate()}
      onClose={onClose}
    >
      {separationWarning && <Notice tone="warning" message={separationWarning} />}
      <RadioGroup
        title="Where details differ, use"
        options={[
          {
            value: location.id,
            label: "This one",
            description: summarizeDetails(location, pack, depthUnit),
          },
          {
            value: duplicate.id,
            label: "The other one",
            description: summarizeDetails(duplicate, pack, depthUnit),
          },
        ]}
        value={preferredId}
        onChange={setPreferredId}
      />
      <Text variant="secondary" className="-mt-2 px-1">
        The details you don’t use stay in History.
      </Text>
      <ErrorNotice error={merge.error} />
    </ConfirmDialog>
  );
}
