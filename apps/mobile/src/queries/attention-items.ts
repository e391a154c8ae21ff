import type { Conflict } from "@rockhead/api-client";
import type { LocalStore, RejectedChange, StoredProject } from "@rockhead/client-core/storage";

/** What Sync lists under "Needs your attention". */
export interface AttentionItems {
  readonly openConflicts: readonly Conflict[];
  /** Of visible projects only. */
  readonly rejectedChanges: readonly RejectedChange[];
  readonly projectsWithPackUpdate: readonly StoredProject[];
  readonly hiddenProjectsWithUnsentWork: readonly StoredProject[];
}

export async function readAttentionItems(store: LocalStore): Promise<AttentionItems> {
  const projects = await store.projects.listProjects();
  const hiddenProjects = await store.projects.listHiddenProjects();
  const rejectedChanges = await store.rejections.listRejections();
  return {
    openConflicts: await store.conflicts.listOpenConflicts(),
    rejectedChanges: rejectedChanges.filter(({ after }) =>
      projects.some(({ id }) => id === after.projectId),
    ),
    projectsWithPackUpdate: projects.filter(
      (project) => project.isDownloaded && project.latestPackVersion > project.packVersion,
    ),
    hiddenProjectsWithUnsentWork: hiddenProjects.filter(({ pendingCount }) => pendingCount > 0),
  };
}
