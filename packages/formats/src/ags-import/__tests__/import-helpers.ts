import {
  applyImportPlan,
  buildProjectData,
  IMPORT_OPTIONS,
  unwrapResult,
} from "@rockhead/dev/fixtures/project-data";

import { type AgsGroup, type CellsByHeading, writeAgs } from "../../ags";
import type { DifferencePolicy, ImportPlan } from "../../import-plan";
import type { ProjectData } from "../../project-data";
import { planAgsImport } from "../plan-ags-import";

/** A group whose rows belong to BH1 unless they say otherwise. */
export function buildGroup(
  name: string,
  partialRows: readonly CellsByHeading[],
  unitByHeading: CellsByHeading = {},
): AgsGroup {
  const rows = partialRows.map((row): CellsByHeading => ({ LOCA_ID: "BH1", ...row }));
  const headings = [...new Set(rows.flatMap(Object.keys))];
  return {
    name,
    columns: headings.map((heading) => ({
      heading,
      unit: unitByHeading[heading] ?? "",
      type: "X",
    })),
    rows: rows.map((row) => ({ cells: headings.map((heading) => row[heading] ?? "") })),
  };
}

/** Imports `groups`, after a LOCA row for BH1 if they have no LOCA, and applies the plan. */
export async function importGroups(
  groups: readonly AgsGroup[],
  data = buildProjectData(),
  differencePolicy?: DifferencePolicy,
): Promise<ImportPlan & ProjectData> {
  const hasLocations = groups.some((group) => group.name === "LOCA");
  const bytes = await writeAgs(hasLocations ? groups : [buildGroup("LOCA", [{}]), ...groups]);
  const options = { ...IMPORT_OPTIONS, differencePolicy };
  const plan = unwrapResult(await planAgsImport(bytes, data, options));
  return { ...applyImportPlan(data, plan), ...plan };
}
