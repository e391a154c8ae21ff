import type { LogRecord } from "@rockhead/api-client";
import { buildProjectData, unwrapResult } from "@rockhead/dev/fixtures/project-data";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";

import { type AgsColumn, type CellsByHeading, listGroupRows, readAgs } from "../../ags";
import type { DataFlag, ProjectData } from "../../project-data";
import { exportAgs } from "../export-ags";

interface ExportedFile {
  readonly flags: readonly DataFlag[];
  listRows(groupName: string): CellsByHeading[];
  findColumn(heading: string): AgsColumn | undefined;
}

const EMPTY_PROJECT = buildProjectData();
export const LOCATION = buildLocation(EMPTY_PROJECT.project.id, { type: "CP" });

export function buildTableRecord(
  tableKey: string,
  values: LogRecord["values"],
  overrides: Partial<LogRecord> = {},
): LogRecord {
  return buildRecord(LOCATION, { tableKey, values, ...overrides });
}

/** Exports a project, by default of `LOCATION` alone, and reads the file back. */
export async function exportProject(overrides: Partial<ProjectData>): Promise<ExportedFile> {
  const data = { ...EMPTY_PROJECT, locations: [LOCATION], ...overrides };
  const { bytes, flags } = await exportAgs(data, {
    producer: "Erin Walsh",
    now: new Date(2026, 2, 3),
  });
  const { groups } = unwrapResult(await readAgs(bytes));
  return {
    flags,
    listRows: (groupName) => listGroupRows(groups, groupName),
    findColumn: (heading) =>
      groups.flatMap((group) => group.columns).find((column) => column.heading === heading),
  };
}
