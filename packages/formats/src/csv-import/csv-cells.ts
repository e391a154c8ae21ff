import { roundNumber } from "@rockhead/domain/numbers";

import { findMetresPerUnit } from "../import-plan/length-units";
import { isNullMarker } from "../import-plan/null-markers";
import { parseAngle } from "../import-plan/parse-angle";
import type { CsvColumn, CsvProperty } from "./csv-headers";
import { type DecimalMark, parseGroupedNumber } from "./csv-numbers";

/** A blank cell has neither property. `problem` completes a sentence that starts with the cell. */
interface ParsedCell {
  readonly value?: string | number;
  readonly problem?: string;
}

const RANGES_IN_METRES: Partial<Record<CsvProperty, readonly [min: number, max: number]>> = {
  easting: [-1e8, 1e8],
  northing: [-1e8, 1e8],
  groundLevel: [-9000, 9000],
  plannedDepth: [0, 9000],
  finalDepth: [0, 9000],
};
const TRAILING_UNIT_PATTERN = /^(.*\d)\s*([a-z][a-z ]{0,12})$/i;
/** The two ways in which a CSV file marks text so that a spreadsheet leaves it alone. */
const ESCAPED_TEXT_PATTERN = /^(?:="(.*)"|'(.*))$/;

export function isLengthColumn({ property }: CsvColumn): boolean {
  return property !== undefined && property in RANGES_IN_METRES;
}

export function splitQuantity(text: string): { numberText: string; unit: string } {
  const [, numberText = text, unit = ""] = TRAILING_UNIT_PATTERN.exec(text) ?? [];
  return { numberText, unit };
}

export function cleanCell(cell = ""): string {
  return cell.replace(/\s+/g, " ").trim().replace(ESCAPED_TEXT_PATTERN, "$1$2");
}

/** `decimalMark` is the file's, or null if the file does not show one. */
export function parseCsvCell(
  text: string,
  column: CsvColumn,
  decimalMark: DecimalMark | null,
): ParsedCell {
  const { property } = column;
  if (isNullMarker(text)) return {};
  if (isLengthColumn(column)) return parseLength(text, column, decimalMark);
  if (property !== "lat" && property !== "lon") return { value: text };
  const value = parseAngle(text, property);
  if (value !== null) return { value };
  const [noun, example] = property === "lat" ? ["latitude", "53.7965"] : ["longitude", "-1.5478"];
  return { problem: `is not a ${noun}. Write it in degrees, such as ${example}.` };
}

function parseLength(text: string, column: CsvColumn, decimalMark: DecimalMark | null): ParsedCell {
  const { numberText, unit } = splitQuantity(text);
  const metresPerUnit = unit === "" ? column.metresPerUnit : findMetresPerUnit(unit);
  const [number, otherNumber] = listReadings(numberText, column, decimalMark);
  if (number === undefined || metresPerUnit === null) {
    return { problem: "is not a number. Correct it or leave the cell empty." };
  }
  if (otherNumber !== undefined) {
    return {
      problem: `could mean ${number} or ${otherNumber}. Write ${numberText}0 or ${otherNumber}.`,
    };
  }
  const value = roundNumber(number * metresPerUnit);
  const [min, max] = (column.property && RANGES_IN_METRES[column.property]) ?? [0, 0];
  if (value >= min && value <= max) return { value };
  return { problem: `is out of range. Give it in metres, from ${min} to ${max}.` };
}

/**
 * The numbers that `text` may mean, smallest first. The file's `decimalMark` settles "1,250", except
 * that a depth or level in the thousands is more likely a typing error than intended.
 */
function listReadings(text: string, column: CsvColumn, decimalMark: DecimalMark | null): number[] {
  const candidates = [parseGroupedNumber(text, "."), parseGroupedNumber(text, ",")];
  const readings = [...new Set(candidates)]
    .filter((number) => number !== null)
    .sort((left, right) => Math.abs(left) - Math.abs(right));
  const preferred = decimalMark && parseGroupedNumber(text, decimalMark);
  const isCoordinate = column.property === "easting" || column.property === "northing";
  return preferred !== null && (isCoordinate || preferred === readings[0]) ? [preferred] : readings;
}
