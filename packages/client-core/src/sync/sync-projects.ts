import { hasErrorCode, type Project } from "@rockhead/api-client";

import { pullProject } from "./pull";
import { pushProject } from "./push";
import { refreshProjects } from "./refresh-projects";
import type { SyncContext } from "./sync-context";

/** One whole sync. The failure of one project does not stop the others. */
export async function syncProjects(context: SyncContext): Promise<void> {
  const { store } = context;
  const syncedProjectIds: string[] = [];

  for (const project of await refreshProjects(context)) {
    try {
      await syncProject(context, project);
      syncedProjectIds.push(project.id);
    } catch (error) {
      if (hasErrorCode(error, "project_forbidden")) await store.projects.hideProject(project.id);
      else context.reportError(error);
    }
  }
  await store.replication.markSynced(syncedProjectIds);
  await store.replication.deleteExpiredHistory();
}

async function syncProject(context: SyncContext, project: Project): Promise<void> {
  try {
    await exchangeChanges(context, project);
  } catch (error) {
    if (!hasErrorCode(error, "checkpoint_unknown")) throw error;
    await context.store.replication.prepareReplay(project.id);
    await exchangeChanges(context, project);
  }
}

async function exchangeChanges(context: SyncContext, project: Project): Promise<void> {
  // A failed push must prevent the pull. The server may have applied the mutations, and the pull
  // would skip their rows as pending while the cursor moved past them.
  const sentCount = await pushProject(context, project.id);
  const { cursor, checkpoint } = await context.store.replication.getState(project.id);
  const isCurrent = cursor === project.latestCursor && checkpoint === project.checkpoint;
  // The pull fetches a missing pack or fails, so no project counts as synced without its forms.
  const hasPack =
    (await context.store.packs.findPack(project.packId, project.packVersion)) !== null;
  const uploadIds = await context.store.photos.listUnconfirmedUploadIds(project.id);
  const hasUploads = uploadIds.length > 0;
  if (sentCount > 0 || !isCurrent || !hasPack || hasUploads) await pullProject(context, project);
  // An upload moves no checkpoint here, so only this pull can reveal that a restore has lost it.
  if (hasUploads) await context.store.photos.requeueUnconfirmedUploads(uploadIds);
}
