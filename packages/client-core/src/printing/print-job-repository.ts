import type { LogRecord } from "@rockhead/api-client";
import type { LabelSource } from "@rockhead/domain/labels";

import type { SqlExecutor } from "../database";

/** One queued label. Only IDs are stored, so the rest is current whenever the job is read. */
export interface PrintJob extends LabelSource {
  readonly id: number;
  readonly sample: LogRecord;
  /** Why the last attempt failed, in the user's words. */
  readonly error: string | null;
}

export interface PrintJobSummary {
  readonly jobCount: number;
  /** The error of the oldest failed job. */
  readonly error: string | null;
}

interface PrintJobRepository {
  /** Skips a container that is already queued. */
  insertJobs(sampleId: string, containerNumbers: readonly number[]): Promise<void>;
  listJobs(limit: number, afterJobId?: number): Promise<PrintJob[]>;
  getSummary(sampleId?: string): Promise<PrintJobSummary>;
  setJobError(jobId: number, error: string): Promise<void>;
  deleteJob(jobId: number): Promise<void>;
  deleteAllJobs(): Promise<void>;
}

interface PrintJobRow extends Pick<PrintJob, "id" | "containerNumber" | "error"> {
  readonly sampleJson: string;
  readonly locId: string;
  readonly code: string;
  readonly name: string;
}

/**
 * A deleted sample's jobs are filtered out, not deleted, so that undoing the deletion restores them.
 * CROSS JOIN fixes the join order, which keeps the cost independent of the number of records.
 */
const FROM_ACTIVE_JOBS = `
  FROM print_jobs
  CROSS JOIN records ON records.id = sample_id
  CROSS JOIN locations ON locations.id = records.location_id
  CROSS JOIN projects ON projects.id = records.project_id
  WHERE NOT records.deleted AND NOT projects.is_hidden`;

export function createPrintJobRepository(database: SqlExecutor): PrintJobRepository {
  return {
    insertJobs: (sampleId, containerNumbers) =>
      database.runStatement(
        `INSERT OR IGNORE INTO print_jobs (sample_id, container_number)
         SELECT ?, value FROM json_each(?)`,
        [sampleId, JSON.stringify(containerNumbers)],
      ),
    async listJobs(limit, afterJobId = 0) {
      const rows = await database.queryRows<PrintJobRow>(
        `SELECT print_jobs.id AS id, container_number AS containerNumber, error,
           records.data AS sampleJson, locations.data ->> 'locId' AS locId,
           projects.data ->> 'code' AS code, projects.data ->> 'name' AS name
         ${FROM_ACTIVE_JOBS} AND print_jobs.id > ? ORDER BY print_jobs.id LIMIT ?`,
        [afterJobId, limit],
      );
      return rows.map(parseJobRow);
    },
    async getSummary(sampleId) {
      const fromJobs = `${FROM_ACTIVE_JOBS} ${sampleId ? "AND sample_id = ?" : ""}`;
      const [summary] = await database.queryRows<PrintJobSummary>(
        `SELECT (SELECT count(*) ${fromJobs}) AS jobCount,
           (SELECT error ${fromJobs} AND error IS NOT NULL ORDER BY print_jobs.id) AS error`,
        sampleId ? [sampleId, sampleId] : [],
      );
      return summary ?? { jobCount: 0, error: null };
    },
    setJobError: (jobId, error) =>
      database.runStatement("UPDATE print_jobs SET error = ? WHERE id = ?", [error, jobId]),
    deleteJob: (jobId) => database.runStatement("DELETE FROM print_jobs WHERE id = ?", [jobId]),
    deleteAllJobs: () => database.runStatement("DELETE FROM print_jobs"),
  };
}

function parseJobRow({ sampleJson, locId, code, name, ...job }: PrintJobRow): PrintJob {
  const sample = JSON.parse(sampleJson) as LogRecord;
  return { ...job, sample, location: { locId }, project: { code, name } };
}
