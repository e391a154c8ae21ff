import type { Location, LogRecord, Project } from "@rockhead/api-client";
import type { LocalStore } from "@rockhead/client-core/storage";
import { forEachWithProgress, type ProgressListener } from "@rockhead/formats/progress";
import type { ProjectData } from "@rockhead/formats/project-data";

/** Reads one location at a time, so that a large project blocks neither the screen nor a save. */
export async function readProjectData(
  store: LocalStore,
  project: Project,
  locations: readonly Location[],
  onProgress: ProgressListener,
): Promise<ProjectData> {
  const recordLists: LogRecord[][] = [];
  const readRecords = async ({ id }: Location): Promise<void> => {
    recordLists.push(await store.records.listLocationRecords(id));
  };
  await forEachWithProgress(locations, readRecords, onProgress);
  const packs = await store.packs.listPackVersions(project.packId);
  return { project, packs, locations, records: recordLists.flat() };
}
