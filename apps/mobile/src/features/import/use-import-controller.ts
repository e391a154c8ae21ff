import type { Project } from "@rockhead/api-client";
import type { DifferencePolicy } from "@rockhead/formats/import-plan";
import type { Result } from "@rockhead/formats/input";
import { useMutation } from "@tanstack/react-query";

import { useCommand } from "../../queries/use-command";
import { type TaskProgress, useProgressTask } from "../../queries/use-progress-task";
import { useServices } from "../../services/app-context";
import type { PickedFile } from "../../services/file-exchange";
import { useSession } from "../../services/session-context";
import { type CsvPositionSource, type FilePlan, planImport } from "./plan-import";

const READ_FAILURE_MESSAGE =
  "This device couldn’t read the file. Save a copy on the device, then choose that.";

export interface ImportRequest {
  readonly file: PickedFile;
  readonly positionSource: CsvPositionSource;
  readonly differencePolicy: DifferencePolicy;
}

export interface ImportController {
  readonly request: ImportRequest | undefined;
  readonly progress: TaskProgress | null;
  readonly plan: FilePlan | null;
  /** Why the picked file has no plan. */
  readonly failureMessage: string | null;
  readonly isSaving: boolean;
  readonly isSaved: boolean;
  readonly saveError: Error | null;
  readonly pickFile: () => void;
  readonly previewImport: (request: ImportRequest) => void;
  readonly savePlan: (plan: FilePlan) => void;
}

export function useImportController(project: Project): ImportController {
  const { store, user } = useSession();
  const { clock, fileExchange, generateId, haptics } = useServices();
  const planning = useProgressTask(({ file, ...choices }: ImportRequest, onProgress) =>
    planImport(store, project, file, {
      ...choices,
      userId: user.id,
      now: clock.getCurrentTime(),
      generateId,
      onProgress,
    }),
  );
  const saving = useMutation({
    mutationFn: (plan: FilePlan) => store.saveChanges(plan.changes),
    onSuccess: () => haptics.signalSuccess(),
    onError: () => haptics.signalFailure(),
  });

  function previewImport(request: ImportRequest): void {
    if (saving.isPending) return;
    saving.reset();
    planning.startTask(request);
  }

  const picking = useCommand(async () => {
    const file = await fileExchange.pickFile();
    // With these defaults an import replaces nothing that was entered in the app.
    if (file) previewImport({ file, positionSource: "planned", differencePolicy: "keepProject" });
  });

  return {
    request: planning.input,
    progress: planning.progress,
    plan: planning.result?.ok ? planning.result : null,
    failureMessage: planning.error ? READ_FAILURE_MESSAGE : getFailureMessage(planning.result),
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    saveError: saving.error,
    pickFile: () => picking.mutate(),
    previewImport,
    savePlan: saving.mutate,
  };
}

function getFailureMessage(result: Result<FilePlan> | undefined): string | null {
  return result?.ok === false ? result.message : null;
}
