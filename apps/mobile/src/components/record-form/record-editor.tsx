import { EmptyState } from "@rockhead/ui/empty-state";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useId, useState } from "react";

import { useServices, useSettings } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import { QueryBoundary } from "../query-boundary";
import { EditorForm } from "./editor/editor-form";
import { EditorFrame } from "./editor/editor-frame";
import type { EditorOptions, EditorStep } from "./editor/editor-types";
import { loadForm } from "./editor/load-form";
import type { RecordFormRequest } from "./open-record-form";

interface RecordEditorProps extends EditorOptions {
  readonly request: RecordFormRequest;
}

/** The form of `request`, then each form that Save & next leads to. Fills its parent. */
export function RecordEditor(props: RecordEditorProps): ReactElement {
  return <FormSequence key={JSON.stringify(props.request)} {...props} />;
}

function FormSequence({ request, ...options }: RecordEditorProps): ReactElement {
  const { clock, generateId } = useServices();
  const { depthUnit } = useSettings();
  const { store, user } = useSession();
  const [step, setStep] = useState<EditorStep & { readonly index: number }>({ request, index: 0 });

  const query = useQuery({
    queryKey: ["recordForm", useId(), step.index],
    async queryFn() {
      const loadOptions = {
        now: clock.getCurrentTime(),
        userName: user.displayName,
        depthUnit,
        generateId,
      };
      const loadedForm = await loadForm(store, step.request, loadOptions);
      return loadedForm && { loadedForm, step };
    },
    staleTime: Infinity,
    structuralSharing: false,
    // The saved form stays until the next has loaded, which keeps the keyboard open.
    placeholderData: keepPreviousData,
  });

  if (query.data) {
    return (
      <EditorForm
        key={query.data.loadedForm.formId}
        {...options}
        {...query.data}
        offersNext={!request.recordId && !request.prefill}
        onAdvance={(nextStep) => setStep(({ index }) => ({ ...nextStep, index: index + 1 }))}
      />
    );
  }
  return (
    <EditorFrame title="Record" isInPane={options.isInPane} onClose={options.onClose}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="Can’t open this form"
            message="The record or its location has been deleted, you’re no longer on the project, or its pack no longer has this table."
            action={{ label: "Go back", onPress: options.onClose }}
          />
        )}
      </QueryBoundary>
    </EditorFrame>
  );
}
