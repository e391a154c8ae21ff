import type { Conflict } from "@rockhead/api-client";
import { floorToRoundNumber, formatNumber } from "@rockhead/domain/numbers";

import { getSidePosition, measureOffset } from "./position-presentation";

/** Space for a marker at the edge of the plan, in pixels. */
const PADDING = 24;
const MIN_SPAN_M = 1;

interface Size {
  readonly width: number;
  readonly height: number;
}

interface Circle {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
}

/** In pixels, with north up. A circle's radius is the position's accuracy, or zero without one. */
export interface PlanLayout {
  readonly winner: Circle;
  readonly loser: Circle;
  /** The side of one square of the background grid. */
  readonly gridStep: { readonly length: number; readonly label: string };
}

/** Fits both positions and their accuracy circles into `size`, at one scale on both axes. */
export function layOutPlan(conflict: Conflict, size: Size): PlanLayout | null {
  const offset = measureOffset(conflict);
  if (!offset || size.width <= 2 * PADDING) return null;

  const winner = { x: 0, y: 0, radius: getSidePosition(conflict.winner).gpsAccuracyM ?? 0 };
  const loser = {
    x: offset.eastM,
    y: -offset.northM,
    radius: getSidePosition(conflict.loser).gpsAccuracyM ?? 0,
  };
  const horizontal = measureExtent([winner, loser], "x");
  const vertical = measureExtent([winner, loser], "y");
  const pixelsPerMetre = Math.min(
    (size.width - 2 * PADDING) / horizontal.span,
    (size.height - 2 * PADDING) / vertical.span,
  );
  const projectCircle = ({ x, y, radius }: Circle): Circle => ({
    x: size.width / 2 + (x - horizontal.midpoint) * pixelsPerMetre,
    y: size.height / 2 + (y - vertical.midpoint) * pixelsPerMetre,
    radius: radius * pixelsPerMetre,
  });

  const step = floorToRoundNumber(size.height / 3 / pixelsPerMetre);
  return {
    winner: projectCircle(winner),
    loser: projectCircle(loser),
    gridStep: { length: step * pixelsPerMetre, label: `${formatNumber(step)} m` },
  };
}

function measureExtent(
  circles: readonly Circle[],
  axis: "x" | "y",
): { midpoint: number; span: number } {
  const min = Math.min(...circles.map((circle) => circle[axis] - circle.radius));
  const max = Math.max(...circles.map((circle) => circle[axis] + circle.radius));
  return { midpoint: (min + max) / 2, span: Math.max(MIN_SPAN_M, max - min) };
}
