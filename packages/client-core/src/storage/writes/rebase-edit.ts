import type { Location, LogRecord } from "@rockhead/api-client";
import { getPosition } from "@rockhead/domain/locations";
import isEqual from "fast-deep-equal";

import type { SyncedRow } from "../row-types";

interface RowVersions<Row> {
  readonly before: Row;
  readonly after: Row;
  readonly current: Row;
}

/**
 * Applies the difference between `before` and `after` to `current`. The result is only what the
 * device shows until the next sync: the server merges the same edit and records any conflict.
 */
export function rebaseEdit(versions: RowVersions<SyncedRow>): SyncedRow {
  const row = rebaseRow(versions);
  // An edit beats a delete, so the saved row stays visible until the server confirms that.
  return { ...row, deleted: row.deleted && versions.after.deleted };
}

function rebaseRow(versions: RowVersions<SyncedRow>): SyncedRow {
  if ("locId" in versions.after) return rebaseLocation(versions as RowVersions<Location>);
  if ("values" in versions.after) return rebaseRecord(versions as RowVersions<LogRecord>);
  return rebaseFields(versions);
}

function rebaseLocation(versions: RowVersions<Location>): Location {
  const position = getPosition(versions.after);
  const isMoved = !isEqual(getPosition(versions.before), position);
  return { ...rebaseFields(versions), ...(isMoved ? position : {}) };
}

function rebaseRecord(versions: RowVersions<LogRecord>): LogRecord {
  const { before, after } = versions;
  const record = {
    ...rebaseFields(versions),
    values: rebaseFields(selectField(versions, "values")),
    previousBarcodes: rebaseSet(selectField(versions, "previousBarcodes")),
    overriddenWarnings: rebaseSet(selectField(versions, "overriddenWarnings")),
  };
  if (before.top === after.top && before.base === after.base) return record;

  // Top and base are one field: half of each of two intervals could put the base above the top.
  const values = copyFields(record.values, after.values, findDepthKeys(versions));
  return { ...record, values, top: after.top, base: after.base };
}

/** The keys of `values` that mirror `top` or `base` in all three versions. */
function findDepthKeys({ before, after, current }: RowVersions<LogRecord>): string[] {
  const mirrorsDepth = (key: string, depth: "top" | "base"): boolean =>
    [before, after, current].every((record) => (record.values[key] ?? null) === record[depth]);
  return Object.keys({ ...current.values, ...after.values }).filter(
    (key) => mirrorsDepth(key, "top") || mirrorsDepth(key, "base"),
  );
}

function rebaseFields<Row extends object>({ before, after, current }: RowVersions<Row>): Row {
  const keys = Object.keys({ ...before, ...after }) as (keyof Row)[];
  const changedKeys = keys.filter((key) => !isEqual(before[key], after[key]));
  return copyFields(current, after, changedKeys);
}

function rebaseSet<Item>({ before, after, current }: RowVersions<Item[]>): Item[] {
  const hasItem = (items: Item[], item: Item): boolean =>
    items.some((candidate) => isEqual(candidate, item));
  return [
    ...current.filter((item) => hasItem(after, item) || !hasItem(before, item)),
    ...after.filter((item) => !hasItem(before, item) && !hasItem(current, item)),
  ];
}

function copyFields<Row extends object>(target: Row, source: Row, keys: (keyof Row)[]): Row {
  const result = { ...target };
  for (const key of keys) {
    if (source[key] === undefined) delete result[key];
    else result[key] = source[key];
  }
  return result;
}

function selectField<Row, Key extends keyof Row>(
  { before, after, current }: RowVersions<Row>,
  key: Key,
): RowVersions<Row[Key]> {
  return { before: before[key], after: after[key], current: current[key] };
}
