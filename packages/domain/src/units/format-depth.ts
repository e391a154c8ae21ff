import { formatNumber } from "../numbers";
import { convertFromMetres, type DepthUnit } from "./depth-units";

export const DEPTH_DECIMALS = 2;

/** "1.20" */
export function formatDepthValue(metres: number, depthUnit: DepthUnit): string {
  return formatNumber(convertFromMetres(metres, depthUnit), DEPTH_DECIMALS);
}

/** "1.20 m" */
export function formatDepth(metres: number, depthUnit: DepthUnit): string {
  return `${formatDepthValue(metres, depthUnit)} ${depthUnit}`;
}

/** "0.00 – 1.20 m", a single depth if the other is null, or "" if both are. */
export function formatDepthRange(
  top: number | null,
  base: number | null,
  depthUnit: DepthUnit,
): string {
  const depths = [top, base].filter((depth) => depth !== null);
  if (depths.length === 0) return "";
  return `${depths.map((depth) => formatDepthValue(depth, depthUnit)).join(" – ")} ${depthUnit}`;
}
