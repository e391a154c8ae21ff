import type { LogRecord, PackDefinition, TableDef } from "@rockhead/api-client";

import { evaluateExpression, isConditionMet } from "../expressions";
import { compareNumbers, roundNumber } from "../numbers";
import { calculateSptResult, isSptValue, SPT_INCREMENT_COUNT, SPT_INCREMENT_MM } from "../spt";
import { findField, findTable, mergeValues, TABLE_KEYS, type RecordValues } from "../tables";
import { DEPTH_DECIMALS } from "../units";
import { calculateValues, toFieldValue } from "./calculated-values";
import { getDepths, toDepthValues, type Depths } from "./depths";

const FULL_DRIVE_M = (SPT_INCREMENT_COUNT * SPT_INCREMENT_MM) / 1000;

export interface LinkedRecordOffer {
  readonly table: TableDef;
  /** For `createDefaultValues`. */
  readonly prefilledValues: RecordValues;
}

/** The records to offer after saving `savedRecord`, except those already among `locationRecords`. */
export function getLinkedRecordOffers(
  pack: PackDefinition,
  savedRecord: LogRecord,
  locationRecords: readonly LogRecord[],
): LinkedRecordOffer[] {
  const sourceTable = findTable(pack, savedRecord.activityCode, savedRecord.tableKey);
  if (!sourceTable?.linkedRecordTemplates) return [];
  const sourceValues = calculateValues(sourceTable, savedRecord.values);
  return sourceTable.linkedRecordTemplates
    .filter((template) => isConditionMet(template.offeredWhen, sourceValues))
    .flatMap((template) => {
      const table = findTable(pack, savedRecord.activityCode, template.tableKey);
      return table ? [buildOffer(table, template.values, sourceValues)] : [];
    })
    .flatMap((offer) => {
      const limitedOffer = limitToPenetration(offer, savedRecord);
      const isLogged = [offer, limitedOffer].some((each) => isAlreadyLogged(each, locationRecords));
      return isLogged ? [] : [limitedOffer];
    });
}

function buildOffer(
  table: TableDef,
  expressionByFieldKey: Readonly<Record<string, string>>,
  sourceValues: RecordValues,
): LinkedRecordOffer {
  const entries = Object.entries(expressionByFieldKey)
    .filter(([fieldKey]) => findField(table, fieldKey))
    .map(([fieldKey, expression]) => {
      const { value } = evaluateExpression(expression, sourceValues);
      return [fieldKey, toFieldValue(value)] as const;
    });
  return { table, prefilledValues: mergeValues({}, Object.fromEntries(entries)) };
}

/** A sample that is offered over the full drive of an SPT ends where the test stopped. */
function limitToPenetration(offer: LinkedRecordOffer, test: LogRecord): LinkedRecordOffer {
  const { table, prefilledValues } = offer;
  const sptValue = Object.values(test.values).find(isSptValue);
  const penetrationMm = sptValue && calculateSptResult(sptValue).totalPenetrationMm;
  if (table.key !== TABLE_KEYS.samples || typeof penetrationMm !== "number") return offer;

  const { top, base } = getDepths(table, prefilledValues);
  if (top === null || base === null || compareNumbers(base - top, FULL_DRIVE_M) !== 0) return offer;
  const length = Math.min(FULL_DRIVE_M, roundNumber(penetrationMm / 1000, DEPTH_DECIMALS));
  const depthValues = toDepthValues(table, { top, base: roundNumber(top + length) });
  return { table, prefilledValues: { ...prefilledValues, ...depthValues } };
}

function isAlreadyLogged(
  { table, prefilledValues }: LinkedRecordOffer,
  records: readonly LogRecord[],
): boolean {
  const depths = getDepths(table, prefilledValues);
  return records.some(
    (record) => record.tableKey === table.key && !record.deleted && hasSameDepths(record, depths),
  );
}

/** A missing base matches any base. */
function hasSameDepths(left: Depths, right: Depths): boolean {
  if (left.top === null || right.top === null) return false;
  if (compareNumbers(left.top, right.top) !== 0) return false;
  return left.base === null || right.base === null || compareNumbers(left.base, right.base) === 0;
}
