import type { LogRecord, TableDef } from "@rockhead/api-client";
import { calculateValues, formatFieldValue } from "@rockhead/domain/records";
import { FIELD_KEYS, getFieldValue, getOrderedFields, isDepthField } from "@rockhead/domain/tables";
import type { DepthUnit } from "@rockhead/domain/units";

const { samples } = FIELD_KEYS;
const DISPATCH_KEYS: readonly string[] = [
  samples.dispatchRef,
  samples.dispatchedAt,
  samples.laboratory,
  samples.requestedTests,
];

export interface SampleDetail {
  readonly key: string;
  readonly label: string;
  readonly text: string;
}

interface SampleDetailGroups {
  readonly general: readonly SampleDetail[];
  readonly dispatch: readonly SampleDetail[];
}

/** The filled fields in form order, without the ref and depths that the screen's header shows. */
export function groupSampleDetails(
  table: TableDef,
  sample: Pick<LogRecord, "values">,
  depthUnit: DepthUnit,
): SampleDetailGroups {
  const values = calculateValues(table, sample.values);
  const details = getOrderedFields(table)
    .filter(({ key }) => key !== samples.ref && !isDepthField(table, key))
    .map((field) => ({
      key: field.key,
      label: field.label,
      text: formatFieldValue(field, getFieldValue(values, field.key), depthUnit),
    }))
    .filter(({ text }) => text !== "");
  return {
    general: details.filter(({ key }) => !DISPATCH_KEYS.includes(key)),
    dispatch: details.filter(({ key }) => DISPATCH_KEYS.includes(key)),
  };
}
