import type { LogRecord, TableDef } from "@rockhead/api-client";
import { addDispatchFields, DISPATCH_FIELDS, HANDOVER_KEYS } from "@rockhead/domain/dispatch";
import { calculateValues, formatFieldValue } from "@rockhead/domain/records";
import { FIELD_KEYS, getFieldValue, getOrderedFields, isDepthField } from "@rockhead/domain/tables";
import type { DepthUnit } from "@rockhead/domain/units";

const DISPATCH_KEYS = DISPATCH_FIELDS.map(({ key }) => key);
const OMITTED_KEYS: readonly string[] = [FIELD_KEYS.samples.ref, ...Object.values(HANDOVER_KEYS)];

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
  const details = getOrderedFields(addDispatchFields(table))
    .filter(({ key }) => !OMITTED_KEYS.includes(key) && !isDepthField(table, key))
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
