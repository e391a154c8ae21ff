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
import { prefixMessage, type CheckResults } from "./pack-problem";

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

/** The checks that need only `field` and its own `table`. */
export function checkField(field: FieldDef, table: TableDef): CheckResults {
  const { visibleWhen = "", agsHeading = "", decimals = 0 } = field;
  const fieldKeys = table.fields.map(({ key }) => key);
  return [
    field.label.trim() === "" && "Give this field a label.",
    !isReferenceableKey(field.key) &&
      `“${field.key}” can’t be a name in formulas. Start with a letter, use only letters, numbers and _, and avoid words such as “and” or “max”.`,
    field.type === "picklist" && checkPicklist(field.picklist ?? []),
    decimals > SIGNIFICANT_DECIMALS && `Use at most ${SIGNIFICANT_DECIMALS} decimal places.`,
    checkDefault(field),
    prefixMessage("Formula", checkFormula(field, table)),
    visibleWhen.trim() !== "" && prefixMessage("Show when", checkCondition(visibleWhen, fieldKeys)),
    agsHeading !== "" &&
      !AGS_HEADING_PATTERN.test(agsHeading) &&
      "Write the AGS heading like SAMP_TOP, in capitals and with at most 9 characters.",
  ];
}

/** What is wrong with the formula of `field`, which `table` must contain, or null. */
export function checkFormula(field: FieldDef, table: TableDef): string | null {
  if (!isCalculatedField(field)) return null;
  if (field.type === "spt" || field.type === "signature") {
    return "This type of field can’t be calculated.";
  }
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
  if (field.default.kind === "constant" && !isValidConstant(field, field.default.value)) {
    return `The default “${field.default.value}” isn’t a value that this field can hold.`;
  }
  return null;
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
