import { type Project, unwrapResponse } from "@rockhead/api-client";

import { downloadPacks } from "./download-packs";
import { assertApiResponse } from "./response-guard";
import type { SyncContext } from "./sync-context";

/** Stores the project list, and returns the projects whose rows this device syncs. */
export async function refreshProjects(context: SyncContext): Promise<Project[]> {
  const { api, store, userId } = context;
  context.reportProgress("projects");
  const listedProjects = await unwrapResponse(api.GET("/projects"));
  assertApiResponse(Array.isArray(listedProjects), "GET /projects");

  const subscribedIds = new Set(await store.replication.listSubscribedProjectIds());
  const isSynced = (project: Project): boolean =>
    project.memberIds.includes(userId) || subscribedIds.has(project.id);

  context.reportProgress("packs");
  const projects: Project[] = [];
  for (const project of listedProjects) {
    projects.push(isSynced(project) ? await downloadProjectPacks(context, project) : project);
  }
  await store.projects.saveProjectList(projects);
  return listedProjects.filter(isSynced);
}

/** Returns the project to store: it keeps its old pin until the device holds the new version. */
async function downloadProjectPacks(context: SyncContext, project: Project): Promise<Project> {
  try {
    await downloadPacks(context, project.packId, [project.packVersion, project.latestPackVersion]);
    return project;
  } catch (error) {
    context.reportError(error);
    const storedProject = await context.store.projects.findProject(project.id);
    const { packVersion, latestPackVersion } = storedProject?.isDownloaded
      ? storedProject
      : project;
    return { ...project, packVersion, latestPackVersion };
  }
}
