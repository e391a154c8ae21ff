import type { Project } from "@rockhead/api-client";
import type { LocalStore, StoredPhoto } from "@rockhead/client-core/storage";
import type { DepthUnit } from "@rockhead/domain/units";
import { exportAgs } from "@rockhead/formats/ags-export";
import { writeLogSheetsPdf } from "@rockhead/formats/pdf";
import { type ProgressListener, scaleProgress } from "@rockhead/formats/progress";
import type { DataFlag, ProjectData } from "@rockhead/formats/project-data";
import { exportZip } from "@rockhead/formats/zip-export";

import { readProjectData } from "../../queries/project-data";
import type { Services } from "../../services/services";
import {
  type FileExtension,
  type FileTitle,
  getFileName,
  shareFile,
  sharePdf,
} from "../../services/share-file";
import { listExportLocations } from "./export-locations";
import { getExportTitle } from "./export-presentation";

/** The part of the progress that reading the project's records takes. */
const READ_FRACTION = 0.2;

/** `message` is in the user's words. */
export class ExportLimitError extends Error {
  override readonly name = "ExportLimitError";
}

export interface ExportRequest {
  readonly extension: FileExtension;
  /** Null for the whole project. */
  readonly locationIds: readonly string[] | null;
  /** When to share an AGS file, given its flags. Other files are always shared. */
  readonly sharePolicy: "ifUnflagged" | "always" | "never";
}

export interface ExportResult {
  readonly fileName: string;
  readonly isShared: boolean;
  readonly flags: readonly DataFlag[];
}

interface ExportContext {
  readonly services: Services;
  readonly store: LocalStore;
  readonly project: Project;
  readonly organizationName: string;
  readonly depthUnit: DepthUnit;
  readonly readPhoto: (photo: StoredPhoto) => Promise<Uint8Array | null>;
  readonly onProgress: ProgressListener;
}

interface ExportJob extends ExportContext, ExportRequest, FileTitle {
  readonly data: ProjectData;
}

type JobResult = Omit<ExportResult, "fileName">;

const RUNNERS_BY_EXTENSION = { ags: runAgsExport, zip: runZipExport, pdf: runPdfExport };

export async function runExport(
  context: ExportContext,
  request: ExportRequest,
): Promise<ExportResult> {
  const { services, store, project, onProgress } = context;
  const locations = await listExportLocations(store, project.id, request.locationIds);
  const job: ExportJob = {
    ...context,
    ...request,
    title: getExportTitle(project, locations, services.clock.getCurrentTime()),
    data: await readProjectData(
      store,
      project,
      locations,
      scaleProgress(onProgress, 0, READ_FRACTION),
    ),
    onProgress: scaleProgress(onProgress, READ_FRACTION, 1),
  };
  return { fileName: getFileName(job), ...(await RUNNERS_BY_EXTENSION[request.extension](job)) };
}

async function runAgsExport(job: ExportJob): Promise<JobResult> {
  const { services, organizationName: producer, onProgress, sharePolicy } = job;
  const now = services.clock.getCurrentTime();
  const { bytes, flags } = await exportAgs(job.data, { producer, now, onProgress });
  const isShared =
    sharePolicy === "always" || (sharePolicy === "ifUnflagged" && flags.length === 0);
  if (isShared) await shareFile(services, job, bytes);
  return { isShared, flags };
}

async function runZipExport(job: ExportJob): Promise<JobResult> {
  const { readPhoto, onProgress } = job;
  const photos = await job.store.photos.listProjectPhotos(job.project.id);
  let flags: readonly DataFlag[] = [];
  await shareFile(job.services, job, async (writeChunk) => {
    const result = await exportZip(job.data, { photos, readPhoto, writeChunk, onProgress });
    // Only a rejection keeps the partial file out of the share sheet.
    if (!result.ok) throw new ExportLimitError(result.message);
    flags = result.flags;
  });
  return { isShared: true, flags };
}

async function runPdfExport({
  services,
  title,
  data,
  organizationName,
  depthUnit,
  onProgress,
}: ExportJob): Promise<JobResult> {
  const project = { ...data.project, contractorName: organizationName };
  await sharePdf(services, title, (fonts) =>
    writeLogSheetsPdf({ ...data, project, depthUnit }, { fonts, onProgress }),
  );
  return { isShared: true, flags: [] };
}
