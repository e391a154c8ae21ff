import type { Project } from "@rockhead/api-client";
import { useToast } from "@rockhead/ui/toast";
import { useState } from "react";

import { describeError } from "../../presentation/error-messages";
import { usePhotoReader } from "../../queries/use-photo-uploads";
import { type TaskProgress, useProgressTask } from "../../queries/use-progress-task";
import { useServices, useSettings } from "../../services/app-context";
import { useSession } from "../../services/session-context";
import type { FileExtension } from "../../services/share-file";
import { ExportLimitError, type ExportRequest, type ExportResult, runExport } from "./run-export";

export interface ExportChoice {
  readonly extension: FileExtension;
  readonly isWholeProject: boolean;
  /** Ignored, but kept, while `isWholeProject` is true. */
  readonly locationIds: readonly string[];
}

export interface ExportController {
  readonly choice: ExportChoice;
  readonly progress: TaskProgress | null;
  /** The last result, if it has flags or was not shared. It replaces the form until it is closed. */
  readonly report: ExportResult | null;
  readonly errorMessage: string | null;
  readonly updateChoice: (changes: Partial<ExportChoice>) => void;
  readonly startExport: (sharePolicy: ExportRequest["sharePolicy"]) => void;
  readonly closeReport: () => void;
}

export function useExportController(
  project: Project,
  initialLocationId: string | undefined,
): ExportController {
  const services = useServices();
  const { store, user } = useSession();
  const { depthUnit } = useSettings();
  const readPhoto = usePhotoReader();
  const showToast = useToast();
  const [report, setReport] = useState<ExportResult | null>(null);
  const [choice, setChoice] = useState<ExportChoice>(
    initialLocationId
      ? { extension: "pdf", isWholeProject: false, locationIds: [initialLocationId] }
      : { extension: "ags", isWholeProject: true, locationIds: [] },
  );
  const task = useProgressTask(async (request: ExportRequest, onProgress) => {
    const organizationName = user.orgName;
    const context = {
      services,
      store,
      project,
      organizationName,
      depthUnit,
      readPhoto,
      onProgress,
    };
    const result = await runExport(context, request);
    const needsReport = !result.isShared || result.flags.length > 0;
    setReport(needsReport ? result : null);
    if (!needsReport) showToast({ message: `Made ${result.fileName}` });
  });

  return {
    choice,
    report,
    progress: task.progress,
    errorMessage: task.error && describeExportError(task.error),
    updateChoice(changes) {
      if (!task.progress) setChoice({ ...choice, ...changes });
    },
    startExport(sharePolicy) {
      const locationIds = choice.isWholeProject ? null : choice.locationIds;
      task.startTask({ extension: choice.extension, locationIds, sharePolicy });
    },
    closeReport() {
      task.resetTask();
      setReport(null);
    },
  };
}

function describeExportError(error: Error): string {
  return error instanceof ExportLimitError ? error.message : describeError(error);
}
