import type { LogRecord } from "@rockhead/api-client";
import { FIELD_KEYS, getTextValue } from "@rockhead/domain/tables";
import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { useToast } from "@rockhead/ui/toast";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ErrorNotice } from "../../../components/error-notice";
import { useSessionServices } from "../../../services/session-services";

interface ReprintDialogProps {
  readonly samples: readonly LogRecord[];
  readonly onClose: () => void;
}

export function ReprintDialog({ samples, onClose }: ReprintDialogProps): ReactElement {
  const { printQueue } = useSessionServices();
  const showToast = useToast();
  const sampleRefs = samples.map(({ values }) => getTextValue(values, FIELD_KEYS.samples.ref));
  const reprint = useMutation({
    async mutationFn() {
      for (const { id } of samples) await printQueue.enqueueLabels(id);
    },
    onSuccess() {
      showToast({ message: "New labels queued" });
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title="Renamed. Reprint the labels?"
      message={`Labels printed for ${sampleRefs.join(", ")} show the old ID. They still scan in Rockhead, but won’t match the lab’s paperwork.`}
      confirmLabel="Reprint labels"
      cancelLabel="Not now"
      isBusy={reprint.isPending}
      onConfirm={() => reprint.mutate()}
      onClose={onClose}
    >
      <ErrorNotice error={reprint.error} />
    </ConfirmDialog>
  );
}
