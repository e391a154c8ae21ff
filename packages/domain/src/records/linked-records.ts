import type { LogRecord, PackDefinition, TableDef } from "@rockhead/api-client";

import { evaluateExpression, isConditionMet } from "../expressions";
import { compareNumbers } from "../numbers";
import { findField, findTable, mergeValues, type RecordValues } from "../tables";
import { calculateValues, toFieldValue } from "./calculated-values";
import { getDepths, type Depths } from "./depths";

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
    .filter((offer) => !isAlreadyLogged(offer, locationRecords));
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
