import type { ReactElement } from "react";

import { FormBody } from "../form-body";
import { FormContext } from "../state/form-context";
import { EditorActionBar, EditorHeaderActions } from "./editor-actions";
import { EditorFrame } from "./editor-frame";
import { EditorNotices } from "./editor-notices";
import { getFormTitle } from "./editor-presentation";
import type { EditorFormProps } from "./editor-types";
import { StoredRecordActions } from "./stored-record-actions";
import { useEditorController } from "./use-editor-controller";

export function EditorForm(props: EditorFormProps): ReactElement {
  const { loadedForm, step, offersNext, isInPane } = props;
  const { source, recordId, isOrphaned } = loadedForm;
  const controller = useEditorController(props);
  return (
    <FormContext value={controller.form}>
      <EditorFrame
        title={getFormTitle(source)}
        locId={source.location.locId}
        isInPane={isInPane}
        onClose={controller.closeForm}
        headerActions={<EditorHeaderActions controller={controller} offersNext={offersNext} />}
      >
        <FormBody
          header={<EditorNotices loadedForm={loadedForm} step={step} controller={controller} />}
          footer={
            source.storedRecord &&
            !isOrphaned && (
              <StoredRecordActions
                table={source.table}
                recordId={recordId}
                onDelete={controller.deleteRecord}
              />
            )
          }
        />
        <EditorActionBar controller={controller} offersNext={offersNext} isInPane={isInPane} />
      </EditorFrame>
    </FormContext>
  );
}
