import { getDepthY, type LogColumn } from "./depth-scale";
import { createRecordElement, type LogElement } from "./log-element";
import type { LogItems, WaterStrikeItem } from "./log-items";
import { createPolygon, createVerticalLine, type Point, type Shape } from "./shapes";

/** An open triangle at each strike, joined to a filled one at the level of its last reading. */
export function layOutWaterColumn(items: LogItems, column: LogColumn): LogElement[] {
  return items.waterStrikes.map((strike) => layOutStrike(strike, column));
}

/** A triangle that points down at `tip`. */
export function createWaterMarker(kind: "strike" | "level", tip: Point, size: number): Shape {
  const [x, y] = tip;
  const halfWidth = size * 0.6;
  return createPolygon([tip, [x - halfWidth, y - size], [x + halfWidth, y - size]], {
    stroke: "accent",
    strokeWidth: 1.5,
    fill: kind === "strike" ? "paper" : "accent",
  });
}

function layOutStrike(strike: WaterStrikeItem, column: LogColumn): LogElement {
  const { x, width, scale, fontSize } = column;
  const centerX = x + width / 2;
  const layOutMarker = (kind: "strike" | "level", depth: number): Shape[] => {
    // An artesian level is negative, and is drawn at ground level.
    const isInRange = depth <= scale.base && (depth > scale.top || scale.top === 0);
    return isInRange ? [createWaterMarker(kind, [centerX, getDepthY(scale, depth)], fontSize)] : [];
  };
  const strikeY = getDepthY(scale, strike.top);
  const levelY = getDepthY(scale, strike.lastReading?.depth ?? strike.top);
  const box = { x, y: strikeY - fontSize, width, height: fontSize };

  return createRecordElement(strike, "Water strike", box, [
    createVerticalLine([centerX, strikeY], levelY - strikeY, { stroke: "accent", isDashed: true }),
    ...layOutMarker("strike", strike.top),
    ...(strike.lastReading ? layOutMarker("level", strike.lastReading.depth) : []),
  ]);
}
