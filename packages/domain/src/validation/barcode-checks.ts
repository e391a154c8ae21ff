import type { LogRecord } from "@rockhead/api-client";

import { isEncodableInCode128, normalizeBarcode } from "../barcodes";
import { findMostFrequentPrefix, getNextId } from "../numbers";
import { getSampleBarcode } from "../records";
import { FIELD_KEYS, getTextValue, TABLE_KEYS } from "../tables";
import type { Finding, Fix } from "./findings";
import { areFieldsUnchanged, type ValidationContext } from "./validation-context";

const REF_KEY = FIELD_KEYS.samples.ref;

export const UNENCODABLE_TEXT_MESSAGE =
  "A barcode can’t hold accents or special symbols. Use plain letters and numbers.";

export function checkSampleRef(context: ValidationContext): Finding[] {
  const sampleRef = getTextValue(context.form.values, REF_KEY)?.trim();
  if (context.table.key !== TABLE_KEYS.samples || !sampleRef) return [];
  if (isEncodableInCode128(sampleRef)) return [];
  return [
    {
      ruleId: "barcode-characters",
      severity: "critical",
      fieldKey: REF_KEY,
      message: UNENCODABLE_TEXT_MESSAGE,
      isPreexisting: areFieldsUnchanged(context, [REF_KEY]),
    },
  ];
}

export function checkDuplicateBarcode(context: ValidationContext): Finding[] {
  const { table, form, records, storedRecord, projectCode, location } = context;
  const sample = { tableKey: table.key, values: form.valuesToStore };
  const barcode = getSampleBarcode(sample, projectCode, location.locId);
  if (barcode === null) return [];
  // A sample that was logged while another device renamed its location has the old barcode.
  const hasBarcode = (record: LogRecord): boolean =>
    [
      record.barcode,
      record.locationId === location.id
        ? getSampleBarcode(record, projectCode, location.locId)
        : null,
    ].some((candidate) => normalizeBarcode(candidate) === normalizeBarcode(barcode));
  const isDuplicate = records.some(
    (record) => hasBarcode(record) && !record.deleted && record.id !== storedRecord?.id,
  );
  if (!isDuplicate) return [];
  return [
    {
      ruleId: "duplicate-barcode",
      severity: "critical",
      fieldKey: REF_KEY,
      message: `Another sample already has the barcode ${barcode}.`,
      isPreexisting: storedRecord !== undefined && hasBarcode(storedRecord),
      fix: suggestUnusedRef(context),
    },
  ];
}

function suggestUnusedRef({ form, siblings }: ValidationContext): Fix {
  const enteredRef = getTextValue(form.values, REF_KEY) ?? "";
  const siblingRefs = siblings.flatMap((sibling) => getTextValue(sibling.values, REF_KEY) ?? []);
  const prefix = findMostFrequentPrefix([enteredRef]) ?? enteredRef;
  const unusedRef = getNextId([enteredRef, ...siblingRefs], prefix);
  return { label: `Use ${unusedRef}`, values: { [REF_KEY]: unusedRef } };
}
