import { Notice } from "@rockhead/ui/notice";
import type { ReactElement } from "react";

import { describeError } from "../../../presentation/error-messages";
import { CompletedLocationNotice } from "../../completed-location-notice";
import { RestoredDraftNotice } from "../../forms/restored-draft-notice";
import { describeRestoration } from "./editor-presentation";
import type { EditorFormProps } from "./editor-types";
import type { EditorController } from "./use-editor-controller";

interface EditorNoticesProps extends Pick<EditorFormProps, "loadedForm" | "step"> {
  readonly controller: EditorController;
}

export function EditorNotices({ loadedForm, step, controller }: EditorNoticesProps): ReactElement {
  const { location, source, draftSavedAt } = loadedForm;
  const restorationMessage = describeRestoration(location, source);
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
      {restorationMessage ? (
        <Notice tone="warning" message={restorationMessage} />
      ) : (
        <CompletedLocationNotice location={location} />
      )}
    </>
  );
}
