/**
 * The text inputs of a form. A field's only input has the field key as its id. Further inputs
 * extend an id with "/", which keeps their position in the focus order.
 */
import type { FieldDef, FieldType, FieldValue } from "@rockhead/api-client";
import { parseDecimal } from "@rockhead/domain/numbers";
import { formatFieldText, type ParsedField, parseFieldText } from "@rockhead/domain/records";
import {
  formatSptTexts,
  type IncrementText,
  isSptValue,
  parseSptTexts,
  SPT_INCREMENT_COUNT,
} from "@rockhead/domain/spt";
import {
  getFieldValue,
  getTextValue,
  isCalculatedField,
  isDepthField,
} from "@rockhead/domain/tables";

import type { FormContent } from "./form-types";

const NUMERIC_TYPES: readonly FieldType[] = ["number", "int", "reading"];
const TEXT_TYPES: readonly FieldType[] = ["text", "description"];

export function isNumericField(field: FieldDef): boolean {
  return NUMERIC_TYPES.includes(field.type);
}

/** The inputs of `field` that are in the focus order. A field that is not typed has none. */
export function listInputIds(field: FieldDef): string[] {
  if (isCalculatedField(field)) return [];
  if (field.type === "spt") {
    return Array.from({ length: SPT_INCREMENT_COUNT }, (_, index) => getBlowsInputId(field, index));
  }
  return isNumericField(field) || TEXT_TYPES.includes(field.type) ? [field.key] : [];
}

export function getBlowsInputId(field: FieldDef, incrementIndex: number): string {
  return `${field.key}/${incrementIndex}`;
}

export function getPenetrationInputId(field: FieldDef, incrementIndex: number): string {
  return `${getBlowsInputId(field, incrementIndex)}/penetration`;
}

export function getInputText(content: FormContent, field: FieldDef): string {
  return (
    getTextValue(content.entries.texts, field.key) ??
    formatFieldText(field, getExactValue(content, field), content.source.depthUnit)
  );
}

export function getIncrementTexts(content: FormContent, field: FieldDef): IncrementText[] {
  const { texts } = content.entries;
  const value = getExactValue(content, field);
  return formatSptTexts(isSptValue(value) ? value : undefined).map((text, index) => ({
    blows: getTextValue(texts, getBlowsInputId(field, index)) ?? text.blows,
    penetration: getTextValue(texts, getPenetrationInputId(field, index)) ?? text.penetration,
  }));
}

export function parseField(content: FormContent, field: FieldDef): ParsedField {
  const value = getExactValue(content, field);
  if (listInputIds(field).length === 0) return { value };
  const boundary = findTypedBoundary(content, field);
  if (boundary !== undefined) return { value: boundary };
  return field.type === "spt"
    ? parseSptTexts(getIncrementTexts(content, field), isSptValue(value) ? value : undefined)
    : parseFieldText(field, getInputText(content, field), content.source.depthUnit, value);
}

/**
 * The exact depth of the neighbour's edge that is displayed as the number typed into `field`.
 * A base of 1.2 m reads 3.94 ft, and converting a typed 3.94 would leave a gap of 1 mm.
 */
function findTypedBoundary({ source, entries }: FormContent, field: FieldDef): number | undefined {
  const { table, records, location, storedRecord, depthUnit } = source;
  if (!isDepthField(table, field.key)) return undefined;
  const typedNumber = parseDecimal(getTextValue(entries.texts, field.key) ?? "");
  if (typedNumber === null) return undefined;

  const neighborEdge = field.key === table.depthKeys?.top ? "base" : "top";
  return records
    .filter(({ id, locationId }) => locationId === location.id && id !== storedRecord?.id)
    .flatMap((neighbor) => neighbor[neighborEdge] ?? [])
    .find((depth) => parseDecimal(formatFieldText(field, depth, depthUnit)) === typedNumber);
}

function getExactValue(
  { source, entries }: FormContent,
  { key }: FieldDef,
): FieldValue | undefined {
  return (
    getFieldValue(entries.values, key) ?? getFieldValue(source.storedRecord?.values ?? {}, key)
  );
}
