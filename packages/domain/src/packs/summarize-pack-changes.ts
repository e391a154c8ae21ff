import { formatCount } from "../numbers";
import { joinPhrases } from "../text";
import type { PackChange } from "./pack-change";

type ChangeGroup = Pick<PackChange, "action" | "entity" | "tableLabel"> & {
  readonly count: number;
};

const MAX_PHRASE_COUNT = 3;
const WORDING_BY_ACTION = {
  add: { verb: "adds", preposition: "to" },
  remove: { verb: "removes", preposition: "from" },
  change: { verb: "changes", preposition: "in" },
};

/** The predicate of a sentence about a version: "adds 1 field to Samples". */
export function summarizePackChanges(changes: readonly PackChange[]): string {
  if (changes.length === 0) return "changes nothing";
  const groups = countSimilarChanges(changes);
  const phrases = groups.slice(0, MAX_PHRASE_COUNT).map(describeGroup);
  const omittedCount = groups.slice(MAX_PHRASE_COUNT).reduce((sum, { count }) => sum + count, 0);
  if (omittedCount > 0) phrases.push(`makes ${formatCount(omittedCount, "other change")}`);
  return joinPhrases(phrases);
}

function countSimilarChanges(changes: readonly PackChange[]): ChangeGroup[] {
  const groupByKey = new Map<string, ChangeGroup>();
  for (const { action, entity, tableLabel } of changes) {
    const key = [action, entity, tableLabel].join("/");
    const count = (groupByKey.get(key)?.count ?? 0) + 1;
    groupByKey.set(key, { action, entity, tableLabel, count });
  }
  return [...groupByKey.values()];
}

function describeGroup({ action, entity, tableLabel, count }: ChangeGroup): string {
  const { verb, preposition } = WORDING_BY_ACTION[action];
  const phrase = `${verb} ${formatCount(count, entity)}`;
  return tableLabel === undefined ? phrase : `${phrase} ${preposition} ${tableLabel}`;
}
