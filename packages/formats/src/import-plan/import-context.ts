import type { PackVersions } from "@rockhead/domain/tables";

import { createFailure, type Result } from "../input";
import { findPinnedPack, indexPacks, type ProjectData, type VersionedPack } from "../project-data";
import type { ImportOptions } from "./import-plan";
import { createPlanBuilder, type PlanBuilder } from "./plan-builder";

export interface ImportContext extends ImportOptions, PackVersions {
  readonly data: ProjectData;
  readonly pack: VersionedPack;
  readonly builder: PlanBuilder;
}

export function createImportContext(
  data: ProjectData,
  options: ImportOptions,
): Result<ImportContext> {
  const pack = findPinnedPack(data);
  if (!pack) return createFailure("This project’s forms are not on this device yet. Sync first.");
  return { ok: true, ...options, ...indexPacks(data), data, pack, builder: createPlanBuilder() };
}
