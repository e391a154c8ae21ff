/** A copy of `target` with `changes`. A change to undefined removes the property. */
export function applyChanges<Target extends object>(
  target: Target,
  changes: Partial<Target>,
): Target {
  const entries = Object.entries({ ...target, ...changes });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Target;
}

/** A copy of `items` with two of them exchanged. An index out of range changes nothing. */
export function swapItems<Item>(
  items: readonly Item[],
  firstIndex: number,
  secondIndex: number,
): Item[] {
  const result = [...items];
  const firstItem = items[firstIndex];
  const secondItem = items[secondIndex];
  if (firstItem !== undefined && secondItem !== undefined) {
    result[firstIndex] = secondItem;
    result[secondIndex] = firstItem;
  }
  return result;
}

export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, currentIndex) => currentIndex !== index);
}
