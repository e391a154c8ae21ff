import type { TableDef } from "@rockhead/api-client";
import { calculateValues } from "@rockhead/domain/records";
import { isSptValue } from "@rockhead/domain/spt";
import {
  getFieldValue,
  isCalculatedField,
  mergeValues,
  type RecordValues,
} from "@rockhead/domain/tables";

import { SPT_HEADINGS } from "../ags-mapping/spt-cells";
import { describeDifference } from "../import-plan/describe-difference";
import { type IncomingRow, readFileCells } from "./incoming-rows";
import type { StoredRow } from "./match-records";
import type { SourceGroup } from "./source-groups";
import { mergeSptValues } from "./spt-values";

/**
 * The headings under which the file states something other than what `stored` exports as. A blank
 * cell is never a change, and nor is the rounding or transliteration of an export.
 */
export function listChangedHeadings(
  { fileCells, cells }: IncomingRow,
  stored: StoredRow,
): string[] {
  return Object.keys(fileCells).filter(
    (heading) => cells[heading] !== undefined && cells[heading] !== stored.cells[heading],
  );
}

/** "Description: “CLAY” here, “Firm CLAY” in the file.", for each changed heading. */
export function describeChangedCells(incoming: IncomingRow, stored: StoredRow): string {
  return listChangedHeadings(incoming, stored)
    .map((heading) => {
      const binding = stored.tableMapping.bindings.find(({ column }) => column.heading === heading);
      const label = binding?.field.label ?? heading;
      return describeDifference(label, stored.cells[heading], incoming.cells[heading]);
    })
    .join(" ");
}

/** The values of `stored` with the changes that `incoming` states. */
export function applyChangedCells(
  source: SourceGroup,
  incoming: IncomingRow,
  stored: StoredRow,
): RecordValues {
  const changedHeadings = listChangedHeadings(incoming, stored);
  const { table, bindings, sptField } = stored.tableMapping;
  const isSptChanged = changedHeadings.some((heading) => SPT_HEADINGS.includes(heading));
  const changedFields = {
    table,
    bindings: bindings.filter(({ column }) => changedHeadings.includes(column.heading)),
    sptField: isSptChanged ? sptField : undefined,
  };
  const changes = { ...readFileCells(source, changedFields, incoming.fileCells).values };

  for (const [fieldKey, value] of Object.entries(changes)) {
    const loggedValue = getFieldValue(stored.record.values, fieldKey);
    if (isSptValue(loggedValue) && isSptValue(value)) {
      changes[fieldKey] = mergeSptValues(loggedValue, value);
    }
  }
  return mergeValues(stored.record.values, changes);
}

/** An imported result is stored only while its formula's inputs are blank. */
export function omitDerivableValues(table: TableDef, values: RecordValues): RecordValues {
  const calculatedKeys = table.fields
    .filter((field) => isCalculatedField(field) && getFieldValue(values, field.key) !== undefined)
    .map((field) => field.key);
  if (calculatedKeys.length === 0) return values;
  const derivedValues = calculateValues(table, omitValues(values, calculatedKeys));
  const derivableKeys = calculatedKeys.filter(
    (key) => getFieldValue(derivedValues, key) !== undefined,
  );
  return omitValues(values, derivableKeys);
}

function omitValues(values: RecordValues, fieldKeys: readonly string[]): RecordValues {
  return mergeValues(values, Object.fromEntries(fieldKeys.map((key) => [key, undefined])));
}
