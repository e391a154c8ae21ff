import type { Project } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { isAgsFile } from "@rockhead/formats/ags";
import { planAgsImport } from "@rockhead/formats/ags-import";
import { type CsvImportOptions, planCsvImport } from "@rockhead/formats/csv-import";
import type { ImportPlan } from "@rockhead/formats/import-plan";
import { checkFileSize, type Result } from "@rockhead/formats/input";
import { scaleProgress } from "@rockhead/formats/progress";

import { readProjectData } from "../../queries/project-data";
import type { PickedFile } from "../../services/file-exchange";

/** The part of an AGS import's progress that reading the project's records takes. */
const READ_FRACTION = 0.2;

export type CsvPositionSource = CsvImportOptions["positionSource"];

export interface FilePlan extends ImportPlan {
  readonly format: "ags" | "csv";
}

export async function planImport(
  store: LocalStore,
  project: Project,
  file: PickedFile,
  options: CsvImportOptions,
): Promise<Result<FilePlan>> {
  const sizeFailure = checkFileSize(file.byteCount);
  if (sizeFailure) return sizeFailure;
  const bytes = await file.readBytes();
  const locations = await store.locations.listLocations(project.id);

  if (!isAgsFile(file.name, bytes)) {
    const packs = await store.packs.listPackVersions(project.packId);
    const plan = await planCsvImport(bytes, { project, packs, locations, records: [] }, options);
    return plan.ok ? { ...plan, format: "csv" } : plan;
  }
  const onReadProgress = scaleProgress(options.onProgress, 0, READ_FRACTION);
  const data = await readProjectData(store, project, locations, onReadProgress);
  const onProgress = scaleProgress(options.onProgress, READ_FRACTION, 1);
  const plan = await planAgsImport(bytes, data, { ...options, onProgress });
  return plan.ok ? { ...plan, format: "ags" } : plan;
}
