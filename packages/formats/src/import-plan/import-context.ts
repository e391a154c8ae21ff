import { createFailure, type Result } from "../input";
import { findPack, type ProjectData, type VersionedPack } from "../project-data";
import type { ImportOptions } from "./import-plan";
import { createPlanBuilder, type PlanBuilder } from "./plan-builder";

export interface ImportContext extends ImportOptions {
  readonly data: ProjectData;
  /** The version that the project is pinned to. */
  readonly pack: VersionedPack;
  readonly builder: PlanBuilder;
}

export function createImportContext(
  data: ProjectData,
  options: ImportOptions,
): Result<ImportContext> {
  const pack = findPack(data, data.project.packVersion);
  if (!pack) return createFailure("This project’s forms are not on this device yet. Sync first.");
  return { ok: true, ...options, data, pack, builder: createPlanBuilder() };
}
