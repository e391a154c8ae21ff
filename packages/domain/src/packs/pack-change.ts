import isEqual from "fast-deep-equal";

export interface PackChange {
  readonly action: "add" | "remove" | "change";
  readonly entity: "profile" | "table" | "field" | "rule" | "setting";
  /** For a field, the label of its table. */
  readonly tableLabel?: string;
  /** "Adds the field Barrel to Core runs" */
  readonly description: string;
  /** The profiles that a table or field change applies to. Empty for other entities. */
  readonly profileCodes: readonly string[];
}

export type UnscopedChange = Omit<PackChange, "profileCodes">;

interface ListDifference<Item> {
  readonly added: readonly Item[];
  readonly removed: readonly Item[];
  readonly retained: readonly (readonly [previous: Item, next: Item])[];
  /** Whether the retained items changed their relative order. */
  readonly isReordered: boolean;
}

export function compareLists<Item>(
  previousItems: readonly Item[],
  nextItems: readonly Item[],
  keyProperty: keyof Item,
): ListDifference<Item> {
  const previousByKey = new Map(previousItems.map((item) => [item[keyProperty], item]));
  const nextKeys = new Set(nextItems.map((item) => item[keyProperty]));
  return {
    added: nextItems.filter((item) => !previousByKey.has(item[keyProperty])),
    removed: previousItems.filter((item) => !nextKeys.has(item[keyProperty])),
    retained: nextItems.flatMap((next) => {
      const previous = previousByKey.get(next[keyProperty]);
      return previous === undefined ? [] : [[previous, next] as const];
    }),
    isReordered: !isEqual(
      [...previousByKey.keys()].filter((key) => nextKeys.has(key)),
      [...nextKeys].filter((key) => previousByKey.has(key)),
    ),
  };
}

/** The `labels` of the properties that differ. Absent, false and empty values count as equal. */
export function listChangedProperties<Item>(
  previous: Item,
  next: Item,
  labels: Readonly<Partial<Record<keyof Item, string>>>,
): string[] {
  return (Object.keys(labels) as (keyof Item)[])
    .filter((property) => !isEqual(previous[property], next[property]))
    .filter((property) => !(isUnset(previous[property]) && isUnset(next[property])))
    .flatMap((property) => labels[property] ?? []);
}

function isUnset(value: unknown): boolean {
  return [undefined, false, "", [], {}].some((unsetValue) => isEqual(value, unsetValue));
}
