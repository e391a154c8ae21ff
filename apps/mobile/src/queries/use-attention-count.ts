import type { LocalStore } from "@rockhead/client-core/storage";

import { useLocalQuery } from "./use-local-query";

/** The number of items that Sync lists under "Needs your attention". */
export function useAttentionCount(): number {
  return useLocalQuery(["attentionCount"], readAttentionCount).data ?? 0;
}

async function readAttentionCount(store: LocalStore): Promise<number> {
  const projects = await store.projects.listProjects();
  const hiddenProjects = await store.projects.listHiddenProjects();
  const rejections = await store.rejections.listRejections();
  return (
    projects.reduce((sum, { conflictCount }) => sum + conflictCount, 0) +
    rejections.filter(({ after }) => projects.some(({ id }) => id === after.projectId)).length +
    projects.filter(
      (project) => project.isDownloaded && project.latestPackVersion > project.packVersion,
    ).length +
    hiddenProjects.filter(({ pendingCount }) => pendingCount > 0).length
  );
}
