import type { DepthScale } from "./depth-scale";
import { LABEL_HEIGHT } from "./labeled-columns";
import type { LogItem, LogItems } from "./log-items";

const EMPTY_LOG_DEPTH = 5;
const MIN_DEPTH = 1;
/** The space below the deepest item, as a fraction of its depth and at most in metres. */
const MARGIN_FRACTION = 0.08;
const MAX_MARGIN = 1;
const MIN_PIXELS_PER_METRE = 28;
/** The most that thin layers and crowded labels enlarge the scale to. */
const MAX_PIXELS_PER_METRE = 120;
const MIN_LAYER_HEIGHT = 8;
/** Bounds the drawing's bitmap whatever depth is typed. */
const MAX_HEIGHT = 4000;
/** Labels are crowded where this many consecutive ones need more space than their depths span. */
const CROWDED_LABEL_COUNT = 5;

/** Fills `viewportHeight`, and exceeds it where layers or labels would otherwise be illegible. */
export function chooseScreenScale(
  items: LogItems,
  topY: number,
  viewportHeight: number,
): DepthScale {
  const { layers, samples, sptTests, coreRuns, waterStrikes, casings, backfill, pipes } = items;
  const labeledLists = [samples, sptTests, coreRuns];
  const loggedDepth = [layers, ...labeledLists, waterStrikes, casings, backfill, pipes]
    .flat()
    .reduce((depth, item) => Math.max(depth, item.base), 0);
  const drawnDepth = Math.max(loggedDepth || EMPTY_LOG_DEPTH, MIN_DEPTH);
  const base = drawnDepth + Math.min(drawnDepth * MARGIN_FRACTION, MAX_MARGIN);

  const legibleScale = [...layers.map(getLayerScale), ...labeledLists.flatMap(listLabelScales)]
    .map((scale) => Math.min(scale, MAX_PIXELS_PER_METRE))
    .reduce((largest, scale) => Math.max(largest, scale), MIN_PIXELS_PER_METRE);
  const height = Math.max(
    viewportHeight,
    Math.min(base * legibleScale, MAX_HEIGHT),
    ...labeledLists.map((list) => list.length * LABEL_HEIGHT),
  );
  return { top: 0, base, topY, unitsPerMetre: height / base };
}

function getLayerScale({ top, base, isDraft }: LogItem): number {
  return base > top && !isDraft ? MIN_LAYER_HEIGHT / (base - top) : 0;
}

function listLabelScales(items: readonly LogItem[]): number[] {
  return items.slice(CROWDED_LABEL_COUNT).map((item, index) => {
    const depthSpan = item.top - (items[index]?.top ?? 0);
    return (CROWDED_LABEL_COUNT * LABEL_HEIGHT) / depthSpan;
  });
}
