import type { LogRecord } from "@rockhead/api-client";

import type { RecordFormRequest } from "../open-record-form";
import type { LoadedForm } from "./load-form";

export interface SaveReceipt {
  readonly message: string;
  readonly savedAt: Date;
  /** The linked records that the saved one offers. */
  readonly offers: readonly { readonly label: string; readonly request: RecordFormRequest }[];
}

/** One form in the sequence that an editor shows. */
export interface EditorStep {
  readonly request: RecordFormRequest;
  /** The save that led to this step. */
  readonly receipt?: SaveReceipt;
}

export interface EditorOptions {
  readonly isInPane?: boolean;
  readonly onClose: () => void;
  /** Receives the record as it is typed, and undefined when the form closes. */
  readonly onDraftChange?: (draft: LogRecord | undefined) => void;
}

export interface EditorFormProps extends EditorOptions {
  readonly loadedForm: LoadedForm;
  readonly step: EditorStep;
  readonly offersNext: boolean;
  readonly onAdvance: (step: EditorStep) => void;
}
