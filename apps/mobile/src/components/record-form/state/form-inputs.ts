/**
 * The text inputs of a form. A field's only input has the field key as its id. Further inputs
 * extend an id with "/", which keeps their position in the focus order.
 */
import type { FieldDef, FieldType, FieldValue } from "@rockhead/api-client";
import { formatFieldText, type ParsedField, parseFieldText } from "@rockhead/domain/records";
import {
  formatSptTexts,
  type IncrementText,
  isSptValue,
  parseSptTexts,
  SPT_INCREMENT_COUNT,
} from "@rockhead/domain/spt";
import { getFieldValue, getTextValue, isCalculatedField } from "@rockhead/domain/tables";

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
  return field.type === "spt"
    ? parseSptTexts(getIncrementTexts(content, field), isSptValue(value) ? value : undefined)
    : parseFieldText(field, getInputText(content, field), content.source.depthUnit, value);
}

function getExactValue(
  { source, entries }: FormContent,
  { key }: FieldDef,
): FieldValue | undefined {
  return (
    getFieldValue(entries.values, key) ?? getFieldValue(source.storedRecord?.values ?? {}, key)
  );
}
