import type { Project } from "@rockhead/api-client";

import type { SqlExecutor, SqlValue } from "../../database";
import type { StoreContext } from "../store-context";
import { NEEDS_POSITION_CHOICE } from "./conflict-repository";

export interface StoredProject extends Project {
  /** The user has lost access. The project's rows and unsent work stay on the device. */
  readonly isHidden: boolean;
  /** False until the first complete pull. `SyncEngine.downloadProject` requests it. */
  readonly isDownloaded: boolean;
  readonly lastSyncedAt: string | null;
  /** Rows with an unacknowledged mutation or an image to upload. Each row counts once. */
  readonly pendingCount: number;
  /** Locations that wait for a choice of position. */
  readonly conflictCount: number;
  readonly locationCount: number;
  readonly completeLocationCount: number;
}

export interface ProjectRepository {
  /** The visible projects, by code. */
  listProjects(): Promise<StoredProject[]>;
  listHiddenProjects(): Promise<StoredProject[]>;
  /** Also finds a hidden project. */
  findProject(projectId: string): Promise<StoredProject | null>;
  /** Stores a project that the server returned. */
  saveProject(project: Project): Promise<void>;
  /** Stores the server's complete list and hides every project that is not in it. */
  saveProjectList(projects: readonly Project[]): Promise<void>;
  hideProject(projectId: string): Promise<void>;
}

type ProjectRow = Omit<StoredProject, keyof Project | "isHidden" | "isDownloaded"> & {
  readonly data: string;
  readonly isHidden: number;
};

const SELECT_PROJECTS = `
  SELECT data, is_hidden AS isHidden, last_synced_at AS lastSyncedAt,
    (SELECT coalesce(sum(row_count), 0) FROM pending_counts WHERE project_id = projects.id) +
    (SELECT count(*) FROM acknowledged_photos_to_upload
     WHERE project_id = projects.id) AS pendingCount,
    (SELECT count(DISTINCT row_id) FROM conflicts
     WHERE project_id = projects.id AND ${NEEDS_POSITION_CHOICE}) AS conflictCount,
    (SELECT coalesce(sum(location_count), 0) FROM location_counts
     WHERE project_id = projects.id) AS locationCount,
    (SELECT coalesce(sum(location_count), 0) FROM location_counts
     WHERE project_id = projects.id AND status = 'complete') AS completeLocationCount
  FROM projects`;

export function createProjectRepository({
  database,
  commitChange,
}: StoreContext): ProjectRepository {
  return {
    listProjects: () => queryProjects(database, "NOT is_hidden"),
    listHiddenProjects: () => queryProjects(database, "is_hidden"),
    findProject: async (projectId) =>
      (await queryProjects(database, "id = ?", [projectId]))[0] ?? null,
    saveProject: (project) =>
      commitChange("sync", (transaction) => upsertProjects(transaction, [project])),
    saveProjectList: (projects) =>
      commitChange("sync", async (transaction) => {
        await upsertProjects(transaction, projects);
        await transaction.runStatement(
          `UPDATE projects SET is_hidden = 1
           WHERE NOT is_hidden AND id NOT IN (SELECT value FROM json_each(?))`,
          [JSON.stringify(projects.map(({ id }) => id))],
        );
      }),
    hideProject: (projectId) =>
      commitChange("sync", (transaction) =>
        transaction.runStatement("UPDATE projects SET is_hidden = 1 WHERE id = ?", [projectId]),
      ),
  };
}

async function queryProjects(
  executor: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<StoredProject[]> {
  const rows = await executor.queryRows<ProjectRow>(
    `${SELECT_PROJECTS} WHERE ${condition} ORDER BY lower(data ->> 'code')`,
    parameters,
  );
  return rows.map(({ data, isHidden, ...summary }) => ({
    ...(JSON.parse(data) as Project),
    ...summary,
    isHidden: isHidden === 1,
    isDownloaded: summary.lastSyncedAt !== null,
  }));
}

function upsertProjects(executor: SqlExecutor, projects: readonly Project[]): Promise<void> {
  return executor.runStatement(
    `INSERT INTO projects (id, data) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = excluded.data, is_hidden = 0
     WHERE data <> excluded.data OR is_hidden`,
    [JSON.stringify(projects)],
  );
}
