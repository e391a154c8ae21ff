import { normalizeLocId } from "@rockhead/domain/locations";
import { FIELD_KEYS } from "@rockhead/domain/tables";

import { IS_UNDISPATCHED_SAMPLE, selectValue, type SqlFragment } from "./sample-sql";

/** Each has an index on its lower-case value. */
const SEARCHED_KEYS = [FIELD_KEYS.samples.ref, FIELD_KEYS.samples.type];
const MAX_CODE_POINT = 0x10ffff;
/** A word that this many samples match fills a page sooner than its matches could be listed. */
const COMMON_WORD_MATCH_COUNT = 200;

/**
 * The conditions on `locations` joined with `records` for one search word. The first reads only the
 * location, so that SQLite skips the samples of the locations that cannot match.
 */
export function buildWordConditions(projectId: string, word: string): SqlFragment[] {
  const locIdMatch = {
    sql: "instr(locations.normalized_loc_id, ?) > 0",
    parameters: [normalizeLocId(word)],
  };
  const valueMatches = SEARCHED_KEYS.map((fieldKey) => ({
    sql: `lower(${selectValue(fieldKey)}) BETWEEN lower(?) AND lower(?) || char(${MAX_CODE_POINT})`,
    parameters: [word, word],
  }));
  const locationIds = joinFragments(
    valueMatches.map(({ sql, parameters }) => ({
      sql: `SELECT location_id FROM records
        WHERE project_id = ? AND ${IS_UNDISPATCHED_SAMPLE} AND ${sql}`,
      parameters: [projectId, ...parameters],
    })),
    " UNION ALL ",
  );
  const isCommonWord = {
    ...locationIds,
    sql: `EXISTS (${locationIds.sql} LIMIT 1 OFFSET ${COMMON_WORD_MATCH_COUNT})`,
  };
  const hasMatchingSample = { ...locationIds, sql: `locations.id IN (${locationIds.sql})` };

  return [
    joinFragments([locIdMatch, isCommonWord, hasMatchingSample], " OR "),
    joinFragments([locIdMatch, ...valueMatches], " OR "),
  ];
}

function joinFragments(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return {
    sql: fragments.map(({ sql }) => sql).join(separator),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}
