import { clampNumber, formatNumber, roundNumber } from "../numbers";
import { convertFromMetres, convertToMetres, type DepthUnit } from "../units";
import type { Box } from "./shapes";

export interface DepthRange {
  readonly top: number;
  readonly base: number;
}

/** Maps the depths from `top` to `base` linearly to y coordinates that start at `topY`. */
export interface DepthScale extends DepthRange {
  readonly topY: number;
  readonly unitsPerMetre: number;
}

export interface LogColumn {
  readonly x: number;
  readonly width: number;
  readonly scale: DepthScale;
  /** Markers are sized in proportion to it. */
  readonly fontSize: number;
}

export interface DepthTick {
  readonly y: number;
  readonly label: string;
}

/** A `depth` outside the range of `scale` maps to its nearer end. */
export function getDepthY(scale: DepthScale, depth: number): number {
  const clampedDepth = clampNumber(depth, scale.top, scale.base);
  return scale.topY + (clampedDepth - scale.top) * scale.unitsPerMetre;
}

/** The part of `column` that `range` covers. Its height is 0 if `range` is outside the scale. */
export function getRangeBox({ x, width, scale }: LogColumn, range: DepthRange): Box {
  const y = getDepthY(scale, range.top);
  return { x, y, width, height: getDepthY(scale, range.base) - y };
}

/** Ticks at multiples of 1, 2 or 5 times a power of ten in `depthUnit`, at least `minSpacing` apart. */
export function listDepthTicks(
  scale: DepthScale,
  depthUnit: DepthUnit,
  minSpacing: number,
): DepthTick[] {
  const minStep = convertFromMetres(minSpacing / scale.unitsPerMetre, depthUnit);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const countSteps = (depth: number): number =>
    roundNumber(convertFromMetres(depth, depthUnit) / step);
  const firstIndex = Math.ceil(countSteps(scale.top));
  const tickCount = Math.floor(countSteps(scale.base)) - firstIndex + 1;

  return Array.from({ length: tickCount }, (_, index) => {
    const value = (firstIndex + index) * step;
    const y = getDepthY(scale, convertToMetres(value, depthUnit));
    return { y, label: formatNumber(value, step < 1 ? 1 : 0) };
  });
}
