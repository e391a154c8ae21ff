import type {
  ConstantValue,
  FieldDef,
  FieldDefault,
  FieldType,
  TableDef,
} from "@rockhead/api-client";

import { checkCondition, checkExpression, isReferenceableKey } from "../expressions";
import { SIGNIFICANT_DECIMALS } from "../numbers";
import { getFormulaOrder, parseDateValue } from "../records";
import { isCalculatedField } from "../tables";
import { checkFieldConsistency } from "./check-field-consistency";
import {
  collectErrors,
  isRepeated,
  prefixMessage,
  type CheckResults,
  type TableScope,
} from "./pack-problem";

export const DEFAULT_KINDS_BY_FIELD_TYPE: Readonly<
  Record<FieldType, readonly FieldDefault["kind"][]>
> = {
  text: ["constant", "carryForward", "nextRef", "currentUser"],
  number: ["constant", "carryForward", "previousBase"],
  int: ["constant", "carryForward", "nextRef"],
  date: ["constant", "carryForward", "now"],
  datetime: ["constant", "carryForward", "now"],
  picklist: ["constant", "carryForward"],
  bool: ["constant", "carryForward"],
  reading: ["constant", "carryForward"],
  description: ["constant", "carryForward"],
  spt: [],
  signature: [],
};

const AGS_HEADING_PATTERN = /^(?=.{3,9}$)[A-Z0-9]{1,4}_[A-Z0-9_]+$/;

/** What is wrong with each setting of a field. `type` covers the unit too. */
export type FieldErrors = Readonly<Partial<Record<keyof FieldDef, string>>>;

export function checkField(field: FieldDef, scope: TableScope): CheckResults {
  const { formula = null, visibleWhen = null, ...otherErrors } = getFieldErrors(field, scope);
  return [
    ...Object.values(otherErrors),
    prefixMessage("Formula", formula),
    prefixMessage("Show when", visibleWhen),
  ];
}

/** `scope.table` must contain `field`. */
export function getFieldErrors(field: FieldDef, scope: TableScope): FieldErrors {
  const { table } = scope;
  const { visibleWhen = "", decimals = 0 } = field;
  const fieldKeys = table.fields.map(({ key }) => key);
  return collectErrors({
    label: field.label.trim() === "" && "Give this field a label.",
    key: checkKey(field, table),
    type: checkFieldConsistency(field, scope),
    picklist: field.type === "picklist" && checkPicklist(field.picklist ?? []),
    decimals:
      decimals > SIGNIFICANT_DECIMALS && `Use at most ${SIGNIFICANT_DECIMALS} decimal places.`,
    default: checkDefault(field),
    formula: checkFormula(field, table),
    visibleWhen: visibleWhen.trim() !== "" && checkCondition(visibleWhen, fieldKeys),
    agsHeading: checkAgsHeading(field, table),
  });
}

export function isCalculableType(type: FieldType): boolean {
  return type !== "spt" && type !== "signature";
}

function checkKey(field: FieldDef, { fields }: TableDef): string | null {
  if (isRepeated(fields, fields.indexOf(field), "key")) {
    return `Another field in this table is also called “${field.key}” in formulas.`;
  }
  if (isReferenceableKey(field.key)) return null;
  return `“${field.key}” can’t be a name in formulas. Start with a letter, use only letters, numbers and _, and avoid words such as “and” or “max”.`;
}

function checkAgsHeading(field: FieldDef, { fields }: TableDef): string | null {
  if (!field.agsHeading) return null;
  if (isRepeated(fields, fields.indexOf(field), "agsHeading")) {
    return `Another field in this table has the AGS heading ${field.agsHeading}.`;
  }
  if (AGS_HEADING_PATTERN.test(field.agsHeading)) return null;
  return "Write the AGS heading like SAMP_TOP, in capitals and with at most 9 characters.";
}

function checkFormula(field: FieldDef, table: TableDef): string | null {
  if (!isCalculatedField(field)) return null;
  if (!isCalculableType(field.type)) return "This type of field can’t be calculated.";
  if (getFormulaOrder(table).cyclicKeys.has(field.key)) {
    return "This uses its own result, directly or through another calculated field.";
  }
  const fieldKeys = table.fields.map(({ key }) => key);
  return checkExpression(field.formula, fieldKeys);
}

function checkPicklist(picklist: readonly string[]): string | null {
  const options = picklist.map((option) => option.trim());
  if (options.length === 0) return "Add at least one option.";
  if (options.includes("")) return "Fill in or remove the empty option.";
  const repeatedOption = options.find((option, index) => options.indexOf(option) < index);
  return repeatedOption ? `The option “${repeatedOption}” is listed twice.` : null;
}

function checkDefault(field: FieldDef): string | null {
  if (!field.default) return null;
  if (!DEFAULT_KINDS_BY_FIELD_TYPE[field.type].includes(field.default.kind)) {
    return "This default doesn’t suit this type of field. Choose another.";
  }
  if (field.default.kind !== "constant") return null;
  const { value } = field.default;
  if (value === "") return "Enter the default value, or choose no default.";
  if (isValidConstant(field, value)) return null;
  return `The default “${value}” isn’t a value that this field can hold.`;
}

function isValidConstant(field: FieldDef, value: ConstantValue): boolean {
  switch (field.type) {
    case "number":
      return typeof value === "number";
    case "int":
      return Number.isInteger(value);
    case "bool":
      return typeof value === "boolean";
    case "reading":
      return typeof value !== "boolean";
    case "picklist":
      return field.picklist?.some((code) => code === value) ?? false;
    case "date":
    case "datetime":
      return typeof value === "string" && parseDateValue(value) !== null;
    default:
      return typeof value === "string";
  }
}
