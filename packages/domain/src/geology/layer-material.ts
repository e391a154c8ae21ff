import type { LogRecord } from "@rockhead/api-client";

import { FIELD_KEYS, getTextValue, TABLE_KEYS } from "../tables";
import { resolveBackfillMaterial } from "./backfill";
import type { Material } from "./materials";
import { resolveMaterial } from "./resolve-material";

const LAYER_TABLE_KEYS: readonly string[] = [
  TABLE_KEYS.strata,
  TABLE_KEYS.drillersLog,
  TABLE_KEYS.backfill,
];

/** Whether each record of the table is a depth interval of one material. */
export function isLayerTable(tableKey: string): boolean {
  return LAYER_TABLE_KEYS.includes(tableKey);
}

/** The material of a record of a layer table. */
export function resolveLayerMaterial({ tableKey, values }: LogRecord): Material {
  if (tableKey !== TABLE_KEYS.backfill) return resolveMaterial(values);
  const { legendCode, description } = FIELD_KEYS.backfill;
  const material = resolveBackfillMaterial(getTextValue(values, legendCode) ?? "");
  if (material.key !== "unknown") return material;
  return resolveBackfillMaterial(getTextValue(values, description) ?? "");
}
