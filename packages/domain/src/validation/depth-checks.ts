import { compareNumbers } from "../numbers";
import { formatDepth } from "../units";
import type { Finding } from "./findings";
import { areFieldsUnchanged, type ValidationContext } from "./validation-context";

export const DEPTH_ORDER_RULE_ID = "depth-order";

const PLANNED_DEPTH_FACTOR = 1.5;

export function checkDepthOrder(context: ValidationContext): Finding[] {
  const { depthKeys } = context.table;
  const { top, base } = context.depths;
  if (!depthKeys?.base || top === null || base === null) return [];
  if (compareNumbers(base, top) >= 0) return [];
  return [
    {
      ruleId: DEPTH_ORDER_RULE_ID,
      severity: "critical",
      fieldKey: depthKeys.base,
      message: `The base can’t be above the top at ${formatDepth(top, context.depthUnit)}.`,
      isPreexisting: areFieldsUnchanged(context, [depthKeys.top, depthKeys.base]),
    },
  ];
}

export function checkPlannedDepth(context: ValidationContext): Finding[] {
  const { table, depths, depthUnit } = context;
  const { plannedDepth } = context.location;
  const depth = depths.base ?? depths.top;
  const fieldKey = depths.base === null ? table.depthKeys?.top : table.depthKeys?.base;
  if (plannedDepth === null || depth === null || fieldKey === undefined) return [];
  if (compareNumbers(depth, plannedDepth * PLANNED_DEPTH_FACTOR) <= 0) return [];
  const depthText = formatDepth(depth, depthUnit);
  const plannedDepthText = formatDepth(plannedDepth, depthUnit);
  return [
    {
      ruleId: "planned-depth",
      severity: "warning",
      fieldKey,
      message: `${depthText} is more than 50% past the planned depth of ${plannedDepthText}.`,
      isPreexisting: areFieldsUnchanged(context, [fieldKey]),
    },
  ];
}
