import { LABEL_HEIGHT } from "./labeled-columns";
import { spreadLabels } from "./labels";
import type { LogElement } from "./log-element";

const PREFERRED_HEIGHT = 48;

/**
 * Enlarges the boxes of one column's short `elements`: to `LABEL_HEIGHT`, moving them apart where
 * necessary, and then towards `PREFERRED_HEIGHT` as far as the space between them allows. They are
 * returned after the tall elements, so that they take the tap.
 */
export function enlargeTapBoxes(elements: readonly LogElement[]): LogElement[] {
  const isShort = ({ box }: LogElement): boolean => box.height < PREFERRED_HEIGHT * 1.5;
  const extents = elements
    .filter(isShort)
    .sort((left, right) => left.box.y - right.box.y)
    .map((element) => {
      const height = Math.max(element.box.height, LABEL_HEIGHT);
      return { element, y: element.box.y - (height - element.box.height) / 2, height };
    });

  const enlargedElements = spreadLabels(extents, 0, Infinity).map(
    ({ element, y, height }, index, spreadExtents) => {
      const previous = spreadExtents[index - 1];
      const next = spreadExtents[index + 1];
      const missingHeight = Math.max(0, PREFERRED_HEIGHT - height);
      const above = Math.min(missingHeight, previous ? y - previous.y - previous.height : y) / 2;
      const below = Math.min(missingHeight, next ? next.y - y - height : Infinity) / 2;
      return { ...element, box: { ...element.box, y: y - above, height: height + above + below } };
    },
  );
  return [...elements.filter((element) => !isShort(element)), ...enlargedElements];
}
