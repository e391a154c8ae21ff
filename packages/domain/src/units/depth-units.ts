import { roundNumber } from "../numbers";

/** The unit that lengths are shown and typed in. They are always stored in metres. */
export type DepthUnit = "m" | "ft";

const METRES_PER_FOOT = 0.3048;

export function convertFromMetres(metres: number, depthUnit: DepthUnit): number {
  return depthUnit === "m" ? metres : roundNumber(metres / METRES_PER_FOOT);
}

export function convertToMetres(length: number, depthUnit: DepthUnit): number {
  return depthUnit === "m" ? length : roundNumber(length * METRES_PER_FOOT);
}
