import { QUIET_ZONE_MODULES } from "@rockhead/domain/barcodes";

import { buildFieldOrigin, type Canvas } from "./canvas";
import { buildFieldData } from "./field-data";

/** One-dot bars are 0.125 mm wide, which a phone camera does not read reliably. */
const MIN_MODULE_DOTS = 2;
const MAX_MODULE_DOTS = 5;

const MODULES_PER_SYMBOL = 11;
const START_CHECK_AND_STOP_MODULES = 35;
const LEADING_DIGIT_PAIRS_PATTERN = /^(?:\d\d){2,}(?=.)/;

const START_SUBSET_B = ">:";
const START_SUBSET_C = ">;";
const SWITCH_TO_SUBSET_B = ">6";
const INVOCATION_CODES: Readonly<Record<string, string>> = { ">": ">0", "^": "><", "~": ">=" };

interface EncodedBarcode {
  readonly data: string;
  /** Without the quiet zones. */
  readonly moduleCount: number;
}

export function canFitBarcode(canvas: Canvas, barcode: string): boolean {
  return calculateModuleDots(canvas, encodeBarcode(barcode)) >= MIN_MODULE_DOTS;
}

/** The length of the longest barcode that fits whatever its characters are. */
export function countFittingCharacters(canvas: Canvas): number {
  const fixedModules = START_CHECK_AND_STOP_MODULES + 2 * QUIET_ZONE_MODULES;
  return Math.floor((canvas.width / MIN_MODULE_DOTS - fixedModules) / MODULES_PER_SYMBOL);
}

/** Centres `barcode` with the widest bars that fit. `canFitBarcode` must be true. */
export function buildBarcodeField(
  canvas: Canvas,
  barcode: string,
  y: number,
  height: number,
): string {
  const encodedBarcode = encodeBarcode(barcode);
  const moduleDots = calculateModuleDots(canvas, encodedBarcode);
  const x = (canvas.width - encodedBarcode.moduleCount * moduleDots) / 2;
  return (
    buildFieldOrigin(canvas, { x, y, height }) +
    `^BY${moduleDots}^BC${canvas.orientation},${height},N,N,N,N` +
    buildFieldData(encodedBarcode.data)
  );
}

function calculateModuleDots(canvas: Canvas, { moduleCount }: EncodedBarcode): number {
  const moduleDots = Math.floor(canvas.width / (moduleCount + 2 * QUIET_ZONE_MODULES));
  return Math.min(moduleDots, MAX_MODULE_DOTS);
}

/**
 * Subsets are explicit, because in automatic mode the printed width depends on the firmware.
 * Subset C halves the width of a numeric project code.
 */
function encodeBarcode(barcode: string): EncodedBarcode {
  const digits = LEADING_DIGIT_PAIRS_PATTERN.exec(barcode)?.[0] ?? "";
  const characters = Array.from(barcode.slice(digits.length));
  const prefix = digits ? START_SUBSET_C + digits + SWITCH_TO_SUBSET_B : START_SUBSET_B;
  const symbolCount = (digits ? digits.length / 2 + 1 : 0) + characters.length;
  return {
    data: prefix + characters.map((character) => INVOCATION_CODES[character] ?? character).join(""),
    moduleCount: symbolCount * MODULES_PER_SYMBOL + START_CHECK_AND_STOP_MODULES,
  };
}
