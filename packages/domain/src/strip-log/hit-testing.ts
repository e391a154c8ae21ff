import type { StripLogTarget } from "./screen-layout";
import type { Box, Point } from "./shapes";

/** Half of a full-size touch target. */
const MAX_DISTANCE = 24;

/** The target nearest to `point` within `MAX_DISTANCE`. Of equally near `targets`, the last. */
export function findNearestTarget(
  targets: readonly StripLogTarget[],
  point: Point,
): StripLogTarget | null {
  let nearestTarget: StripLogTarget | null = null;
  let nearestDistance = MAX_DISTANCE;
  for (const target of targets) {
    const distance = measureDistanceToBox(target.box, point);
    if (distance > nearestDistance) continue;
    nearestTarget = target;
    nearestDistance = distance;
  }
  return nearestTarget;
}

/** 0 if the point is inside `box`. */
function measureDistanceToBox(box: Box, [x, y]: Point): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}
