import { ConfirmDialog } from "@rockhead/ui/confirm-dialog";
import { Notice } from "@rockhead/ui/notice";
import History from "lucide-react-native/icons/history";
import { type ReactElement, useState } from "react";

import { formatDayAndTime } from "../../../presentation/dates";
import { describeError } from "../../../presentation/error-messages";
import { useServices } from "../../../services/app-context";
import type { EditorFormProps } from "./editor-types";
import type { EditorController } from "./use-editor-controller";

interface EditorNoticesProps extends Pick<EditorFormProps, "loadedForm" | "step"> {
  readonly controller: EditorController;
}

export function EditorNotices({ loadedForm, step, controller }: EditorNoticesProps): ReactElement {
  const { location, draftSavedAt } = loadedForm;
  const { saveError, offerActions, discardDraft } = controller;
  return (
    <>
      {saveError && (
        <Notice tone="critical" message={`Not saved yet. ${describeError(saveError)}`} />
      )}
      {step.receipt && !saveError && (
        <Notice tone="success" message={step.receipt.message} actions={offerActions} />
      )}
      {draftSavedAt && <RestoredDraftNotice savedAt={draftSavedAt} onDiscard={discardDraft} />}
      {location.status === "complete" && (
        <Notice
          tone="warning"
          message={`${location.locId} is marked complete. Saving changes its finished log.`}
        />
      )}
    </>
  );
}

interface RestoredDraftNoticeProps {
  readonly savedAt: string;
  readonly onDiscard: () => void;
}

function RestoredDraftNotice({ savedAt, onDiscard }: RestoredDraftNoticeProps): ReactElement {
  const { clock } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        icon={History}
        message={`Unsaved entry restored · ${formatDayAndTime(savedAt, clock.getCurrentTime())}`}
        actions={[{ label: "Discard it", onPress: () => setIsConfirming(true) }]}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Discard this entry?"
          message="What you entered here hasn’t been saved, and can’t be brought back."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
